import { useCallback } from "react";
import { CheckSquare } from "react-native-feather";
import StoredListState from "../../Components/feedback/StoredListState.jsx";
import { EmptyState, Notice, Screen, SearchList } from "../../Components/index.js";
import { useFollowUps } from "../../stores/followUps.js";
import { useRefreshAll } from "../../stores/session.js";
import FollowUpCard from "./FollowUpCard.jsx";

const getSearchValues = followUp => [followUp.task, followUp.outletName, followUp.userName];

const FollowUps = () => {
    const followUps = useFollowUps();
    const { items, isTruncated, setFollowUpDone } = followUps;
    const refreshAll = useRefreshAll();

    const renderFollowUp = useCallback(
        ({ item }) => <FollowUpCard followUp={item} onSetDone={setFollowUpDone} />,
        [setFollowUpDone],
    );

    return (
        <Screen title="Follow-ups" scroll={false}>
            <StoredListState list={followUps}>
                <SearchList
                    items={items}
                    getSearchValues={getSearchValues}
                    searchLabel="Search follow-ups"
                    renderItem={renderFollowUp}
                    onRefresh={refreshAll}
                    footer={
                        isTruncated && (
                            <Notice message="These are the earliest follow-ups. Later ones appear as these are ticked off." />
                        )
                    }
                    empty={
                        <EmptyState
                            icon={CheckSquare}
                            title="No open follow-ups"
                            message="A task scheduled in the last step of an audit appears here."
                        />
                    }
                />
            </StoredListState>
        </Screen>
    );
};

export default FollowUps;
