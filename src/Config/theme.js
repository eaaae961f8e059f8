export const colors = {
    brand: "#1976D2",
    brandText: "#1565C0",
    brandDark: "#0D47A1",
    brandLight: "#42A5F5",
    brandTint: "#E8F1FB",
    background: "#F5F5F5",
    surface: "#FFFFFF",
    surfaceMuted: "#FAFAFA",
    border: "#E0E0E0",
    borderStrong: "#8F8F8F",
    divider: "#EEEEEE",
    text: "#212121",
    textSecondary: "#616161",
    placeholder: "#707070",
    onBrand: "#FFFFFF",
    success: "#2E7D32",
    successTint: "#EBF7EC",
    warning: "#B45309",
    warningTint: "#FFF7E8",
    error: "#C62828",
    errorTint: "#FEF2F2",
    scrim: "rgba(0, 0, 0, 0.5)",
    pressed: "rgba(0, 0, 0, 0.08)",
    pressedOnBrand: "rgba(255, 255, 255, 0.2)",
    black: "#000000",
    transparent: "transparent",
};

/** Each `color` has a contrast of at least 4.5 against white and against its own `tint`. */
export const tones = {
    brand: { color: colors.brandText, tint: colors.brandTint, border: "#C3DBF5" },
    success: { color: colors.success, tint: colors.successTint, border: "#C3E3C6" },
    warning: { color: colors.warning, tint: colors.warningTint, border: "#F7DCAE" },
    error: { color: colors.error, tint: colors.errorTint, border: "#F9CFCF" },
    neutral: { color: colors.textSecondary, tint: colors.divider, border: colors.border },
    indigo: { color: "#4338CA", tint: "#F1F1FE", border: "#D8D9FB" },
    violet: { color: "#6D28D9", tint: "#F5F1FE", border: "#E1D5FC" },
    teal: { color: "#047857", tint: "#EAF8F3", border: "#BDEBDB" },
};

export const gradients = {
    brand: [colors.brandDark, colors.brand],
    signIn: [colors.brandDark, colors.brand, colors.brandLight],
};

// Weights are separate families: Android falls back to Roboto when a style sets fontWeight.
export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const typography = {
    display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
    title: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
    heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
    bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
    label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
    button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
    // No lineHeight: it shifts the text of a single-line input off centre on iOS.
    input: { fontFamily: fonts.regular, fontSize: 16 },
};

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 };

export const radii = { sm: 4, field: 8, card: 12, panel: 16, sheet: 24, pill: 999 };

export const sizes = {
    touchTarget: 44,
    field: 48,
    header: 56,
    iconTiny: 12,
    iconSmall: 16,
    icon: 20,
    iconLarge: 24,
    iconHero: 32,
    badge: 40,
    dialogMaxWidth: 400,
    drawerWidth: 280,
    contentMaxWidth: 720,
    wideContentMaxWidth: 1200,
    wideWindow: 800,
};

export const shadows = {
    card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.1)" },
    raised: { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.2)" },
};

export const opacities = { pressed: 0.65, disabled: 0.45 };
