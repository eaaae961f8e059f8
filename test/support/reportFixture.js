// A seeded history for the report tests. It keeps the request bodies, so that a test can compute
// each figure from them without any of the server's code.
import { createRandom } from "../../dev/demo/random.js";
import {
    FIXTURE_NOW,
    postDay,
    postJson,
    startTerritoryFixture,
    SIGN_UP_TIME,
} from "./recordFixture.js";
import { buildAudit, buildDayTimestamp, buildMissedVisit } from "./records.js";
import { createItem } from "./territory.js";

const DATES = ["2027-02-10", "2027-02-28", "2027-03-01", "2027-03-15", "2027-03-30", "2027-03-31"];
const START_TIMES = ["00:30", "10:00", "11:00", "19:00"];

const generateLines = (random, { products, campaign }, day) => {
    const pickProducts = probability => products.filter(() => random.nextBoolean(probability));
    return {
        placements: pickProducts(0.5).map(({ id }) => ({
            productId: id,
            eyeLevel: true,
            planogramOk: random.nextBoolean(0.7),
        })),
        stock: pickProducts(0.7).map(({ id }) => ({
            productId: id,
            shelfQty: random.pickItem([null, 0, 0, 5]),
            storeQty: random.pickItem([null, 0, 12]),
        })),
        damages: pickProducts(0.2).map(({ id }) => ({
            productId: id,
            qty: random.nextInteger(1, 9),
            reason: random.pickItem(["damaged", "expired"]),
            expiryDate: "2027-01-31",
        })),
        promos: [
            {
                campaignId: campaign.id,
                visible: random.nextBoolean(0.6),
                posm: random.nextBoolean(0.4),
            },
        ].filter(() => random.nextBoolean(0.7)),
        competitors: ["Cola", "Crisps"].map(product => ({
            brand: random.pickItem(["Rival", "RIVAL", "Other"]),
            product,
            price: random.pickItem([null, 0.1, 0.2, 12.505]),
        })),
        followUp: random.nextBoolean(0.4) ? { dueDate: day.date, task: "Call back" } : null,
    };
};

const createOutlets = async ({ supervisor, outlet, distributor }, reps) => {
    const otherDistributor = await createItem(supervisor, "distributors", { name: "Delta Supply" });
    const distributorIds = [distributor.id, otherDistributor.id, null];
    const outlets = [outlet];
    for (let index = 0; index < 11; index += 1) {
        outlets.push(
            await createItem(supervisor, "outlets", {
                name: `Outlet ${String(index).padStart(2, "0")}`,
                assignedUserId: reps[index % reps.length].user.id,
                distributorId: distributorIds[index % distributorIds.length],
            }),
        );
    }
    return outlets;
};

const generateVisit = (random, catalogue, { rep, day, outlet, time }) => {
    const startedAt = buildDayTimestamp(day, time);
    const source = {
        rep,
        userId: rep.user.id,
        distributorId: outlet.distributorId,
        date: day.date,
    };
    if (random.nextBoolean(0.15)) {
        const visit = buildMissedVisit(rep.user, day, outlet, { visitedAt: startedAt });
        return { ...source, ...visit, path: "/missed-visits" };
    }
    const audit = buildAudit(day, outlet, {
        startedAt,
        mocked: random.nextBoolean(0.2),
        shelfOurFacings: random.nextInteger(0, 10),
        shelfTotalFacings: random.nextInteger(10, 40),
        ...generateLines(random, catalogue, day),
    });
    return { ...source, ...audit, path: "/audits" };
};

/** Uploads in random order and reads a report halfway, so that roll-ups meet late audits. */
const uploadVisits = async (random, supervisor, visits) => {
    const remainingVisits = [...visits];
    while (remainingVisits.length > 0) {
        const index = random.nextInteger(0, remainingVisits.length - 1);
        const [{ rep, path, ...body }] = remainingVisits.splice(index, 1);
        await postJson(rep, path, body);
        if (remainingVisits.length === visits.length / 2) {
            await supervisor.get(`/reports/overview?from=${DATES[0]}&to=${DATES[0]}`);
        }
    }
};

export const startReportFixture = async (testContext, { seed, ...serverOptions }) => {
    const random = createRandom(seed);
    const fixture = await startTerritoryFixture(testContext, serverOptions);
    const { server, supervisor, campaign } = fixture;
    server.clock.setNow(SIGN_UP_TIME);
    const reps = [fixture.rep, await server.createMember(supervisor)];
    const outlets = await createOutlets(fixture, reps);
    const products = [
        ...fixture.products,
        await createItem(supervisor, "products", { ours: false }),
    ];
    server.clock.setNow(FIXTURE_NOW);

    // The last outlet is never visited.
    const visitableOutlets = outlets.slice(0, -1);
    const visits = [];
    for (const rep of reps) {
        const ownOutlets = visitableOutlets.filter(outlet => outlet.assignedUserId === rep.user.id);
        for (const date of DATES) {
            const day = await postDay(rep, { date });
            for (const time of START_TIMES) {
                const outlet = random.pickItem(ownOutlets);
                visits.push(
                    generateVisit(random, { products, campaign }, { rep, day, outlet, time }),
                );
            }
        }
    }
    await uploadVisits(random, supervisor, visits);
    const audits = visits.filter(visit => visit.path === "/audits");
    return { ...fixture, reps, outlets, products, visits, audits };
};
