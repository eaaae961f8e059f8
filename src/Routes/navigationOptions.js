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

// Each screen draws its own header.
export const SCREEN_OPTIONS = { headerShown: false };
