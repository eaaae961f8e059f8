import { ArrowRight } from "react-native-feather";
import { Button, Notice, Screen, Section } from "../../Components/index.js";
import { useIsOnline } from "../../stores/session.js";
import SavedHeading from "../capture/SavedHeading.jsx";
import UploadStatePill from "../capture/UploadStatePill.jsx";
import OutletFollowUps from "../followups/OutletFollowUps.jsx";
import DirectionsButton from "../outlets/DirectionsButton.jsx";
import NextStop from "./NextStop.jsx";
import PlanProgress from "./PlanProgress.jsx";
import { useDayPlan } from "./useDayPlan.js";
import { useSubmittedVisit } from "./useSubmittedVisit.js";

const VisitResult = ({ visit: { type, outletName, uploadState }, isOnline, onOpenUploads }) => (
    <>
        <SavedHeading
            title={type === "audit" ? "Audit saved" : "Visit recorded"}
            subtitle={outletName}
        >
            <UploadStatePill uploadState={uploadState} />
        </SavedHeading>
        {uploadState === "queued" && !isOnline && (
            <Notice message="It is safe on this phone and sends by itself when there is signal." />
        )}
        {uploadState === "failed" && (
            <Notice
                tone="error"
                message="The server did not accept it. It is kept on this phone, and Uploads says why."
                action={{ label: "Open Uploads", onPress: onOpenUploads }}
            />
        )}
    </>
);

const VisitDone = ({ navigation, route }) => {
    const { outletId } = route.params;
    const visit = useSubmittedVisit(outletId);
    const isOnline = useIsOnline();
    const plan = useDayPlan();
    const { stops, nextStop } = plan;
    // popTo reuses the previous outlet's route, so the stack does not grow with each stop.
    const openNextStop = () => navigation.popTo("OutletDetail", { outletId: nextStop.id });

    return (
        <Screen
            title="Visit done"
            footer={
                <>
                    {nextStop && (
                        <Button icon={ArrowRight} label="Open next stop" onPress={openNextStop} />
                    )}
                    <Button
                        compact={Boolean(nextStop)}
                        variant={nextStop ? "text" : "primary"}
                        label="Back to Dashboard"
                        onPress={() => navigation.popToTop()}
                    />
                </>
            }
        >
            {visit && (
                <VisitResult
                    visit={visit}
                    isOnline={isOnline}
                    onOpenUploads={() => navigation.navigate("Uploads")}
                />
            )}
            {stops.length > 0 && (
                <Section card title="Today's plan">
                    <PlanProgress plan={plan} />
                    <NextStop stop={nextStop} onPress={openNextStop} />
                    {nextStop && <DirectionsButton outlet={nextStop.outlet} />}
                </Section>
            )}
            <OutletFollowUps outletId={outletId} title="Follow-ups at this outlet" />
        </Screen>
    );
};

export default VisitDone;
