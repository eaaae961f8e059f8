import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Check } from "react-native-feather";
import { Button, Row } from "../../Components/index.js";
import { findInvalidRow } from "./form/validation.js";
import { REVIEW_STEP_INDEX, WIZARD_STEPS } from "./form/wizardSteps.js";
import { useAuditSubmission } from "./useAuditSubmission.js";
import { useWizard } from "./wizardContext.js";

// Submit appears where Next was, so a double tap on Next must not reach it.
const SUBMIT_ENABLE_DELAY_MS = 350;

const SubmitButton = () => {
    const submitForm = useAuditSubmission();
    const [isEnabled, setIsEnabled] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsEnabled(true), SUBMIT_ENABLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Button
            variant="success"
            icon={Check}
            label="Submit"
            disabled={!isEnabled}
            onPress={submitForm}
            style={styles.primary}
        />
    );
};

const selectInvalidRow = state => {
    const step = WIZARD_STEPS[state.form.stepIndex];
    return step && findInvalidRow(step, state);
};

const WizardFooter = () => {
    const navigation = useNavigation();
    const isReview = useWizard(state => state.form.stepIndex === REVIEW_STEP_INDEX);
    const returnsToReview = useWizard(state => state.returnsToReview);
    const invalidRow = useWizard(selectInvalidRow);
    const openNextStep = useWizard(state => state.openNextStep);
    const validateStep = useWizard(state => state.validateStep);

    const handleNext = () => {
        Keyboard.dismiss();
        openNextStep();
    };

    return (
        <>
            {/* In a list, the row that disables Next may be scrolled away or hidden by a search. */}
            {invalidRow?.id && (
                <Button
                    compact
                    variant="dangerSoft"
                    label="Show the line to fix"
                    onPress={validateStep}
                />
            )}
            <Row>
                <Button
                    variant="secondary"
                    label="Back"
                    onPress={navigation.goBack}
                    style={styles.secondary}
                />
                {isReview ? (
                    <SubmitButton />
                ) : (
                    <Button
                        label={returnsToReview ? "Review" : "Next"}
                        disabled={Boolean(invalidRow)}
                        onPress={handleNext}
                        style={styles.primary}
                    />
                )}
            </Row>
        </>
    );
};

export default WizardFooter;

const styles = StyleSheet.create({
    secondary: { flex: 1 },
    primary: { flex: 2 },
});
