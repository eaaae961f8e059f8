import { Search } from "react-native-feather";
import EmptyState from "../feedback/EmptyState.jsx";

const NoMatchesState = () => (
    <EmptyState
        icon={Search}
        tone="neutral"
        title="No matches"
        message="Check the spelling, or try fewer letters."
    />
);

export default NoMatchesState;
