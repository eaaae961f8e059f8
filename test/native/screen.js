import { act } from "react";

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;

const getText = node => (typeof node === "string" ? node : node.children.map(getText).join(""));

export const listTexts = renderer => renderer.root.findAllByType("Text").map(getText);

const waitForValue = async (renderer, description, getValue) => {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
        const value = getValue();
        if (value) {
            return value;
        }
        await act(() => new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS)));
    }
    throw new Error(`${description} was not found among: ${listTexts(renderer).join(" | ")}`);
};

export const waitForText = (renderer, text) =>
    waitForValue(renderer, `Text "${text}"`, () => listTexts(renderer).includes(text));

/** Waits for an enabled button with the accessible name `name`, and presses it. */
export const pressButton = async (renderer, name) => {
    const isMatchingButton = node =>
        node.props.role === "button" &&
        node.props.onPress &&
        !node.props.disabled &&
        (node.props["aria-label"] ?? getText(node)) === name;
    const button = await waitForValue(renderer, `Button "${name}"`, () =>
        renderer.root.findAll(isMatchingButton).at(-1),
    );
    await act(async () => button.props.onPress());
};

export const reportLayout = renderer =>
    act(async () => {
        const event = { nativeEvent: { layout: { width: 360, height: 300 } } };
        renderer.root.findAllByType("View").forEach(view => view.props.onLayout?.(event));
    });
