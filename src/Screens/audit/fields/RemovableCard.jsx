import { StyleSheet } from "react-native";
import { Trash2 } from "react-native-feather";
import { AppText, Card, confirmAction, IconButton, Row } from "../../../Components/index.js";
import { spacing } from "../../../Config/theme.js";
import { isBlankRow } from "../form/auditForm.js";
import { useWizardStore } from "../wizardContext.js";

const RemovableCard = ({ sectionName, rowId, title, children }) => {
    const store = useWizardStore();
    const removeLabel = `Remove ${title}`;

    const removeCard = async () => {
        const { form, removeRow } = store.getState();
        const isConfirmed =
            isBlankRow(sectionName, form[sectionName][rowId]) ||
            (await confirmAction({
                title: `${removeLabel}?`,
                message: "What you entered on this line will be lost.",
                confirmLabel: "Remove",
                destructive: true,
            }));
        if (isConfirmed) {
            removeRow(sectionName, rowId);
        }
    };

    return (
        <Card label={title}>
            <Row style={styles.titleRow}>
                <AppText flex variant="heading">
                    {title}
                </AppText>
                <IconButton icon={Trash2} label={removeLabel} onPress={removeCard} />
            </Row>
            {children}
        </Card>
    );
};

export default RemovableCard;

const styles = StyleSheet.create({
    titleRow: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
