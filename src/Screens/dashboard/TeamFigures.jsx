import { useNavigation } from "@react-navigation/native";
import { MapPin, UserCheck } from "react-native-feather";
import { describeCount, describeInteger } from "../../../rules/numbers.js";
import { FigureCard, Grid } from "../../Components/index.js";
import { useTeam } from "../../stores/team.js";

const describeTeam = members => {
    const describeTotal = field =>
        describeInteger(members.reduce((total, member) => total + member[field], 0));
    const startedCount = members.filter(member => member.status !== "notStarted").length;
    return {
        started: {
            value: describeInteger(startedCount),
            caption: `of ${describeCount(members.length, "person", "people")}`,
        },
        visited: {
            value: describeTotal("visitedCount"),
            caption: `${describeTotal("plannedCount")} planned`,
        },
    };
};

const TeamFigures = () => {
    const navigation = useNavigation();
    const { data: team, error } = useTeam();
    const unknownFigure = { value: "—", caption: error ? "Not available" : "Loading…" };
    const { started = unknownFigure, visited = unknownFigure } = team
        ? describeTeam(team.items)
        : {};
    const openTeam = () => navigation.navigate("Team");

    return (
        <Grid minItemWidth={136} maxColumnCount={2}>
            <FigureCard icon={UserCheck} label="Started" onPress={openTeam} {...started} />
            <FigureCard
                icon={MapPin}
                tone="teal"
                label="Team visits"
                onPress={openTeam}
                {...visited}
            />
        </Grid>
    );
};

export default TeamFigures;
