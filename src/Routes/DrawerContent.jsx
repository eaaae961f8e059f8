import { useDrawerStatus } from "@react-navigation/drawer";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Menu from "./Menu.jsx";

const CLOSE_ANIMATION_MS = 300;

/** Mounts the menu only while it is on screen, so a screen reader cannot reach a closed drawer. */
const DrawerContent = ({ state, navigation, isPermanent, onSelect }) => {
    const isVisible = useDrawerStatus() === "open" || isPermanent;
    const [wasRecentlyVisible, setWasRecentlyVisible] = useState(false);

    useEffect(() => {
        const timer = setTimeout(
            () => setWasRecentlyVisible(isVisible),
            isVisible ? 0 : CLOSE_ANIMATION_MS,
        );
        return () => clearTimeout(timer);
    }, [isVisible]);

    if (!isVisible && !wasRecentlyVisible) {
        return null;
    }
    // The Dashboard is always the first route of the stack, so the second one names the section.
    const activeScreen = state.routes[0].state?.routes[1]?.name ?? "Dashboard";
    return (
        <View aria-hidden={!isVisible} style={styles.fill}>
            <Menu
                activeScreen={activeScreen}
                onSelect={onSelect}
                onClose={navigation.closeDrawer}
            />
        </View>
    );
};

export default DrawerContent;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
