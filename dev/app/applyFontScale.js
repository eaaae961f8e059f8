import { Dimensions } from "react-native";

const SCALED_PROPERTIES = ["font-size", "line-height"];

const scaleStyle = (style, fontScale) => {
    for (const property of SCALED_PROPERTIES) {
        const value = style.getPropertyValue(property);
        // A calc() value does not end in "px", so it is never scaled twice.
        if (value.endsWith("px")) {
            style.setProperty(property, `calc(${value} * ${fontScale})`);
        }
    }
};

const scaleStyleSheets = fontScale =>
    [...document.styleSheets]
        .flatMap(styleSheet => [...styleSheet.cssRules])
        .filter(rule => rule instanceof CSSStyleRule)
        .forEach(rule => scaleStyle(rule.style, fontScale));

const scaleInlineStyles = fontScale =>
    document
        .querySelectorAll('[style*="font-size"]')
        .forEach(element => scaleStyle(element.style, fontScale));

/** Imitates the phone's text size setting, which react-native-web does not implement. */
export const applyFontScale = fontScale => {
    scaleStyleSheets(fontScale);
    new MutationObserver(() => scaleInlineStyles(fontScale)).observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ["style"],
    });

    const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
    reportFontScale();
    Dimensions.addEventListener("change", reportFontScale);
};
