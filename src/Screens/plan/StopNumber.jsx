import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/index.js";
import { radii, sizes, spacing, tones } from "../../Config/theme.js";

const StopNumber = ({ number, tone = "brand" }) => (
    <View style={[styles.circle, { backgroundColor: tones[tone].color }]}>
        <AppText variant="bodyStrong" color="onBrand">
            {number}
        </AppText>
    </View>
);

export default StopNumber;

const styles = StyleSheet.create({
    circle: {
        minWidth: sizes.iconHero,
        minHeight: sizes.iconHero,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
    },
});
