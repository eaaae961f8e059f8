import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { UserPlus, Users } from "react-native-feather";
import { describeDate } from "../../../rules/dates.js";
import {
    ChipGroup,
    EmptyState,
    QueryState,
    RefreshErrorNotice,
    Screen,
    SearchList,
} from "../../Components/index.js";
import { useTeam } from "../../stores/team.js";
import { useToday } from "../../stores/today.js";
import MemberCard from "./MemberCard.jsx";
import TeamMap from "./TeamMap.jsx";

const REFRESH_INTERVAL_MS = 60_000;

const MEMBER_FILTERS = {
    All: () => true,
    "Not started": member => member.status === "notStarted",
    Working: member => member.status === "open",
    Flagged: member => member.flags.length > 0,
};

const getSearchValues = member => [member.name];
const getMemberKey = member => member.userId;
const renderMember = ({ item }) => <MemberCard member={item} />;

const MemberList = ({ members, query }) => {
    const [filterName, setFilterName] = useState("All");
    const visibleMembers = useMemo(
        () => members.filter(MEMBER_FILTERS[filterName]),
        [members, filterName],
    );
    const filterOptions = Object.entries(MEMBER_FILTERS).map(([name, isMatch]) => ({
        value: name,
        label: `${name} ${members.filter(isMatch).length}`,
    }));

    return (
        <SearchList
            items={visibleMembers}
            getSearchValues={getSearchValues}
            searchLabel="Search people"
            keyExtractor={getMemberKey}
            renderItem={renderMember}
            filters={
                <ChipGroup
                    scroll
                    hideLabel
                    label="Show"
                    options={filterOptions}
                    value={filterName}
                    onChange={setFilterName}
                />
            }
            header={
                <>
                    <RefreshErrorNotice query={query} />
                    <TeamMap members={visibleMembers} />
                </>
            }
            empty={
                <EmptyState
                    icon={Users}
                    title="Nobody in this group"
                    message="Choose All to see the whole team."
                />
            }
            onRefresh={query.refetch}
        />
    );
};

const Team = ({ navigation }) => {
    const today = useToday();
    const isFocused = useIsFocused();
    const query = useTeam();

    const { refetch } = query;
    useEffect(() => {
        if (isFocused) {
            const timer = setInterval(() => refetch(), REFRESH_INTERVAL_MS);
            return () => clearInterval(timer);
        }
    }, [isFocused, refetch]);

    return (
        <Screen wide title="Team" subtitle={describeDate(today, "EEEE, d MMMM")} scroll={false}>
            <QueryState
                query={query}
                isEmpty={team => team.items.length === 0}
                empty={
                    <EmptyState
                        icon={Users}
                        title="No reps yet"
                        message="Invite your reps, and their day appears here."
                        action={{
                            label: "Invite a rep",
                            icon: UserPlus,
                            onPress: () => navigation.navigate("Invite"),
                        }}
                    />
                }
            >
                {team => <MemberList members={team.items} query={query} />}
            </QueryState>
        </Screen>
    );
};

export default Team;
