import { StyleSheet, View } from "react-native";
import { AppText, Notice, Row } from "../../Components/index.js";
import { colors, radii, spacing } from "../../Config/theme.js";
import { useDraftSaveError } from "../../stores/audits.js";
import { WIZARD_STEPS } from "./form/wizardSteps.js";
import { useWizard } from "./wizardContext.js";

const STEP_COUNT = WIZARD_STEPS.length;

/** Text that does not scroll grows only this much, so a field still fits above the keyboard. */
export const MAX_FIXED_FONT_SCALE = 1.2;

const WizardProgress = () => {
    const stepIndex = useWizard(state => state.form.stepIndex);
    const auditId = useWizard(state => state.draft.id);
    const saveError = useDraftSaveError(auditId);
    const step = WIZARD_STEPS[stepIndex];

    return (
        <>
            <View
                accessible
                role="progressbar"
                aria-label="Audit progress"
                aria-valuemin={0}
                aria-valuemax={STEP_COUNT}
                aria-valuenow={stepIndex}
                style={styles.track}
            >
                {WIZARD_STEPS.map(({ name }, index) => (
                    <View
                        key={name}
                        style={[styles.segment, index <= stepIndex && styles.reached]}
                    />
                ))}
            </View>
            <Row aria-live="polite">
                <AppText
                    heading
                    flex
                    variant="heading"
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                >
                    {step?.title ?? "Review and submit"}
                </AppText>
                {step && (
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    >{`Step ${stepIndex + 1} of ${STEP_COUNT}`}</AppText>
                )}
            </Row>
            {saveError && <Notice tone="error" title="Not saved" message={saveError.message} />}
        </>
    );
};

export default WizardProgress;

const styles = StyleSheet.create({
    track: { flexDirection: "row", gap: spacing.xs },
    segment: {
        flex: 1,
        height: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.border,
    },
    reached: { backgroundColor: colors.brand },
});
