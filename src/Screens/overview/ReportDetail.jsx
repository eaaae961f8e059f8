import { useState } from "react";
import { CheckCircle } from "react-native-feather";
import { describeInteger } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import { getReportPage } from "../../Api/reports.js";
import {
    AppText,
    ChipGroup,
    describeRange,
    EmptyState,
    FlagPills,
    ListCard,
    PagedList,
    Pill,
    Screen,
} from "../../Components/index.js";
import { useApi } from "../../stores/session.js";
import { useStoredPages } from "../../stores/storedQuery.js";
import { useScopeName } from "../history/useScopeName.js";
import { REPORT_LISTS } from "./reportLists.js";

const getItemKey = (item, index) => item.id ?? String(index);

const ReportList = ({ list, filters, onOpenItem }) => {
    const api = useApi();
    const query = useStoredPages({
        queryKey: ["report", list.path, filters],
        fetchPage: ({ cursor, signal }) =>
            getReportPage(api, list.path, { ...filters, cursor }, { signal }),
    });

    const renderItem = ({ item }) => {
        const { value, ...text } = list.describeItem(item);
        return (
            <ListCard
                {...text}
                tone={list.tone}
                trailing={value ? <Pill label={value} tone={list.tone} /> : null}
                onPress={() => onOpenItem(item)}
            >
                {item.flags && <FlagPills flags={item.flags} />}
            </ListCard>
        );
    };

    return (
        <PagedList
            query={query}
            keyExtractor={getItemKey}
            renderItem={renderItem}
            header={
                <AppText color="textSecondary">
                    {query.totalCount > 0 && (
                        <AppText variant="bodyStrong">{`${describeInteger(query.totalCount)} in all. `}</AppText>
                    )}
                    {list.explanation}
                </AppText>
            }
            empty={query.hasMore ? null : <EmptyState icon={CheckCircle} title={list.emptyTitle} />}
        />
    );
};

/** The audits, outlets or products behind one figure. See reportLinks.js for the params. */
const ReportDetail = ({ navigation, route }) => {
    const { title, filters, tabs } = route.params;
    const scopeName = useScopeName(filters);
    const [tabIndex, setTabIndex] = useState(0);
    const tab = tabs[tabIndex];
    const list = REPORT_LISTS[tab.listName];
    const tabOptions = tabs.map(({ label }, index) => ({ label, value: index }));

    return (
        <Screen
            title={title}
            subtitle={joinDetails(
                list.isCurrentState ? "As of now" : describeRange(filters),
                scopeName,
            )}
            scroll={false}
            toolbar={
                tabs.length > 1 && (
                    <ChipGroup
                        scroll
                        hideLabel
                        label="Show"
                        options={tabOptions}
                        value={tabIndex}
                        onChange={setTabIndex}
                    />
                )
            }
        >
            <ReportList
                key={tabIndex}
                list={list}
                filters={{ ...filters, ...list.filters, ...tab.filters }}
                onOpenItem={item => navigation.push(...list.getLink(item, filters))}
            />
        </Screen>
    );
};

export default ReportDetail;
