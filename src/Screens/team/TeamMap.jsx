import { memo } from "react";
import { hasPosition } from "../../../rules/geo.js";
import { describeCount } from "../../../rules/numbers.js";
import { getInitials } from "../../Components/content/getInitials.js";
import MapView from "../../Components/map/MapView.jsx";
import { describeLastSeen, MEMBER_STATUSES } from "./memberText.js";

const toMarker = ({ userId, name, status, lastSeen }) => ({
    id: userId,
    kind: "person",
    lat: lastSeen.lat,
    lng: lastSeen.lng,
    text: getInitials(name),
    tone: MEMBER_STATUSES[status].tone,
    label: `${name}. ${describeLastSeen(lastSeen)}`,
});

const TeamMap = ({ members }) => {
    const markers = members.filter(member => hasPosition(member.lastSeen)).map(toMarker);
    if (markers.length === 0) {
        return null;
    }
    return (
        <MapView
            accessibilityLabel={`Map of the last position of ${describeCount(markers.length, "person", "people")}`}
            markers={markers}
        />
    );
};

export default memo(TeamMap);
