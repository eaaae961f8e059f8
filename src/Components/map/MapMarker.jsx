import { StyleSheet } from "react-native";
import { mapSizes } from "../../Config/mapTheme.js";
import { sizes } from "../../Config/theme.js";
import Touchable from "../controls/Touchable.jsx";
import MarkerSymbol from "./MarkerSymbol.jsx";

const CLUSTER_NOUNS = { person: "people", outlet: "outlets" };

const describeCluster = markers => ({
    kind: "cluster",
    text: String(markers.length),
    label: `${markers.length} ${CLUSTER_NOUNS[markers[0].kind] ?? "stops"} here, zoom in`,
});

/** Returns the centre of the symbol: a pin stands on its point, and other symbols cover it. */
export const getSymbolCenter = ({ markers, point }) =>
    markers.length === 1 && markers[0].kind === "outlet"
        ? { x: point.x, y: point.y - mapSizes.pinHeight / 2 }
        : point;

const MapMarker = ({ placement, onPress }) => {
    const { markers } = placement;
    const { kind, text, label, tone, selected } =
        markers.length > 1 ? describeCluster(markers) : markers[0];
    const center = getSymbolCenter(placement);
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress(markers)}
            style={[styles.marker, { left: center.x, top: center.y }]}
        >
            <MarkerSymbol kind={kind} text={text} tone={tone} selected={selected} />
        </Touchable>
    );
};

export default MapMarker;

const styles = StyleSheet.create({
    marker: {
        position: "absolute",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        margin: -sizes.touchTarget / 2,
        alignItems: "center",
        justifyContent: "center",
    },
});
