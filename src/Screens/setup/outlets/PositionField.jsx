import { useEffect, useMemo, useState } from "react";
import { Crosshair } from "react-native-feather";
import { parseCoordinatePair } from "../../../../rules/coordinates.js";
import { describeCoordinates, hasPosition } from "../../../../rules/geo.js";
import { Button, Column, TextField } from "../../../Components/index.js";
import LocationFixCard from "../../../Components/location/LocationFixCard.jsx";
import { useLocationFix } from "../../../Components/location/useLocationFix.js";
import MapView from "../../../Components/map/MapView.jsx";
import { useList } from "../../../stores/lists.js";

/** Edits coordinates as text, which the current fix or a moved pin can also fill in. */
const PositionField = ({ value, onChange, ...textFieldProps }) => {
    const [isLocating, setIsLocating] = useState(false);
    const locationFix = useLocationFix({ enabled: isLocating });
    const { items: outlets } = useList("outlets");
    const fallbackCenter = useMemo(() => outlets.find(hasPosition), [outlets]);
    const position = parseCoordinatePair(value);
    const pin = hasPosition(position) ? position : null;

    useEffect(() => {
        if (locationFix.fix) {
            onChange(describeCoordinates(locationFix.fix));
            setIsLocating(false);
        }
    }, [locationFix.fix, onChange]);

    // Manual input cancels the search, so that a late fix cannot overwrite it.
    const changeText = text => {
        setIsLocating(false);
        onChange(text);
    };

    return (
        <Column>
            <TextField
                value={value}
                onChange={changeText}
                placeholder="Latitude, longitude"
                hint="Optional. Paste them from a map app, or tap the map to place the pin."
                autoCapitalize="none"
                autoCorrect={false}
                {...textFieldProps}
            />
            {isLocating ? (
                <LocationFixCard locationFix={locationFix} />
            ) : (
                <Button
                    compact
                    variant="secondary"
                    icon={Crosshair}
                    label="Use my location"
                    onPress={() => setIsLocating(true)}
                />
            )}
            <MapView
                accessibilityLabel="Map for placing the outlet's pin"
                pin={pin}
                fallbackCenter={fallbackCenter}
                onPinMove={point => changeText(describeCoordinates(point))}
            />
        </Column>
    );
};

export default PositionField;
