import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { describeInteger } from "../../../../rules/numbers.js";
import { AppText, Button, Column, List, Pill, Row } from "../../../Components/index.js";
import { useProgressiveItems } from "../../../Components/lists/useProgressiveItems.js";
import PhotoThumbnail from "../../../Components/photo/PhotoThumbnail.jsx";
import { sizes, spacing } from "../../../Config/theme.js";
import CardSlice from "../CardSlice.jsx";
import { buildSectionItems } from "./sectionItems.js";
import { StockTableHeader, StockTableRow } from "./StockTable.jsx";

const THUMBNAIL_SIZE = 80;
const INITIAL_ITEM_COUNT = 2;

const renderPhoto = ({ key, label, uploaded }) => (
    <PhotoThumbnail
        key={key}
        photoKey={key}
        label={label}
        uploaded={uploaded}
        size={THUMBNAIL_SIZE}
    />
);

const SectionHeading = ({ item: { title, lineCount, stepIndex }, onEditStep }) => (
    <Row style={styles.heading}>
        <AppText heading variant="heading" style={styles.title}>
            {title}
        </AppText>
        {lineCount > 0 && <Pill label={describeInteger(lineCount)} />}
        {onEditStep && (
            <Button
                compact
                variant="text"
                label="Edit"
                accessibilityLabel={`Edit ${title.toLowerCase()}`}
                onPress={() => onEditStep(stepIndex)}
                style={styles.editButton}
            />
        )}
    </Row>
);

const SectionLine = ({ item: { title, caption, value, pills = [], photo } }) => (
    <Row gap="ms" align="flex-start">
        <Column flex gap="xs">
            <Row>
                <AppText flex variant="label">
                    {title}
                </AppText>
                {value ? <AppText variant="heading">{value}</AppText> : null}
            </Row>
            {caption ? <AppText color="textSecondary">{caption}</AppText> : null}
            {pills.length > 0 && (
                <Row wrap gap="xs">
                    {pills.map(pill => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                </Row>
            )}
        </Column>
        {photo && renderPhoto(photo)}
    </Row>
);

const SectionNote = ({ item }) => <AppText color="textSecondary">{item.text}</AppText>;

const SectionPhotos = ({ item }) => <Row wrap>{item.photos.map(renderPhoto)}</Row>;

const SectionExpander = ({ item: { lineCount, stepIndex }, onExpandStep }) => (
    <Button
        compact
        variant="text"
        label={`Show all ${describeInteger(lineCount)}`}
        onPress={() => onExpandStep(stepIndex)}
        style={styles.expandButton}
    />
);

const ITEM_COMPONENTS = {
    expander: SectionExpander,
    heading: SectionHeading,
    line: SectionLine,
    note: SectionNote,
    photos: SectionPhotos,
    stock: StockTableRow,
    stockHeader: StockTableHeader,
};

const getItemType = item => item.type;

/** The eight steps of `audit`, read-only. With `onEditStep(stepIndex)` each has an Edit button. */
const AuditSectionList = ({ audit, onEditStep, ...listProps }) => {
    const [expandedStepIndexes, setExpandedStepIndexes] = useState([]);
    const items = useMemo(
        () => buildSectionItems(audit, expandedStepIndexes),
        [audit, expandedStepIndexes],
    );
    const visibleItems = useProgressiveItems(items, INITIAL_ITEM_COUNT);
    const renderItem = useCallback(
        ({ item }) => {
            const Item = ITEM_COMPONENTS[item.type];
            return (
                <CardSlice isFirst={item.type === "heading"} isLast={item.isLast}>
                    <Item
                        item={item}
                        onEditStep={onEditStep}
                        onExpandStep={stepIndex =>
                            setExpandedStepIndexes(indexes => [...indexes, stepIndex])
                        }
                    />
                </CardSlice>
            );
        },
        [onEditStep],
    );
    return (
        <List
            data={visibleItems}
            renderItem={renderItem}
            getItemType={getItemType}
            ItemSeparatorComponent={null}
            {...listProps}
        />
    );
};

export default AuditSectionList;

const styles = StyleSheet.create({
    heading: { minHeight: sizes.touchTarget },
    title: { flexShrink: 1 },
    expandButton: { marginVertical: -spacing.xs },
    editButton: { marginLeft: "auto", marginRight: -spacing.ms },
});
