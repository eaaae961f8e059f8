import { memo } from "react";
import { Package } from "react-native-feather";
import { describeDate } from "../../../../rules/dates.js";
import { describeInteger } from "../../../../rules/numbers.js";
import {
    AppText,
    EmptyState,
    List,
    NoMatchesState,
    QueryState,
    SearchBox,
} from "../../../Components/index.js";
import Toolbar from "../../../Components/layout/Toolbar.jsx";
import { useSelectOnFocus } from "../fields/useSelectOnFocus.js";
import { listFilledRows } from "../form/auditForm.js";
import { useWizard } from "../wizardContext.js";

const CheckedCount = ({ sectionName, totalCount, lastVisit }) => {
    const checkedCount = useWizard(state => listFilledRows(state.form, sectionName).length);
    return (
        <AppText variant="caption" color="textSecondary">
            <AppText variant="captionStrong">
                {`${describeInteger(checkedCount)} of ${describeInteger(totalCount)} checked`}
            </AppText>
            {lastVisit?.stock.length > 0
                ? ` · Products from ${describeDate(lastVisit.date, "d MMM")} first`
                : " · Leave the rest blank"}
        </AppText>
    );
};

// Memoised, so that a keystroke in the search box is painted before the list is filtered.
const ProductRows = memo(({ sectionName, totalCount, lastVisit, ...listProps }) => (
    <List
        header={
            <CheckedCount sectionName={sectionName} totalCount={totalCount} lastVisit={lastVisit} />
        }
        empty={<NoMatchesState />}
        {...listProps}
    />
));

/** `search` is the result of useProductSearch; `products` is the stored list behind it. */
const ProductList = ({ sectionName, products, lastVisit, search, renderItem }) => {
    const { searchText, setSearchText, results, listRef, totalCount } = search;
    const selectionProps = useSelectOnFocus(searchText);
    if (totalCount === 0) {
        return (
            <QueryState query={products}>
                {() => (
                    <EmptyState
                        icon={Package}
                        title="No products yet"
                        message="A supervisor adds products in Setup. You can go on to the next step."
                    />
                )}
            </QueryState>
        );
    }
    return (
        <>
            <Toolbar>
                <SearchBox
                    label="Search products"
                    value={searchText}
                    onChange={setSearchText}
                    {...selectionProps}
                />
            </Toolbar>
            <ProductRows
                ref={listRef}
                data={results}
                renderItem={renderItem}
                sectionName={sectionName}
                totalCount={totalCount}
                lastVisit={lastVisit}
            />
        </>
    );
};

export default ProductList;
