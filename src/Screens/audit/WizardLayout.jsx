import { StyleSheet, View } from "react-native";
import { Trash2 } from "react-native-feather";
import { AppText, HeaderButton, Screen, Touchable } from "../../Components/index.js";
import { sizes, spacing } from "../../Config/theme.js";
import { useLastVisit } from "../../stores/audits.js";
import { useList } from "../../stores/lists.js";
import CompetitorStep from "./steps/CompetitorStep.jsx";
import DamageStep from "./steps/DamageStep.jsx";
import FeedbackStep from "./steps/FeedbackStep.jsx";
import FollowUpStep from "./steps/FollowUpStep.jsx";
import PlacementStep from "./steps/PlacementStep.jsx";
import PromotionStep from "./steps/PromotionStep.jsx";
import ReviewStep from "./steps/ReviewStep.jsx";
import ShelfStep from "./steps/ShelfStep.jsx";
import StockStep from "./steps/StockStep.jsx";
import { useDraftStorage } from "./useDraftStorage.js";
import { useWizardExit } from "./useWizardExit.js";
import VisitFixRecorder from "./VisitFixRecorder.jsx";
import { useWizard } from "./wizardContext.js";
import WizardFooter from "./WizardFooter.jsx";
import WizardProgress, { MAX_FIXED_FONT_SCALE } from "./WizardProgress.jsx";

const STEP_COMPONENTS = [
    ShelfStep,
    PlacementStep,
    CompetitorStep,
    StockStep,
    DamageStep,
    PromotionStep,
    FeedbackStep,
    FollowUpStep,
    ReviewStep,
];

/** Reads the stored lists from the first step on, so that no later step waits for them. */
const CurrentStep = ({ outletId, outlet }) => {
    const Step = STEP_COMPONENTS[useWizard(state => state.form.stepIndex)];
    const products = useList("products");
    const campaigns = useList("campaigns");
    const competitors = useList("competitors");
    const { lastVisit } = useLastVisit(outletId);
    return (
        <Step
            outlet={outlet}
            products={products}
            campaigns={campaigns}
            competitors={competitors}
            lastVisit={lastVisit}
        />
    );
};

/** `outlet` is undefined once it has been deleted or reassigned; the draft keeps its name. */
const WizardLayout = ({ outlet }) => {
    const draft = useWizard(state => state.draft);
    const isDeletable = useWizard(state => !state.isPristine && state.draft.status === "draft");
    const isLocked = useWizard(state => state.phase !== "editing");
    const saveForm = useDraftStorage();
    const { closeWizard, saveAndExit, deleteAndExit } = useWizardExit(saveForm);

    return (
        <Screen
            close
            scroll={false}
            showOfflineStrip={false}
            title={draft.outletName}
            onBack={closeWizard}
            actions={
                <>
                    {isDeletable && (
                        <HeaderButton
                            icon={Trash2}
                            size="icon"
                            label="Delete draft"
                            disabled={isLocked}
                            onPress={deleteAndExit}
                        />
                    )}
                    <Touchable disabled={isLocked} onPress={saveAndExit} style={styles.saveButton}>
                        <AppText
                            variant="bodyStrong"
                            color="onBrand"
                            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                        >
                            Save Draft
                        </AppText>
                    </Touchable>
                </>
            }
            toolbar={<WizardProgress />}
            footer={<WizardFooter />}
        >
            <VisitFixRecorder outlet={outlet} />
            <View style={[styles.step, isLocked && styles.locked]}>
                <CurrentStep outletId={draft.outletId} outlet={outlet} />
            </View>
        </Screen>
    );
};

export default WizardLayout;

const styles = StyleSheet.create({
    saveButton: {
        justifyContent: "center",
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.sm,
    },
    step: { flex: 1 },
    locked: { pointerEvents: "none" },
});
