import { useIsFocused } from "@react-navigation/native";
import { Crosshair, MapPin, Phone } from "react-native-feather";
import { describeDistance, getDistanceMeters, hasPosition } from "../../../rules/geo.js";
import {
    AppText,
    Button,
    ButtonRow,
    Card,
    Column,
    IconText,
    Pill,
    Row,
    useCallPhone,
} from "../../Components/index.js";
import { FIX_FAILURES } from "../../Components/location/fixFailures.js";
import { useLocationFix } from "../../Components/location/useLocationFix.js";
import DirectionsButton from "./DirectionsButton.jsx";
import { useVisitStates } from "./useVisitStates.js";

const describeProximity = ({ fix, failure }, outlet) => {
    if (fix) {
        return `${describeDistance(getDistanceMeters(fix, outlet))} away`;
    }
    return failure ? FIX_FAILURES[failure].title : "Finding your location…";
};

const LiveDistance = ({ outlet }) => {
    const locationFix = useLocationFix({ enabled: useIsFocused() });
    return <IconText icon={Crosshair}>{describeProximity(locationFix, outlet)}</IconText>;
};

const OutletSummary = ({ outlet }) => {
    const callPhone = useCallPhone();
    const visitState = useVisitStates().get(outlet.id);

    return (
        <Card>
            <Row wrap justify="space-between">
                <AppText heading variant="title">
                    {outlet.name}
                </AppText>
                {visitState && <Pill {...visitState} />}
            </Row>
            <Column gap="xs">
                {outlet.address ? <IconText icon={MapPin}>{outlet.address}</IconText> : null}
                {hasPosition(outlet) ? (
                    <LiveDistance outlet={outlet} />
                ) : (
                    <IconText icon={Crosshair}>No map position yet</IconText>
                )}
            </Column>
            <ButtonRow>
                <DirectionsButton outlet={outlet} />
                <Button
                    compact
                    variant="secondary"
                    icon={Phone}
                    label="Call"
                    disabled={!outlet.ownerPhone}
                    onPress={() => callPhone(outlet.ownerPhone)}
                />
            </ButtonRow>
        </Card>
    );
};

export default OutletSummary;
