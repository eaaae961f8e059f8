import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { isFollowUpDue } from "../../../rules/plan.js";
import { Section } from "../../Components/index.js";
import { useFollowUps } from "../../stores/followUps.js";
import { useToday } from "../../stores/today.js";
import FollowUpCard from "../followups/FollowUpCard.jsx";

const MAX_ROW_COUNT = 3;

const DueFollowUps = () => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const today = useToday();
    const { items, setFollowUpDone } = useFollowUps();
    // A row completed here stays, with its Undo button, until the user leaves the Dashboard.
    const [completedIds, setCompletedIds] = useState([]);

    useEffect(() => {
        if (!isFocused) {
            setCompletedIds(ids => (ids.length > 0 ? [] : ids));
        }
    }, [isFocused]);

    const handleSetDone = (followUp, done) => {
        setCompletedIds(ids => [...ids, followUp.id]);
        return setFollowUpDone(followUp, done);
    };

    const followUps = items
        .filter(followUp => isFollowUpDue(followUp, today) || completedIds.includes(followUp.id))
        .slice(0, MAX_ROW_COUNT);

    if (followUps.length === 0) {
        return null;
    }
    return (
        <Section
            title="Due follow-ups"
            action={{ label: "View all", onPress: () => navigation.navigate("FollowUps") }}
        >
            {followUps.map(followUp => (
                <FollowUpCard key={followUp.id} followUp={followUp} onSetDone={handleSetDone} />
            ))}
        </Section>
    );
};

export default DueFollowUps;
