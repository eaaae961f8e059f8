import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import FieldError from "./FieldError.jsx";

/** Puts `label` above a control, or beside it with `inline`, and `error` or `hint` below. */
const FieldFrame = ({ label, hideLabel, inline, error, hint, style, children }) => {
    const labelledControl = (
        <>
            {label && !hideLabel ? (
                <AppText variant="label" flex={inline}>
                    {label}
                </AppText>
            ) : null}
            {children}
        </>
    );
    return (
        <View style={[styles.stacked, style]}>
            {inline ? <View style={styles.inline}>{labelledControl}</View> : labelledControl}
            <FieldError fieldLabel={label} message={error} />
            {hint && !error ? (
                <AppText variant="caption" color="textSecondary">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
};

export default FieldFrame;

const styles = StyleSheet.create({
    stacked: { gap: spacing.xs },
    inline: { flexDirection: "row", alignItems: "center", gap: spacing.ms },
});
