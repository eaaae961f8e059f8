import { useEffect, useMemo, useRef } from "react";
import { useSearch } from "../../../Components/index.js";
import { useProgressiveItems } from "../../../Components/lists/useProgressiveItems.js";
import { listAuditProducts } from "../form/checklistItems.js";
import { useWizard, useWizardStore } from "../wizardContext.js";

const INITIAL_ROW_COUNT = 2;

const getProductSearchValues = product => [product.name, product.sku];

/** Returns the `useSearch` result for the products of a step, and scrolls to an invalid row. */
export const useProductSearch = (sectionName, { products, lastVisit }) => {
    const store = useWizardStore();
    const items = useMemo(() => {
        // Read without subscribing: a keystroke must not rebuild the list.
        const rows = Object.values(store.getState().form[sectionName]);
        return listAuditProducts({ products: products.items, lastVisit, rows });
    }, [store, sectionName, products.items, lastVisit]);
    const search = useSearch(items, getProductSearchValues);
    const { setSearchText, listRef } = search;
    const results = useProgressiveItems(search.results, INITIAL_ROW_COUNT);

    const scrollRequest = useWizard(state => state.scrollRequest);
    const handledRequestRef = useRef(null);
    useEffect(() => {
        if (scrollRequest === null || scrollRequest === handledRequestRef.current) {
            return;
        }
        const index = results.findIndex(product => product.id === scrollRequest.rowId);
        if (index === -1) {
            // The search hides the row; this effect runs again with the unfiltered results.
            setSearchText("");
            return;
        }
        handledRequestRef.current = scrollRequest;
        listRef.current?.scrollToIndex({ index });
    }, [scrollRequest, results, setSearchText, listRef]);

    return { ...search, results, totalCount: items.length };
};
