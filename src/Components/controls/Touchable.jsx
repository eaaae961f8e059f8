import { Pressable, StyleSheet } from "react-native";
import { opacities } from "../../Config/theme.js";

const Touchable = ({ role = "button", disabled, style, ...pressableProps }) => (
    <Pressable
        role={role}
        disabled={disabled}
        style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
        {...pressableProps}
    />
);

export default Touchable;

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
