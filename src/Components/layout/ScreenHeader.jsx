import { DrawerActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ArrowLeft, Menu, X } from "react-native-feather";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import HeaderButton from "./HeaderButton.jsx";
import { useIsWideWindow } from "./useIsWideWindow.js";

const MAX_FONT_SCALE = 1.25;

const ScreenHeader = ({ title, subtitle, menu, close, onBack, actions }) => {
    const navigation = useNavigation();
    const isWideWindow = useIsWideWindow();
    const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
    const textProps = { color: "onBrand", numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

    return (
        <SafeAreaView edges={["top", "left", "right"]} style={styles.header}>
            <View style={styles.bar}>
                {menu && !isWideWindow ? (
                    <HeaderButton icon={Menu} label="Open menu" onPress={openDrawer} />
                ) : null}
                {menu ? null : (
                    <HeaderButton
                        icon={close ? X : ArrowLeft}
                        label={close ? "Close" : "Back"}
                        onPress={onBack ?? navigation.goBack}
                    />
                )}
                <View style={styles.titles}>
                    <AppText
                        heading
                        aria-level={1}
                        variant="heading"
                        {...textProps}
                        numberOfLines={subtitle ? 1 : 2}
                    >
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" {...textProps}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {actions}
            </View>
        </SafeAreaView>
    );
};

export default ScreenHeader;

const styles = StyleSheet.create({
    header: { backgroundColor: colors.brand },
    bar: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.header,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
    },
    titles: { flex: 1, paddingHorizontal: spacing.sm },
});
