import { MapPin } from "react-native-feather";
import { describeCoordinates, describeDistance, getDistanceMeters } from "../../../rules/geo.js";
import { updateTerritoryItem } from "../../Api/territory.js";
import { Button, confirmAction, showToast } from "../../Components/index.js";
import { useList, useRefreshLists } from "../../stores/lists.js";
import { useApi } from "../../stores/session.js";

const describePositionChange = (audit, distanceMeters) =>
    [
        distanceMeters === null
            ? `${audit.outletName} gets its pin at ${describeCoordinates(audit)}.`
            : `The pin of ${audit.outletName} moves ${describeDistance(distanceMeters)}, to ${describeCoordinates(audit)}.`,
        audit.mocked && "This position came from an app on the phone, not from GPS.",
        "Past audits keep their flags.",
    ]
        .filter(Boolean)
        .join(" ");

/** Lets a supervisor set the outlet's position to the fix of `audit`. */
const SetOutletPositionButton = ({ audit }) => {
    const api = useApi();
    const refreshLists = useRefreshLists();
    const outlet = useList("outlets").byId.get(audit.outletId);
    const distanceMeters = getDistanceMeters(audit, outlet);
    if (!outlet || distanceMeters === 0) {
        return null;
    }

    const setOutletPosition = async () => {
        const isConfirmed = await confirmAction({
            title: "Use this position as the outlet's pin?",
            message: describePositionChange(audit, distanceMeters),
            confirmLabel: "Set pin",
        });
        if (isConfirmed) {
            await updateTerritoryItem(api, "outlets", outlet.id, {
                lat: audit.lat,
                lng: audit.lng,
            });
            await refreshLists();
            showToast("Outlet pin updated");
        }
    };

    return (
        <Button
            compact
            variant="secondary"
            icon={MapPin}
            label="Use as outlet's pin"
            onPress={setOutletPosition}
        />
    );
};

export default SetOutletPositionButton;
