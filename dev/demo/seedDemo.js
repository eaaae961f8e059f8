import { getIsoWeekday, toLocalDate } from "../../rules/dates.js";
import { getDistanceMeters } from "../../rules/geo.js";
import { orderStops } from "../../rules/routeOrder.js";
import { createPasswordHasher } from "../../server/accounts/passwords.js";
import { listStreetAddresses } from "../maps/streetAddresses.js";
import { DEMO_ACCOUNTS, DEMO_CENTER, DEMO_PASSWORD } from "./demoAccounts.js";
import { DISTRIBUTOR_NAMES, OUR_PRODUCT_NAMES } from "./demoCatalog.js";
import { writeDemoPhotos } from "./demoPhotos.js";
import { createRandom } from "./random.js";
import { seedHistory, selectScheduledOutlets } from "./seedHistory.js";
import { seedOrganisation } from "./seedOrganisation.js";

const OUTLET_COUNT = 300;
const HISTORY_DAY_COUNT = 75;
const PRESET_COUNT = 5;

const getBearing = ({ lat, lng }) => Math.atan2(lng - DEMO_CENTER.lng, lat - DEMO_CENTER.lat);

/** Sorted by bearing, so that each rep gets one sector of the town. */
const listOutletLocations = () =>
    listStreetAddresses()
        .sort((a, b) => getDistanceMeters(DEMO_CENTER, a) - getDistanceMeters(DEMO_CENTER, b))
        .slice(0, OUTLET_COUNT)
        .sort((a, b) => getBearing(a) - getBearing(b))
        .map(({ lat, lng, street, neighbourhood }) => ({
            lat,
            lng,
            address: `${street}, ${neighbourhood}, Nakuru`,
        }));

/** Fills an empty database; returns `positions` of outlets on the first rep's plan for today. */
export const seedDemo = async ({ database, mediaStore, now }) => {
    const today = toLocalDate(now);
    const options = { random: createRandom(1), today, now, dayCount: HISTORY_DAY_COUNT };
    const { supervisor, reps, territory } = database.transaction(seedOrganisation)(database, {
        ...options,
        name: "Riftfresh Foods",
        accounts: DEMO_ACCOUNTS,
        passwordHash: await createPasswordHasher().hash(DEMO_PASSWORD),
        locations: listOutletLocations(),
        productCount: OUR_PRODUCT_NAMES.length,
        distributorCount: DISTRIBUTOR_NAMES.length,
    });
    const getRoute = (rep, weekday) =>
        orderStops(selectScheduledOutlets(territory.outlets, rep, weekday), DEMO_CENTER);

    database.transaction(seedHistory)(database, {
        ...options,
        reps,
        absentReps: [reps[0], reps.at(-1)],
        territory,
        getRoute,
        photoHashes: await writeDemoPhotos(mediaStore, supervisor.orgId),
    });

    const firstStops = getRoute(reps[0], getIsoWeekday(today)).slice(0, PRESET_COUNT);
    return {
        positions: firstStops.map(({ name, lat, lng }) => ({ label: `At ${name}`, lat, lng })),
    };
};
