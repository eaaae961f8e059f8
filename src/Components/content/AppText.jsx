import { StyleSheet, Text } from "react-native";
import { colors, typography } from "../../Config/theme.js";

const HEADING_PROPS = { role: "heading", "aria-level": 2 };

/** `variant` is a key of `typography` and `color` is a key of `colors`. */
const AppText = ({
    variant = "body",
    color = "text",
    align,
    flex,
    heading,
    style,
    ...textProps
}) => (
    <Text
        {...(heading ? HEADING_PROPS : null)}
        {...textProps}
        style={[
            typography[variant],
            { color: colors[color], textAlign: align },
            flex && styles.flex,
            style,
        ]}
    />
);

export default AppText;

const styles = StyleSheet.create({
    flex: { flex: 1 },
});
