import { Section } from "../../Components/index.js";
import { useFollowUps } from "../../stores/followUps.js";
import FollowUpCard from "./FollowUpCard.jsx";

const OutletFollowUps = ({ outletId, title = "Follow-ups" }) => {
    const { items, setFollowUpDone } = useFollowUps();
    const followUps = items.filter(followUp => followUp.outletId === outletId);

    if (followUps.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            {followUps.map(followUp => (
                <FollowUpCard
                    key={followUp.id}
                    followUp={followUp}
                    showOutlet={false}
                    onSetDone={setFollowUpDone}
                />
            ))}
        </Section>
    );
};

export default OutletFollowUps;
