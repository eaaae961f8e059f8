import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { describe, test } from "node:test";
import { getDistanceMeters } from "../../../rules/geo.js";
import { BUNDLED_TILE_ZOOMS, getTileKey, listTilesAround } from "../../../rules/mapTiles.js";
import {
    fitCamera,
    getScaleBar,
    isInViewport,
    STREET_ZOOM,
    toPosition,
    toScreenPoint,
    zoomCamera,
} from "../../../src/Components/map/layout/camera.js";
import { layOutLabels } from "../../../src/Components/map/layout/labelLayout.js";
import {
    getScreenDistance,
    layOutMarkers,
} from "../../../src/Components/map/layout/markerLayout.js";
import { getRoutePoints } from "../../../src/Components/map/layout/routeLayout.js";

const size = { width: 360, height: 300 };
const DHAKA = { lat: 23.78, lng: 90.41 };

const fitView = positions => ({ camera: fitCamera(positions, size, STREET_ZOOM), size });

describe("camera", () => {
    test("identical points are centred at street zoom", () => {
        const view = fitView([DHAKA, DHAKA]);
        assert.equal(view.camera.zoom, STREET_ZOOM);
        assert.deepEqual(toScreenPoint(DHAKA, view), { x: 180, y: 150 });
    });

    test("points on different continents all fit", () => {
        const positions = [DHAKA, { lat: 6.52, lng: 3.38 }, { lat: -12.05, lng: -77.04 }];
        const view = fitView(positions);
        assert.ok(
            positions.every(position => isInViewport(toScreenPoint(position, view), size, -20)),
        );
    });

    test("a route across 180° runs the short way, eastwards", () => {
        const positions = [179.99, -179.99].map(lng => ({ lat: -16.8, lng }));
        const view = fitView(positions);
        const [start, end] = getRoutePoints(positions, view);
        assert.ok(view.camera.zoom > 12);
        assert.ok(start.x > 0 && start.x < end.x && end.x < size.width);
    });

    test("a tap east of 180° gives a western longitude", () => {
        const { lng } = toPosition({ x: 300, y: 150 }, fitView([{ lat: -16.8, lng: 179.9999 }]));
        assert.ok(lng > -180 && lng < -179.99);
    });

    test("zooming keeps the focused position in place", () => {
        const view = fitView([DHAKA]);
        const focus = { x: 250, y: 100 };
        const zoomedView = { camera: zoomCamera(view.camera, 1, 70, -50), size };
        const point = toScreenPoint(toPosition(focus, view), zoomedView);
        assert.ok(getScreenDistance(point, focus) < 0.01);
    });

    test("the scale bar is true at a high latitude", () => {
        const view = fitView([{ lat: 64, lng: -21 }]);
        const { text, width } = getScaleBar(view.camera);
        const ends = [0, width].map(x => toPosition({ x, y: 150 }, view));
        assert.equal(`${Math.round(getDistanceMeters(...ends))} m`, text);
    });
});

describe("markers", () => {
    const people = Array.from({ length: 200 }, (_, id) => ({
        id,
        kind: "person",
        lat: DHAKA.lat + (id % 14) * 0.004,
        lng: DHAKA.lng + Math.floor(id / 14) * 0.004,
    }));

    test("a start and an end at one position are both visible", () => {
        const markers = ["start", "end"].map(kind => ({ id: kind, kind, ...DHAKA }));
        const [start, end] = layOutMarkers(markers, fitView(markers));
        assert.ok(getScreenDistance(start.point, end.point) >= start.diameter);
    });

    test("200 people form a few clusters that count everyone", () => {
        const placements = layOutMarkers(people, fitView(people));
        assert.ok(placements.length < 40);
        assert.equal(placements.flatMap(placement => placement.markers).length, 200);
    });

    test("people at one depot separate at street zoom", () => {
        const markers = people.slice(0, 5).map(person => ({ ...person, ...DHAKA }));
        assert.equal(layOutMarkers(markers, fitView(markers)).length, 5);
    });
});

describe("street labels", () => {
    const layOutStreets = (streets, obstacles = []) =>
        layOutLabels(
            [{ drawing: { streets, places: [] }, left: 0, top: 0, scale: 1 }],
            fitView([DHAKA]),
            obstacles,
        );

    test("a street drawn from east to west is labelled upright in its visible part", () => {
        const [label] = layOutStreets([["Mill Road", "minorRoad", 4000, 100, -50, 100]]);
        assert.deepEqual([Math.round(label.x), Math.abs(label.angle)], [180, 0]);
    });

    test("a main road's name wins over a side street's in the same place", () => {
        const labels = layOutStreets([
            ["Back Lane", "minorRoad", 100, 100, 170, 100],
            ["Mill Road", "majorRoad", 100, 104, 170, 104],
        ]);
        assert.deepEqual(
            labels.map(label => label.name),
            ["Mill Road"],
        );
    });

    test("a name moves along its street to avoid a marker", () => {
        const marker = { x: 180, y: 100, diameter: 26 };
        const [label] = layOutStreets([["Mill Road", "minorRoad", 0, 100, 360, 100]], [marker]);
        assert.ok(getScreenDistance(label, marker) > label.width / 2);
    });
});

describe("bundled tiles", () => {
    const getFileUrl = zoom => new URL(`../../../assets/tiles/zoom${zoom}.json`, import.meta.url);

    test("add at most 5 MB to the app", () => {
        const byteCounts = BUNDLED_TILE_ZOOMS.map(zoom => statSync(getFileUrl(zoom)).size);
        assert.ok(byteCounts.reduce((total, byteCount) => total + byteCount) <= 5_000_000);
    });

    test("have land under every city", () => {
        const citiesAtSea = Object.values(JSON.parse(readFileSync(getFileUrl(6))))
            .map(json => JSON.parse(json))
            .flatMap(({ paths, places }) => (paths.land ? [] : places))
            .filter(([, style]) => style === "city");
        assert.deepEqual(citiesAtSea, []);
    });

    test("hold land, a border and the name of a small town", () => {
        const [tile] = listTilesAround({ lat: 51.97, lng: 5.67 }, 0, 6);
        const { paths, places } = JSON.parse(
            JSON.parse(readFileSync(getFileUrl(6)))[getTileKey(tile)],
        );
        assert.ok(paths.land && paths.border && places.some(([name]) => name === "Wageningen"));
    });
});
