import { DefaultTheme } from "@react-navigation/native";
import { colors } from "../Config/theme.js";

export const CONTAINER_PROPS = {
    theme: {
        ...DefaultTheme,
        colors: {
            ...DefaultTheme.colors,
            primary: colors.brand,
            background: colors.background,
            border: colors.border,
        },
    },
    documentTitle: { enabled: false },
};

export const SCREEN_OPTIONS = {
    // Each screen draws its own header.
    headerShown: false,
    // Since iOS 26 the default pops a screen on any rightward swipe, including a pan of the map.
    fullScreenGestureEnabled: false,
};
