import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { assertContains } from "../../support/assertContains.js";
import { assertApiError, assertInvalidField } from "../../support/httpClient.js";
import {
    assignOutlet,
    getJson,
    listIds,
    postAudit,
    postDay,
    postJson,
    startWorkingDayFixture,
} from "../../support/recordFixture.js";
import { buildAudit, buildMissedVisit, createPhotoKey } from "../../support/records.js";
import { createItem } from "../../support/territory.js";

const buildFullAudit = ({ rep, day, outlet, products, campaign }) => {
    const id = randomUUID();
    const photoKey = createPhotoKey(rep.user, "audit", id);
    const [juiceId, biscuitsId] = products.map(product => product.id);
    return buildAudit(day, outlet, {
        id,
        placements: [{ productId: juiceId, eyeLevel: true, planogramOk: false, note: "Top row" }],
        competitors: [{ brand: "Rival", product: "Cola", price: 12.505, note: "" }],
        stock: [
            { productId: biscuitsId, shelfQty: 0, storeQty: null },
            { productId: juiceId, shelfQty: null, storeQty: 7 },
        ],
        damages: [
            { productId: juiceId, qty: 2, reason: "expired", expiryDate: "2027-03-01", photoKey },
        ],
        promos: [{ campaignId: campaign.id, visible: true, posm: false, photoKey: null }],
        photos: [{ step: 5, key: photoKey }],
        followUp: { dueDate: "2027-04-02", task: "Bring a shelf strip" },
    });
};

