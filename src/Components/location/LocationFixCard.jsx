import { ActivityIndicator } from "react-native";
import { AlertTriangle, Crosshair, MapPin } from "react-native-feather";
import { describeCoordinates, describeDistance, evaluateGeofence } from "../../../rules/geo.js";
import { MAX_FIX_ACCURACY_METERS } from "../../../rules/limits.js";
import { colors } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import IconBadge from "../content/IconBadge.jsx";
import Notice from "../content/Notice.jsx";
import Button from "../controls/Button.jsx";
import { useAnnouncement } from "../forms/useAnnouncement.js";
import Card from "../layout/Card.jsx";
import Column from "../layout/Column.jsx";
import Row from "../layout/Row.jsx";
import { useOpenSettings } from "../permissions/useOpenSettings.js";
import { FIX_FAILURES } from "./fixFailures.js";

const describeFixState = ({ fix, failure, bestAccuracy }) => {
    if (fix) {
        return {
            icon: MapPin,
            tone: "success",
            title: describeCoordinates(fix),
            advice: `Accurate to ${describeDistance(fix.accuracy)}`,
        };
    }
    if (failure) {
        return { icon: AlertTriangle, tone: "warning", ...FIX_FAILURES[failure] };
    }
    return {
        icon: Crosshair,
        tone: "brand",
        title: "Finding your location…",
        advice:
            bestAccuracy === null
                ? "This is quickest under open sky."
                : `Accurate to ${describeDistance(bestAccuracy)} so far; ${MAX_FIX_ACCURACY_METERS} m is needed.`,
    };
};

const LocationFixCard = ({ locationFix, outlet, optional = false }) => {
    const { status, fix, failure, retry } = locationFix;
    const openSettings = useOpenSettings(retry);
    const { icon, tone, title, advice } = describeFixState(locationFix);
    const { distanceM, offSite } = evaluateGeofence(fix, outlet);
    const hasSettingsLink = FIX_FAILURES[failure]?.hasSettingsLink;
    useAnnouncement(failure && title);

    return (
        <Card>
            <Row gap="ms">
                <IconBadge icon={icon} tone={tone} />
                <Column gap="xxs" flex>
                    <AppText variant="bodyStrong" role={failure ? "alert" : undefined}>
                        {title}
                    </AppText>
                    <AppText color="textSecondary">{advice}</AppText>
                    {failure && optional && (
                        <AppText color="textSecondary">
                            You can still submit. The visit will be marked “No location”.
                        </AppText>
                    )}
                </Column>
                {status === "searching" && (
                    <ActivityIndicator color={colors.brand} aria-label="Finding your location" />
                )}
            </Row>
            {offSite && (
                <Notice
                    tone="warning"
                    message={`You are ${describeDistance(distanceM)} from this outlet, so the visit will be marked off-site.`}
                />
            )}
            {fix?.mocked && (
                <Notice
                    tone="warning"
                    message="This position comes from another app, not from GPS. Your supervisor will see that."
                />
            )}
            {hasSettingsLink && (
                <Button variant="secondary" label="Open Settings" onPress={openSettings} />
            )}
            {failure && (
                <Button
                    variant={hasSettingsLink ? "text" : "secondary"}
                    label="Try again"
                    onPress={retry}
                />
            )}
        </Card>
    );
};

export default LocationFixCard;
