import { useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import ProductList from "./ProductList.jsx";
import StockRow from "./StockRow.jsx";
import { useProductSearch } from "./useProductSearch.js";

const StockStep = ({ products, lastVisit }) => {
    const search = useProductSearch("stock", { products, lastVisit });
    const { listRef } = search;
    const [shelfInputs] = useState(() => new Map());
    const lastLines = useMemo(
        () => new Map(lastVisit?.stock.map(line => [line.productId, line])),
        [lastVisit],
    );

    const focusNextProduct = useCallback(
        async productId => {
            // Read from the list, so that this callback is stable and a search re-renders no row.
            const listedProducts = listRef.current.props.data;
            const index = listedProducts.findIndex(product => product.id === productId) + 1;
            const nextProduct = listedProducts[index];
            if (!nextProduct) {
                Keyboard.dismiss();
                return;
            }
            if (!shelfInputs.has(nextProduct.id)) {
                await listRef.current.scrollToIndex({ index });
            }
            shelfInputs.get(nextProduct.id)?.focus();
        },
        [listRef, shelfInputs],
    );

    const renderStockRow = useCallback(
        ({ item }) => (
            <StockRow
                product={item}
                lastLine={lastLines.get(item.id)}
                shelfInputs={shelfInputs}
                onComplete={focusNextProduct}
            />
        ),
        [lastLines, shelfInputs, focusNextProduct],
    );

    return (
        <ProductList
            sectionName="stock"
            products={products}
            lastVisit={lastVisit}
            search={search}
            renderItem={renderStockRow}
        />
    );
};

export default StockStep;
