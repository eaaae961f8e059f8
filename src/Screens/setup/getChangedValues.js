/** Returns the entries of `values` that differ, so an update keeps concurrent edits to the rest. */
export const getChangedValues = (originalValues, values) =>
    Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalValues[name]),
        ),
    );
