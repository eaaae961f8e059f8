import { StyleSheet, View } from "react-native";
import { Check } from "react-native-feather";
import { colors, radii, sizes } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";

/** The box of a checkbox; the parent supplies the role and the press handling. */
const CheckMark = ({ checked }) => (
    <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} size="iconSmall" color={colors.onBrand} strokeWidth={3} />}
    </View>
);

export default CheckMark;

const styles = StyleSheet.create({
    box: {
        width: sizes.iconLarge,
        height: sizes.iconLarge,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.sm,
        borderWidth: 2,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.brand, backgroundColor: colors.brand },
});
