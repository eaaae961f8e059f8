import { useNavigation } from "@react-navigation/native";
import { Trash2 } from "react-native-feather";
import { describeTimestamp } from "../../../rules/dates.js";
import { confirmAction, IconButton, ListCard } from "../../Components/index.js";
import { useAuditActions } from "../../stores/audits.js";

const DraftCard = ({ draft }) => {
    const navigation = useNavigation();
    const { deleteDraft } = useAuditActions();

    const handleDelete = async () => {
        const isConfirmed = await confirmAction({
            title: "Delete this draft?",
            message: `The unfinished audit of ${draft.outletName} and its photos will be deleted.`,
            confirmLabel: "Delete",
            destructive: true,
        });
        if (isConfirmed) {
            await deleteDraft(draft.id);
        }
    };

    return (
        <ListCard
            title={draft.outletName}
            subtitle={`Started ${describeTimestamp(draft.startedAt)}`}
            tone="neutral"
            onPress={() => navigation.navigate("AuditWizard", { auditId: draft.id })}
            actions={
                <IconButton
                    icon={Trash2}
                    tone="error"
                    label={`Delete draft of ${draft.outletName}`}
                    onPress={handleDelete}
                />
            }
        />
    );
};

export default DraftCard;
