import { Router } from "express";
import { z } from "zod";
import { latitudeField, longitudeField } from "../../rules/fields.js";
import { parseInput } from "../validation.js";

const MAX_TILE_ZOOM = 22;

/** `z.coerce.number()` would read a blank parameter as 0. */
const createNumericTextField = numberField =>
    z.preprocess(
        text => (typeof text === "string" && text.trim() ? Number(text) : NaN),
        numberField,
    );

const positionSchema = z.object({
    lat: createNumericTextField(latitudeField),
    lng: createNumericTextField(longitudeField),
});

const tileIndexField = z.int("Give a whole number within the map.").min(0);
const tileSchema = z.object({
    zoom: createNumericTextField(tileIndexField.max(MAX_TILE_ZOOM)),
    x: createNumericTextField(tileIndexField),
    y: createNumericTextField(tileIndexField),
});

export const createMapsRouter = ({ maps }) => {
    const router = Router();

    router.get("/geocode", async (request, response) => {
        const position = parseInput(positionSchema, request.query);
        response.json({ address: await maps.findAddress(position) });
    });

    router.get("/map/streets", (_request, response) => {
        response.json({ streets: maps.coverage });
    });

    router.get("/map/tiles/:zoom/:x/:y", async (request, response) => {
        const tile = parseInput(tileSchema, request.params);
        response.type("json").send(await maps.getDrawingJson(tile));
    });

    return router;
};
