import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { spacing } from "../../Config/theme.js";
import EmptyState from "../feedback/EmptyState.jsx";
import { LIST_DEFAULTS } from "../lists/listDefaults.js";
import NoMatchesState from "../lists/NoMatchesState.jsx";
import SearchBox from "../lists/SearchBox.jsx";
import { useSearch } from "../lists/useSearch.js";
import PickerOption from "./PickerOption.jsx";
import Sheet from "./Sheet.jsx";

const MIN_SEARCHABLE_OPTION_COUNT = 8;

const getOptionSearchValues = option => [option.label, option.description];
const getOptionKey = option => String(option.value);

const SearchableOptions = ({ options, header, renderItem }) => {
    const { searchText, setSearchText, results, listRef } = useSearch(
        options,
        getOptionSearchValues,
    );
    const isFiltered = results !== options;
    return (
        <>
            <SearchBox
                label="Search"
                value={searchText}
                onChange={setSearchText}
                count={results.length}
                style={styles.searchBox}
            />
            <FlashList
                {...LIST_DEFAULTS}
                ref={listRef}
                data={results}
                keyExtractor={getOptionKey}
                renderItem={renderItem}
                ListHeaderComponent={isFiltered ? null : header}
                ListEmptyComponent={NoMatchesState}
            />
        </>
    );
};

/** `clearLabel` adds a first option whose value is null. */
const PickerSheet = ({ title, options, value, onSelect, onClose, clearLabel, emptyMessage }) => {
    const getOptionProps = option => ({
        option,
        selected: option.value === value,
        onPress: () => {
            onSelect(option.value);
            onClose();
        },
    });
    const clearOption = clearLabel ? (
        <PickerOption {...getOptionProps({ value: null, label: clearLabel })} />
    ) : null;

    if (options.length >= MIN_SEARCHABLE_OPTION_COUNT) {
        return (
            <Sheet title={title} onClose={onClose} scroll={false}>
                <SearchableOptions
                    options={options}
                    header={clearOption}
                    renderItem={({ item }) => <PickerOption {...getOptionProps(item)} />}
                />
            </Sheet>
        );
    }
    return (
        <Sheet title={title} onClose={onClose} contentStyle={styles.shortList}>
            {clearOption}
            {options.map(option => (
                <PickerOption key={getOptionKey(option)} {...getOptionProps(option)} />
            ))}
            {options.length === 0 && (
                <EmptyState title="Nothing to choose yet" message={emptyMessage} />
            )}
        </Sheet>
    );
};

export default PickerSheet;

const styles = StyleSheet.create({
    shortList: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
    searchBox: { marginHorizontal: spacing.md, marginVertical: spacing.ms },
});
