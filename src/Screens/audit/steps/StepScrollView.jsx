import { StyleSheet } from "react-native";
import { KeyboardScrollView } from "../../../Components/index.js";
import { spacing } from "../../../Config/theme.js";

const StepScrollView = props => (
    <KeyboardScrollView contentContainerStyle={styles.content} {...props} />
);

export default StepScrollView;

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.ms, padding: spacing.md, paddingTop: spacing.ms },
});
