import { Children, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, spacing } from "../../Config/theme.js";

/** Evens out the rows: four cells in three columns become two rows of two. */
const balanceColumnCount = (columnCount, cellCount) => {
    const rowCount = Math.ceil(cellCount / columnCount);
    return rowCount > 1 ? Math.ceil(cellCount / rowCount) : columnCount;
};

/** Lays out `children` in as many equal columns as fit; larger text gets fewer columns. */
const Grid = ({ minItemWidth = 140, maxColumnCount = 4, gap = "sm", style, children }) => {
    const { width: windowWidth, fontScale } = useWindowDimensions();
    const [measuredWidth, setMeasuredWidth] = useState(null);
    const gapSize = spacing[gap];
    const estimatedWidth = Math.min(windowWidth, sizes.contentMaxWidth) - 2 * spacing.md + gapSize;
    const fittingCount = Math.floor(
        (measuredWidth ?? estimatedWidth) / (minItemWidth * fontScale + gapSize),
    );
    const cells = Children.toArray(children);
    const columnCount = balanceColumnCount(
        Math.max(1, Math.min(fittingCount, maxColumnCount)),
        cells.length,
    );
    // Rounded down so that the widths of one row never add up to more than 100%.
    const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gapSize / 2 };

    return (
        <View
            onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width || measuredWidth)}
            style={[styles.grid, { margin: -gapSize / 2 }, style]}
        >
            {cells.map(child => (
                <View key={child.key} style={cellStyle}>
                    {child}
                </View>
            ))}
        </View>
    );
};

export default Grid;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap" },
});
