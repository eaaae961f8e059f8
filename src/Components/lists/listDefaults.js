export const LIST_DEFAULTS = {
    keyboardShouldPersistTaps: "handled",
    // By default FlashList follows the first visible row, which scrolls a list that is filtered.
    maintainVisibleContentPosition: { disabled: true },
};
