import { Navigation } from "react-native-feather";
import { hasPosition } from "../../../rules/geo.js";
import { Button, showToast } from "../../Components/index.js";
import { useDevice } from "../../Device/DeviceContext.js";

const DirectionsButton = ({ outlet, style }) => {
    const { links } = useDevice();
    const openDirections = () =>
        links
            .openDirections(outlet)
            .catch(() => showToast("No map app is installed on this device.", { tone: "error" }));

    return (
        <Button
            compact
            variant="secondary"
            icon={Navigation}
            label="Directions"
            disabled={!hasPosition(outlet) && !outlet.address}
            onPress={openDirections}
            style={style}
        />
    );
};

export default DirectionsButton;
