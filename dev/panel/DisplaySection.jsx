import { changeSettings } from "../device/settings.js";
import { OptionGroup, PanelSection } from "./controls.jsx";
import { useSettings } from "./hooks.js";
import { SCREEN_SIZES } from "./PhoneFrame.jsx";

const SCREEN_SIZE_OPTIONS = Object.values(SCREEN_SIZES).map(size => ({
    label: size.label,
    value: size,
}));
const FONT_SCALE_OPTIONS = [
    { label: "Normal", value: 1 },
    { label: "Large", value: 1.5 },
];
const MAP_STYLE_OPTIONS = [
    { label: "Drawn", value: "drawn" },
    { label: "Plain list", value: "list" },
];

const DisplaySection = ({ screenSize, onScreenSizeChange, onRelaunch }) => {
    const { fontScale, mapStyle } = useSettings();

    // The app reads these settings once, at launch.
    const changeLaunchSettings = changes => {
        changeSettings(changes);
        onRelaunch();
    };

    return (
        <PanelSection title="Display">
            <OptionGroup
                label="Size"
                options={SCREEN_SIZE_OPTIONS}
                value={screenSize}
                onChange={onScreenSizeChange}
            />
            <OptionGroup
                label="Text"
                options={FONT_SCALE_OPTIONS}
                value={fontScale}
                onChange={value => changeLaunchSettings({ fontScale: value })}
            />
            <OptionGroup
                label="Map"
                options={MAP_STYLE_OPTIONS}
                value={mapStyle}
                onChange={value => changeLaunchSettings({ mapStyle: value })}
            />
        </PanelSection>
    );
};

export default DisplaySection;
