import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, describe, test } from "node:test";
import { TileType } from "pmtiles";
import vectorTileEncoder from "vt-pbf";
import { createDemoMaps, demoStreetSource } from "../../../dev/maps/demoMaps.js";
import { listStreetAddresses } from "../../../dev/maps/streetAddresses.js";
import { getTileKey, listTilesAround, unprojectPoint } from "../../../rules/mapTiles.js";
import { createMaps, openMaps } from "../../../server/maps/maps.js";
import { openStreetFile } from "../../../server/maps/streetFile.js";
import { buildPmtilesFile } from "../../support/pmtilesFile.js";
import { buildAttendanceDay } from "../../support/records.js";
import { startTestServer } from "../../support/testServer.js";

const [address] = listStreetAddresses();
const [tile] = listTilesAround(address, 0, 15);
const { coverage } = demoStreetSource;

const server = await startTestServer({ maps: createDemoMaps() });
const account = await server.createOrganisation();
const directory = await mkdtemp(path.join(tmpdir(), "shelftrail-maps-"));
after(() => Promise.all([server.close(), rm(directory, { recursive: true })]));

const requestAddress = async (lat, lng) =>
    (await account.get(`/geocode?lat=${lat}&lng=${lng}`)).body.address;

describe("GET /geocode", () => {
    for (const [lat, lng, expectedAddress] of [
        [23.78, 90.41, "Near Kafrul, Dhaka Division, Bangladesh"],
        [6.52, 3.38, "Near Shomolu, Lagos, Nigeria"],
        [-12.05, -77.04, "Near Lima, Lima Province, Peru"],
        [51.9654, 5.663, "Near Wageningen, Gelderland, Netherlands"],
        [-0.5, 36.2, "About 13 km from Gilgil, Nakuru County, Kenya"],
        [0, -30, null],
    ]) {
        test(`without streets, ${lat}, ${lng} is ${expectedAddress}`, async () => {
            assert.equal(await requestAddress(lat, lng), expectedAddress);
        });
    }

    test("finds a town across the antimeridian", async () => {
        assert.match(await requestAddress(-16.8, -179.99), /Fiji$/);
    });

    test("names the street, neighbourhood and town where there are streets", async () => {
        assert.equal(
            await requestAddress(address.lat, address.lng),
            `${address.street}, ${address.neighbourhood}, Nakuru`,
        );
    });

    for (const query of [
        "lat=91&lng=0",
        "lat=&lng=5",
        "lat=abc&lng=5",
        "lat=1&lat=2&lng=5",
        "lng=5",
    ]) {
        test(`refuses ${query}`, async () => {
            const { status, body } = await account.get(`/geocode?${query}`);
            assert.deepEqual([status, Object.keys(body.fields)], [422, ["lat"]]);
        });
    }
});

describe("GET /map/tiles", () => {
    test("gives path data and street names", async () => {
        const { body } = await account.get(`/map/tiles/${getTileKey(tile)}`);
        assert.match(body.paths.minorRoad, /^M[-\d Ml]+$/);
        assert.ok(body.streets.some(([name]) => name === address.street));
    });

    test("gives an empty drawing outside the extract", async () => {
        const { body } = await account.get("/map/tiles/15/99999999/1");
        assert.deepEqual(body, { paths: {}, streets: [], places: [] });
    });

    test("refuses a tile address that is not a whole number", async () => {
        assert.equal((await account.get("/map/tiles/15/1.5/x")).status, 422);
    });
});

describe("street addresses", () => {
    // One road in the version 3 schema, running west to east through the middle of the tile.
    const road = {
        type: 2,
        tags: { "pmap:kind": "medium_road", name: "Mill Road" },
        geometry: [
            [
                [0, 2048],
                [4096, 2048],
            ],
        ],
    };
    const readTile = async () => vectorTileEncoder.fromGeojsonVt({ roads: { features: [road] } });
    const findAddressAt = rowFraction =>
        createMaps({ streetSource: { coverage, readTile } }).findAddress(
            unprojectPoint({ x: (tile.x + 0.5) / 2 ** 15, y: (tile.y + rowFraction) / 2 ** 15 }),
        );

    test("a point 120 m from a street is near it, not on it", async () => {
        assert.equal(await findAddressAt(0.6), "Near Mill Road, near Nakuru");
    });

    test("a point 350 m from any street is described by its town", async () => {
        assert.equal(await findAddressAt(0.79), "Near Nakuru, Nakuru County, Kenya");
    });

    test("a check-in gets the town when the street file cannot be read", async t => {
        const streetSource = { coverage, readTile: () => Promise.reject(new Error("EIO")) };
        const brokenServer = await startTestServer({ maps: createMaps({ streetSource }) });
        t.after(() => brokenServer.close());
        const { user, post } = await brokenServer.createOrganisation();
        const day = buildAttendanceDay(user, { checkInLat: address.lat, checkInLng: address.lng });

        const { body } = await post("/attendance", day);

        assert.equal(body.checkInAddress, "Near Nakuru, Nakuru County, Kenya");
    });
});

describe("MAP_FILE", () => {
    const buildFile = async overrides =>
        buildPmtilesFile({
            tile,
            bytes: await demoStreetSource.readTile(tile),
            bounds: coverage.bounds,
            ...overrides,
        });
    const saveFile = async content => {
        const filePath = path.join(directory, "area.pmtiles");
        await writeFile(filePath, content);
        return filePath;
    };

    test("a PMTiles extract supplies street addresses", async t => {
        const streetSource = await openStreetFile(await saveFile(await buildFile()));
        t.after(streetSource.close);

        assert.equal(
            await createMaps({ streetSource }).findAddress(address),
            `${address.street}, near Nakuru`,
        );
    });

    test("a missing file is named", async () => {
        const mapFile = path.join(directory, "absent.pmtiles");
        await assert.rejects(openMaps({ mapFile }), /MAP_FILE .*absent\.pmtiles .*does not exist/);
    });

    for (const [description, createContent, expectedMessage] of [
        ["an empty file", () => "", /not a PMTiles file/],
        ["an error page", () => "<html>Not found</html>", /not a PMTiles file/],
        ["a partial download", async () => (await buildFile()).subarray(0, 500), /truncated/],
        ["raster tiles", () => buildFile({ tileType: TileType.Png }), /vector tiles/],
        ["another schema", () => buildFile({ layerNames: ["transportation"] }), /"roads" layer/],
    ]) {
        test(`refuses ${description}`, async () => {
            const mapFile = await saveFile(await createContent());
            await assert.rejects(openMaps({ mapFile }), expectedMessage);
        });
    }
});
