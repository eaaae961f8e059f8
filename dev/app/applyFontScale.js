const SCALED_PROPERTIES = ["font-size", "line-height"];

/** Imitates the phone's text size setting, which react-native-web does not implement. */
export const applyFontScale = fontScale => {
    const styleRules = [...document.styleSheets]
        .flatMap(styleSheet => [...styleSheet.cssRules])
        .filter(rule => rule instanceof CSSStyleRule);
    for (const { style } of styleRules) {
        for (const property of SCALED_PROPERTIES) {
            const value = style.getPropertyValue(property);
            if (value.endsWith("px")) {
                style.setProperty(property, `${parseFloat(value) * fontScale}px`);
            }
        }
    }
};
