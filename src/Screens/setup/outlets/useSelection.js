import { useCallback, useState } from "react";

/** Multiple selection by id. `selectedIds` is null outside selection mode. */
export const useSelection = isInitiallySelecting => {
    const [selectedIds, setSelectedIds] = useState(isInitiallySelecting ? new Set() : null);

    const toggleId = useCallback(id => {
        setSelectedIds(currentIds => {
            const nextIds = new Set(currentIds);
            if (!nextIds.delete(id)) {
                nextIds.add(id);
            }
            return nextIds;
        });
    }, []);

    const setItemsSelected = (items, isSelected) => {
        const nextIds = new Set(selectedIds);
        items.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
        setSelectedIds(nextIds);
    };

    return {
        selectedIds,
        toggleId,
        setItemsSelected,
        startSelection: () => setSelectedIds(new Set()),
        endSelection: () => setSelectedIds(null),
    };
};
