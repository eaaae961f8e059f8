import { ScrollView, StyleSheet, View } from "react-native";
import { LogOut } from "react-native-feather";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isSupervisor, ROLE_LABELS } from "../../rules/accounts.js";
import { AppText, Avatar, Button, Column, Divider, Gradient, Row } from "../Components/index.js";
import { colors, radii, sizes, spacing } from "../Config/theme.js";
import { useUser } from "../stores/session.js";
import { useUploadCounts } from "../stores/uploads.js";
import MenuItem from "./MenuItem.jsx";
import { DASHBOARD_MENU_ITEM, FIELD_MENU_ITEMS, SUPERVISOR_MENU_ITEMS } from "./menuItems.js";
import { useSignOutConfirmation } from "./useSignOutConfirmation.js";

const Menu = ({ activeScreen, onSelect, onClose }) => {
    const user = useUser();
    const insets = useSafeAreaInsets();
    const confirmSignOut = useSignOutConfirmation();
    const { pendingCount, failedCount } = useUploadCounts();
    const unsentCount = pendingCount + failedCount;

    const renderItem = ({ screen, ...item }) => (
        <MenuItem
            key={screen}
            {...item}
            active={screen === activeScreen}
            badge={screen === "Uploads" && unsentCount > 0 ? `${unsentCount} unsent` : undefined}
            onPress={() => {
                onClose();
                onSelect(screen);
            }}
        />
    );
    const requestSignOut = () => {
        onClose();
        return confirmSignOut();
    };

    return (
        <View
            role="navigation"
            aria-label="Menu"
            style={[styles.menu, { paddingLeft: insets.left, paddingBottom: insets.bottom }]}
        >
            <View style={[styles.header, { paddingTop: insets.top }]}>
                <Gradient />
                <Row gap="ms" style={styles.account}>
                    <Avatar name={user.name} size={sizes.field} />
                    <Column flex gap="none">
                        <AppText variant="heading" color="onBrand" numberOfLines={1}>
                            {user.name}
                        </AppText>
                        <AppText variant="caption" color="onBrand" numberOfLines={2}>
                            {`${ROLE_LABELS[user.role]} · ${user.orgName}`}
                        </AppText>
                    </Column>
                </Row>
            </View>
            <ScrollView contentContainerStyle={styles.section}>
                {renderItem(DASHBOARD_MENU_ITEM)}
                {isSupervisor(user) && SUPERVISOR_MENU_ITEMS.map(renderItem)}
                {isSupervisor(user) && <Divider style={styles.divider} />}
                {FIELD_MENU_ITEMS.map(renderItem)}
            </ScrollView>
            <Divider />
            <View style={styles.section}>
                <Button
                    compact
                    variant="dangerSoft"
                    icon={LogOut}
                    label="Sign out"
                    onPress={requestSignOut}
                />
            </View>
        </View>
    );
};

export default Menu;

const styles = StyleSheet.create({
    menu: { flex: 1 },
    header: {
        backgroundColor: colors.brand,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        overflow: "hidden",
    },
    account: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
    section: { padding: spacing.ms },
    divider: { margin: spacing.sm },
});
