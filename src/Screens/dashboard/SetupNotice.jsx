import { Notice } from "../../Components/index.js";
import { useList } from "../../stores/lists.js";

/** Shown to a supervisor who is still the organisation's only user. */
const SetupNotice = () => {
    const userCount = useList("users").items.length;
    if (userCount !== 1) {
        return null;
    }
    return (
        <Notice
            title="Begin in Setup"
            message="Add your outlets and products, invite your reps, then assign the outlets to them."
        />
    );
};

export default SetupNotice;
