import { createRequire } from "node:module";

const AXE_PATH = createRequire(import.meta.url).resolve("axe-core");

// Landmarks and keyboard scrolling exist in web documents and not in native views.
const WEB_ONLY_RULES = [
    "region",
    "landmark-one-main",
    "page-has-heading-one",
    "scrollable-region-focusable",
];
const AXE_OPTIONS = {
    resultTypes: ["violations"],
    rules: Object.fromEntries(WEB_ONLY_RULES.map(ruleId => [ruleId, { enabled: false }])),
};

/** Returns one line for each element on `page` that breaks an axe-core rule. */
export const findAccessibilityViolations = async page => {
    if (!(await page.evaluate(() => "axe" in window))) {
        await page.addScriptTag({ path: AXE_PATH });
    }
    const violations = await page.evaluate(async options => {
        // Contrast is measured wrongly in the middle of a fade.
        document
            .getAnimations()
            .filter(animation => Number.isFinite(animation.effect.getComputedTiming().endTime))
            .forEach(animation => animation.finish());
        await new Promise(requestAnimationFrame);
        return (await window.axe.run(options)).violations;
    }, AXE_OPTIONS);
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary.replace(/\s+/g, " ")} ${node.html}`),
    );
};

/** Returns the strings on `page` outside a Text component. A browser draws them; a phone cannot. */
export const findUnwrappedText = page =>
    page.evaluate(() =>
        // react-native-web gives every outermost Text a dir attribute.
        [...document.querySelectorAll("body :not(script, [dir], [dir] *, svg *, dialog *)")]
            .flatMap(element => [...element.childNodes])
            .filter(node => node.nodeType === Node.TEXT_NODE)
            .map(node => node.textContent),
    );
