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
            variantStyles[variant],
            colorStyles[color],
            align && { textAlign: align },
            flex && styles.flex,
            style,
        ]}
    />
);

export default AppText;

const variantStyles = StyleSheet.create(typography);

const colorStyles = StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
    flex: { flex: 1 },
});
