import { useNavigation } from "@react-navigation/native";
import { describeCount } from "../../../rules/numbers.js";
import { Button, ButtonRow, confirmAction } from "../../Components/index.js";
import { useFailedUploadActions } from "../../stores/uploads.js";

const DISCARD_RECORD_QUESTION = {
    title: "Discard this work?",
    message: "It has not reached the server. Discarding deletes it from this phone for good.",
    confirmLabel: "Discard for good",
    destructive: true,
};
const DISCARD_PHOTOS_QUESTION = {
    title: "Stop trying?",
    message:
        "The failed photos are removed from this phone. The record stays on the server and shows that they never arrived.",
    confirmLabel: "Stop trying",
    destructive: true,
};
const SEPARATE_AUDIT_QUESTION = {
    title: "Send as a separate audit?",
    message:
        "The server already has this audit with other answers. Sending yours as well makes two audits of this visit.",
    confirmLabel: "Send as well",
};

const getDiscardQuestion = ({ state, blockedVisitCount }) => {
    if (state !== "failed") {
        return DISCARD_PHOTOS_QUESTION;
    }
    if (blockedVisitCount === 0) {
        return DISCARD_RECORD_QUESTION;
    }
    const visitCountText = describeCount(blockedVisitCount, "visit");
    return {
        ...DISCARD_RECORD_QUESTION,
        message: `${DISCARD_RECORD_QUESTION.message} Its ${visitCountText} can then be sent only after your supervisor adds this day.`,
    };
};

const runIfConfirmed = async (question, action) => {
    if (await confirmAction(question)) {
        await action();
    }
};

const FailureActions = ({ upload }) => {
    const navigation = useNavigation();
    const { retryUpload, discardUpload, resendAsNewAudit } = useFailedUploadActions();
    const { key, id, state, draft, isConflict, isEdited } = upload;
    const isRecordFailed = state === "failed";
    const discardQuestion = getDiscardQuestion(upload);

    return (
        <ButtonRow>
            {draft && (
                <Button
                    compact
                    variant="secondary"
                    label="Edit"
                    onPress={() => navigation.navigate("AuditWizard", { auditId: id })}
                />
            )}
            {!isEdited && !isConflict && (
                <Button
                    compact
                    variant="secondary"
                    label="Send again"
                    onPress={() => retryUpload(key)}
                />
            )}
            {!isEdited && isConflict && (
                <Button
                    compact
                    variant="secondary"
                    label="Send separately"
                    onPress={() =>
                        runIfConfirmed(SEPARATE_AUDIT_QUESTION, () => resendAsNewAudit(key))
                    }
                />
            )}
            <Button
                compact
                variant="dangerSoft"
                label={isRecordFailed ? "Discard" : "Dismiss"}
                onPress={() => runIfConfirmed(discardQuestion, () => discardUpload(key))}
            />
        </ButtonRow>
    );
};

export default FailureActions;
