import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../Config/theme.js";
import { useAsyncAction } from "../controls/useAsyncAction.js";
import KeyboardScrollView, { FooterHeightContext } from "./KeyboardScrollView.jsx";
import ConnectionStrip from "./ConnectionStrip.jsx";
import ScreenFooter from "./ScreenFooter.jsx";
import ScreenHeader from "./ScreenHeader.jsx";
import Toolbar from "./Toolbar.jsx";

const SIDE_EDGES = ["left", "right"];
const SIDE_AND_BOTTOM_EDGES = [...SIDE_EDGES, "bottom"];

/** The frame of every signed-in screen. Pass `scroll={false}` when the child is a list. */
const Screen = ({
    toolbar,
    footer,
    scroll = true,
    wide,
    onRefresh,
    scrollRef,
    showOfflineStrip = true,
    children,
    ...headerProps
}) => {
    const [footerHeight, setFooterHeight] = useState(0);
    const [refresh, isRefreshing] = useAsyncAction(onRefresh);
    const columnStyle = [styles.column, wide && styles.wide];

    return (
        <View role="main" style={styles.screen}>
            <ScreenHeader {...headerProps} />
            {showOfflineStrip && <ConnectionStrip />}
            <SafeAreaView edges={footer ? SIDE_EDGES : SIDE_AND_BOTTOM_EDGES} style={styles.fill}>
                {toolbar ? <Toolbar style={columnStyle}>{toolbar}</Toolbar> : null}
                <FooterHeightContext.Provider value={footer ? footerHeight : 0}>
                    {scroll ? (
                        <KeyboardScrollView
                            ref={scrollRef}
                            contentContainerStyle={[columnStyle, styles.scrollContent]}
                            refreshControl={
                                onRefresh && (
                                    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
                                )
                            }
                        >
                            {children}
                        </KeyboardScrollView>
                    ) : (
                        <View style={[columnStyle, styles.fill]}>{children}</View>
                    )}
                </FooterHeightContext.Provider>
            </SafeAreaView>
            {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
        </View>
    );
};

export default Screen;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: { width: "100%", maxWidth: sizes.contentMaxWidth, alignSelf: "center" },
    wide: { maxWidth: sizes.wideContentMaxWidth },
    scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