describe("POST /audits", () => {
    test("returns every field and line as sent", async context => {
        const fixture = await startWorkingDayFixture(context);
        const audit = buildFullAudit(fixture);
        await postJson(fixture.rep, "/audits", audit);
        const stored = await getJson(fixture.supervisor, `/audits/${audit.id}`);
        assertContains(stored, audit);
    });

    test("stores one audit and one follow-up for ten simultaneous copies", async context => {
        const fixture = await startWorkingDayFixture(context);
        const { rep } = fixture;
        const audit = buildFullAudit(fixture);
        const responses = await Promise.all(
            Array.from({ length: 10 }, () => rep.post("/audits", audit)),
        );
        assert.deepEqual(responses.map(({ status }) => status).sort(), [
            ...Array(9).fill(200),
            201,
        ]);
        assert.deepEqual(await listIds(rep, "/audits"), [audit.id]);
        assert.deepEqual(await listIds(rep, "/followups"), [audit.id]);
    });

    test("accepts the retry after a lost reply", async context => {
        const { server, rep, day, outlet } = await startWorkingDayFixture(context);
        const audit = buildAudit(day, outlet);
        server.addFault({ type: "dropResponse", path: "/audits", count: 1 });
        await assert.rejects(rep.post("/audits", audit));
        const { status, body } = await rep.post("/audits", audit);
        assert.deepEqual([status, body.id], [200, audit.id]);
    });

    test("accepts the retry of a comment that ends in an unpaired surrogate", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        const audit = buildAudit(day, outlet, { comment: "Good \u0000 shelf \ud83d" });
        await postJson(rep, "/audits", audit);
        assert.equal((await rep.post("/audits", audit)).status, 200);
    });

    test("refuses other counts under a stored id and keeps the stored ones", async context => {
        const { rep, day, outlet, products } = await startWorkingDayFixture(context);
        const buildStock = shelfQty => [{ productId: products[0].id, shelfQty }];
        const audit = buildAudit(day, outlet, { stock: buildStock(3) });
        await postJson(rep, "/audits", audit);
        assertApiError(
            await rep.post("/audits", { ...audit, stock: buildStock(4) }),
            409,
            "conflict",
        );
        assert.equal((await getJson(rep, `/audits/${audit.id}`)).stock[0].shelfQty, 3);
    });

    test("refuses another user's copy of a stored audit", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const audit = buildAudit(day, outlet);
        await postJson(rep, "/audits", audit);
        assertApiError(await supervisor.post("/audits", audit), 409, "conflict");
    });

    test("accepts an outlet that was reassigned since the capture", async context => {
        const { server, rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        await assignOutlet(supervisor, outlet, await server.createMember(supervisor));
        const audit = await postAudit(rep, day, outlet);
        assert.deepEqual(await listIds(rep, "/audits"), [audit.id]);
    });

    test("accepts and names an outlet, product and campaign deleted since", async context => {
        const fixture = await startWorkingDayFixture(context);
        const { rep, supervisor, outlet, products, campaign } = fixture;
        await supervisor.delete(`/outlets/${outlet.id}`);
        await supervisor.delete(`/products/${products[1].id}`);
        await supervisor.delete(`/campaigns/${campaign.id}`);
        const { id } = await postJson(rep, "/audits", buildFullAudit(fixture));
        const { outletName, stock, promos } = await getJson(supervisor, `/audits/${id}`);
        assert.deepEqual(
            [outletName, stock[0].productName, promos[0].campaignName],
            [outlet.name, products[1].name, campaign.name],
        );
    });

    test("refuses an outlet that was never the rep's", async context => {
        const { rep, supervisor, day } = await startWorkingDayFixture(context);
        const outlet = await createItem(supervisor, "outlets");
        assertInvalidField(await rep.post("/audits", buildAudit(day, outlet)), "outletId");
    });

    test("refuses the day of another user", async context => {
        const { supervisor, day, outlet } = await startWorkingDayFixture(context);
        assertInvalidField(
            await supervisor.post("/audits", buildAudit(day, outlet)),
            "attendanceDayId",
        );
    });

    test("refuses another organisation's product, also once it is cached", async context => {
        const { server, rep, day, outlet, products } = await startWorkingDayFixture(context);
        const stock = [{ productId: products[0].id, shelfQty: 1 }];
        await postAudit(rep, day, outlet, { stock });
        const other = await server.createOrganisation();
        const audit = buildAudit(await postDay(other), await createItem(other, "outlets"), {
            stock,
        });
        assertInvalidField(await other.post("/audits", audit), "stock.0.productId");
    });

    test("stores nothing when a photo key names another record", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        const photos = [{ step: 1, key: createPhotoKey(rep.user, "audit", randomUUID()) }];
        assertInvalidField(
            await rep.post("/audits", buildAudit(day, outlet, { photos })),
            "photos.0.key",
        );
        assert.deepEqual(await listIds(rep, "/audits"), []);
    });

    test("judges an audit that arrives three weeks late as of its capture", async context => {
        const { server, rep, day, outlet } = await startWorkingDayFixture(context);
        server.clock.setNow("2027-04-21T09:00:00.000+06:00");
        const audit = await postAudit(rep, day, outlet, {
            startedAt: "2027-03-31T23:50:00.000+06:00",
            submittedAt: "2027-04-01T00:10:00.000+06:00",
            followUp: { dueDate: "2027-04-01", task: "Call the owner" },
        });
        assertContains(audit, {
            date: "2027-03-31",
            status: "submitted",
            shelfShare: 60,
            flags: [],
        });
    });

    const flagCases = [
        [{ lat: 23.79 }, { flags: ["offSite"], offSite: true, distanceM: 1112 }],
        [
            { lat: null, lng: null },
            { flags: ["noFix"], offSite: null, distanceM: null },
        ],
        [
            { lat: 0, lng: 0 },
            { flags: ["noFix"], offSite: null },
        ],
        [{ mocked: true }, { flags: ["mockedLocation"], offSite: false }],
        [{ startedAt: "1970-01-01T06:05:00.000+06:00" }, { flags: ["clockSkew", "dayMismatch"] }],
        [{ submittedAt: "2027-04-05T10:00:00.000+06:00" }, { flags: ["clockSkew"] }],
    ];
    for (const [overrides, expected] of flagCases) {
        test(`flags ${JSON.stringify(overrides)} as ${expected.flags}`, async context => {
            const { rep, day, outlet } = await startWorkingDayFixture(context);
            assertContains(await postAudit(rep, day, outlet, overrides), expected);
        });
    }

    test("keeps the distance when the outlet's pin moves later", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const { id } = await postAudit(rep, day, outlet);
        await supervisor.patch(`/outlets/${outlet.id}`, { lat: 24, lng: 91 });
        assertContains(await getJson(rep, `/audits/${id}`), {
            outletLat: 24,
            distanceM: 0,
            offSite: false,
        });
    });

    test("does not take the outlet's last audit date from a clock set years ahead", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        await postAudit(rep, day, outlet, { startedAt: "2099-01-01T10:00:00.000+06:00" });
        await postAudit(rep, day, outlet);
        assert.equal((await getJson(rep, `/outlets/${outlet.id}`)).lastAuditDate, day.date);
    });
});

describe("POST /missed-visits", () => {
    test("stores a repeated visit once", async context => {
        const { rep, supervisor, day, outlet } = await startWorkingDayFixture(context);
        const visit = buildMissedVisit(rep.user, day, outlet, { note: "Shutters down" });
        assert.equal((await rep.post("/missed-visits", visit)).status, 201);
        assert.equal((await rep.post("/missed-visits", visit)).status, 200);
        assert.deepEqual(await listIds(supervisor, `/missed-visits?outletId=${outlet.id}`), [
            visit.id,
        ]);
    });

    test("refuses another reason under a stored id and keeps the stored visit", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        const visit = buildMissedVisit(rep.user, day, outlet);
        await postJson(rep, "/missed-visits", visit);
        assertApiError(
            await rep.post("/missed-visits", { ...visit, reason: "refused" }),
            409,
            "conflict",
        );
        assertContains(await getJson(rep, `/missed-visits/${visit.id}`), visit);
    });

    test("does not count as an audit of the outlet", async context => {
        const { rep, day, outlet } = await startWorkingDayFixture(context);
        await postJson(rep, "/missed-visits", buildMissedVisit(rep.user, day, outlet));
        assert.equal((await getJson(rep, `/outlets/${outlet.id}`)).lastAuditDate, null);
    });
});
