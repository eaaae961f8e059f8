import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../Config/theme.js";
import { useWizard } from "../wizardContext.js";
import StepScrollView from "./StepScrollView.jsx";

/** A short list of form cards that scrolls to a row when it is added or found invalid. */
const RowCardList = ({ rowIds, renderRow, header, footer }) => {
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    const [rowViews] = useState(() => new Map());
    const scrollRequest = useWizard(state => state.scrollRequest);

    useEffect(() => {
        rowViews.get(scrollRequest?.rowId)?.measureLayout(contentRef.current, (_left, top) => {
            scrollRef.current?.scrollTo({ y: top });
        });
    }, [scrollRequest, rowViews]);

    return (
        <StepScrollView ref={scrollRef}>
            <View ref={contentRef} collapsable={false} style={styles.content}>
                {header}
                {rowIds.map((rowId, index) => (
                    <View
                        key={rowId}
                        collapsable={false}
                        ref={view => {
                            rowViews.set(rowId, view);
                        }}
                    >
                        {renderRow(rowId, index)}
                    </View>
                ))}
                {footer}
            </View>
        </StepScrollView>
    );
};

export default RowCardList;

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.ms },
});
