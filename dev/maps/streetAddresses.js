import { getDistanceMeters } from "../../rules/geo.js";
import { DEMO_CENTER } from "../demo/demoAccounts.js";
import {
    getLength,
    getNoise,
    getNormal,
    movePoint,
    subtractPoints,
    toPosition,
} from "./planGeometry.js";
import { createStreetPlan } from "./streetPlan.js";

const MAX_ADDRESS_RADIUS_METERS = 3500;
const SETBACK_METERS = 12;

const roundCoordinate = degrees => Number(degrees.toFixed(6));

const createAddress = ({ name, neighbourhood, segment: [start, end] }, index) => {
    const vector = subtractPoints(end, start);
    const roadPoint = movePoint(start, vector, 0.2 + 0.12 * getNoise(index));
    const shopPoint = movePoint(roadPoint, getNormal(vector), SETBACK_METERS / getLength(vector));
    const { lat, lng } = toPosition(shopPoint);
    return { lat: roundCoordinate(lat), lng: roundCoordinate(lng), street: name, neighbourhood };
};

/** Returns one `{lat, lng, street, neighbourhood}` beside each named street of the inner town. */
export const listStreetAddresses = () =>
    createStreetPlan()
        .streets.filter(street => street.name)
        .map(createAddress)
        .filter(address => getDistanceMeters(DEMO_CENTER, address) <= MAX_ADDRESS_RADIUS_METERS);
