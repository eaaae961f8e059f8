import { getDistanceMeters } from "../../rules/geo.js";
import { findNearestTown } from "./townIndex.js";

const ON_STREET_METERS = 50;
const NEAR_TOWN_METERS = 5000;
const MAX_TOWN_METERS = 100_000;

const joinNames = names => [...new Set(names.filter(Boolean))].join(", ");

/** Resolves to the street address of `position`, or null when no named street is near it. */
export const findStreetAddress = async (position, streetIndex) => {
    const street = await streetIndex.findStreet(position);
    if (!street) {
        return null;
    }
    const neighbourhood = await streetIndex.findNeighbourhood(position);
    const locality = await streetIndex.findLocality(position);
    const nearbyTown = locality ? null : await findNearestTown(position, 2 * NEAR_TOWN_METERS);
    return joinNames([
        street.distanceMeters <= ON_STREET_METERS ? street.name : `Near ${street.name}`,
        neighbourhood?.name,
        locality?.name,
        nearbyTown && `near ${nearbyTown.name}`,
    ]);
};

/** Resolves to `position` described by its nearest town, or null when no town is in range. */
export const findTownAddress = async position => {
    const town = await findNearestTown(position, MAX_TOWN_METERS);
    if (!town) {
        return null;
    }
    const names = joinNames([town.name, town.region, town.country]);
    const distanceMeters = getDistanceMeters(position, town);
    return distanceMeters <= NEAR_TOWN_METERS
        ? `Near ${names}`
        : `About ${Math.round(distanceMeters / 1000)} km from ${names}`;
};
