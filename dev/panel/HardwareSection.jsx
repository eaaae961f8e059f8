import { PanelSection, SettingSwitch } from "./controls.jsx";

const HardwareSection = () => (
    <PanelSection title="Phone">
        <SettingSwitch label="Airplane mode" name="isAirplaneMode" />
        <SettingSwitch label="Camera permission" name="hasCameraPermission" />
        <SettingSwitch label="Camera damages photos" name="isPhotoDamaged" />
        <SettingSwitch label="Storage is full" name="isStorageFull" />
    </PanelSection>
);

export default HardwareSection;
