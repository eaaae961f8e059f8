import MapView from "../../src/Components/map/MapView.jsx";
import { unmountRenderer } from "./render.jsx";
import { renderSignedIn } from "./renderSignedIn.jsx";
import { pressButton, reportLayout, waitForText } from "./screen.js";

// Jest's CommonJS runtime cannot execute the loader's dynamic import.
jest.mock("../../src/Components/map/tiles/bundledTiles.js", () => ({
    loadBundledDrawing: async ({ zoom, x, y }) =>
        JSON.parse(jest.requireActual("../../assets/tiles/zoom6.json")[`${zoom}/${x}/${y}`]),
}));

const DHAKA = { lat: 23.78, lng: 90.41 };

const consoleSpies = ["warn", "error"].map(method => jest.spyOn(console, method));
let renderer;

const listMapLabels = () =>
    renderer.root.findAllByType("RNSVGTSpan").map(span => span.props.content);

beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true });
    renderer = await renderSignedIn(
        <MapView accessibilityLabel="Map" pin={DHAKA} onPinMove={jest.fn()} />,
    );
    await reportLayout(renderer);
    await waitForText(renderer, "Natural Earth · GeoNames");
});

afterEach(async () => {
    await unmountRenderer(renderer);
    consoleSpies.forEach(spy => expect(spy).not.toHaveBeenCalled());
});

test("bundled tiles are drawn with native SVG views and no server", () => {
    expect(listMapLabels()).toContain("Dhaka");
});

test("the full-screen map draws in its own window", async () => {
    await pressButton(renderer, "Open full-screen map");
    await reportLayout(renderer);

    expect(renderer.root.findByType("Modal").findAllByType("RNSVGTSpan")).not.toHaveLength(0);
});
