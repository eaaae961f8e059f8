const compareText = (first, second) => {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
};

/** Returns a comparator that orders items by the text in `fieldName`, then by id. */
export const createComparator = fieldName => (first, second) =>
    compareText(first[fieldName], second[fieldName]) || compareText(first.id, second.id);

/** Returns a comparator that orders items by the timestamp in `fieldName`, earliest first. */
export const createTimeComparator = fieldName => (first, second) =>
    Date.parse(first[fieldName]) - Date.parse(second[fieldName]);
