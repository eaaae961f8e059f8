import { describeCoordinates, hasPosition } from "../../rules/geo.js";
import { parseCoordinatePair } from "../../rules/coordinates.js";
import { launchConfig } from "../device/launchConfig.js";
import { changeSettings } from "../device/settings.js";
import { OptionGroup, PanelSection, SettingSwitch } from "./controls.jsx";
import { useSettings } from "./hooks.js";

const NO_SIGNAL_LABEL = "No GPS signal";
const CUSTOM_LABEL = "Typed coordinates";
const ACCURACY_OPTIONS = [5, 20, 90, 900].map(meters => ({ label: `${meters} m`, value: meters }));

const selectPreset = event => {
    const preset = launchConfig.positions.find(({ label }) => label === event.target.value);
    changeSettings({ position: preset ?? null });
};

const submitCoordinates = event => {
    event.preventDefault();
    const input = event.target.elements.coordinates;
    const coordinates = parseCoordinatePair(input.value);
    if (hasPosition(coordinates)) {
        changeSettings({ position: { ...coordinates, label: CUSTOM_LABEL } });
    } else {
        input.setCustomValidity("Type a latitude and a longitude, such as -0.285, 36.07");
        input.reportValidity();
    }
};

const LocationSection = () => {
    const { position, accuracy } = useSettings();
    const coordinatesText = position ? describeCoordinates(position) : "";

    return (
        <PanelSection title="Location">
            <select
                aria-label="Position"
                value={position?.label ?? NO_SIGNAL_LABEL}
                onChange={selectPreset}
            >
                {launchConfig.positions.map(({ label }) => (
                    <option key={label}>{label}</option>
                ))}
                <option>{NO_SIGNAL_LABEL}</option>
                <option hidden>{CUSTOM_LABEL}</option>
            </select>
            <form key={coordinatesText} className="row" onSubmit={submitCoordinates}>
                <input
                    name="coordinates"
                    type="text"
                    aria-label="Coordinates"
                    placeholder="Latitude, longitude"
                    defaultValue={coordinatesText}
                    onChange={event => event.target.setCustomValidity("")}
                />
                <button>Move</button>
            </form>
            <OptionGroup
                label="Accuracy"
                options={ACCURACY_OPTIONS}
                value={accuracy}
                onChange={meters => changeSettings({ accuracy: meters })}
            />
            <SettingSwitch label="Location permission" name="hasLocationPermission" />
            <SettingSwitch label="Location services" name="isLocationEnabled" />
            <SettingSwitch label="Mocked fix" name="isMocked" />
        </PanelSection>
    );
};

export default LocationSection;
