import { useState } from "react";
import { getOverview } from "../../Api/reports.js";
import {
    Column,
    DateRangeButton,
    getRecentRange,
    Grid,
    QueryState,
    RefreshErrorNotice,
    Screen,
    StoredListPicker,
} from "../../Components/index.js";
import { useApi } from "../../stores/session.js";
import { useStoredQuery } from "../../stores/storedQuery.js";
import { useToday } from "../../stores/today.js";
import OverviewFigures from "./OverviewFigures.jsx";
import OverviewSections from "./OverviewSections.jsx";

const DEFAULT_DAY_COUNT = 30;

const Overview = () => {
    const api = useApi();
    const today = useToday();
    const [filters, setFilters] = useState(() => getRecentRange(today, DEFAULT_DAY_COUNT));
    const updateFilters = changes => setFilters({ ...filters, ...changes });
    const query = useStoredQuery({
        queryKey: ["overview", filters],
        queryFn: ({ signal }) => getOverview(api, filters, { signal }),
    });

    return (
        <Screen wide title="Overview" onRefresh={query.refetch}>
            <Column>
                <DateRangeButton
                    range={{ from: filters.from, to: filters.to }}
                    onChange={updateFilters}
                />
                <Grid maxColumnCount={2}>
                    <StoredListPicker
                        compact
                        hideLabel
                        listName="users"
                        label="Rep"
                        clearLabel="All reps"
                        value={filters.userId}
                        onChange={userId => updateFilters({ userId })}
                    />
                    <StoredListPicker
                        compact
                        hideLabel
                        listName="distributors"
                        label="Distributor"
                        clearLabel="All distributors"
                        value={filters.distributorId}
                        onChange={distributorId => updateFilters({ distributorId })}
                    />
                </Grid>
            </Column>
            <QueryState query={query}>
                {overview => (
                    <>
                        <RefreshErrorNotice query={query} />
                        <OverviewFigures overview={overview} filters={filters} />
                        <OverviewSections overview={overview} filters={filters} />
                    </>
                )}
            </QueryState>
        </Screen>
    );
};

export default Overview;
