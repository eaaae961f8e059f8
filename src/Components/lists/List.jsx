import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme.js";
import { useAsyncAction } from "../controls/useAsyncAction.js";
import KeyboardScrollView from "../layout/KeyboardScrollView.jsx";
import { LIST_DEFAULTS } from "./listDefaults.js";

const getItemId = item => item.id;

const RowSeparator = () => <View style={styles.separator} />;

const List = ({ header, footer, empty, onRefresh, ...listProps }) => {
    const [refresh, isRefreshing] = useAsyncAction(onRefresh);
    return (
        <FlashList
            {...LIST_DEFAULTS}
            keyExtractor={getItemId}
            renderScrollComponent={KeyboardScrollView}
            contentContainerStyle={styles.content}
            ItemSeparatorComponent={RowSeparator}
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
            ListEmptyComponent={empty || null}
            onRefresh={onRefresh && refresh}
            refreshing={isRefreshing}
            {...listProps}
        />
    );
};

export default List;

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.md, paddingTop: spacing.ms, paddingBottom: spacing.md },
    separator: { height: spacing.sm },
    header: { gap: spacing.ms, paddingBottom: spacing.ms },
    footer: { gap: spacing.ms, paddingTop: spacing.ms },
});
