export const LIST_DEFAULTS = {
    // FlashList mounts twice this many points beyond the viewport, and a search renders them all.
    drawDistance: 150,
    keyboardShouldPersistTaps: "handled",
    // By default FlashList follows the first visible row, which scrolls a list that is filtered.
    maintainVisibleContentPosition: { disabled: true },
};
