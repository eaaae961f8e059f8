import { describeCoordinates } from "../../rules/geo.js";
import { AppText, Card, ListCard } from "../../src/Components/index.js";

/** A stand-in for the SVG map that lists its points as text. */
const PlainListMap = ({ accessibilityLabel, markers, pin, style }) => (
    <Card style={style}>
        <AppText variant="label">{accessibilityLabel}</AppText>
        {[...markers, ...(pin ? [{ ...pin, id: "pin", label: "Outlet pin" }] : [])].map(marker => (
            <ListCard
                key={marker.id}
                title={marker.label}
                subtitle={describeCoordinates(marker)}
                onPress={marker.onPress}
            />
        ))}
    </Card>
);

export default PlainListMap;
