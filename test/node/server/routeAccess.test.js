import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { read as readWorkbook } from "@e965/xlsx";
import { assertApiError } from "../../support/httpClient.js";
import { isSupervisorCase, routeCases, sendCaseRequest } from "../../support/routeTable/index.js";
import {
    createSampleRecords,
    listSamplePaths,
    readResponses,
    SAMPLE_NOW,
} from "../../support/sampleRecords.js";
import { startTestServer } from "../../support/testServer.js";

const protectedCases = routeCases.filter(({ statuses }) => statuses !== null);

const listRoutes = router =>
    router.stack.flatMap(({ route, handle }) => {
        if (route) {
            return Object.keys(route.methods).map(
                method => `${method.toUpperCase()} ${route.path}`,
            );
        }
        return handle.stack ? listRoutes(handle) : [];
    });

const getResponseText = ({ headers, body }) => {
    if (headers.get("Content-Type")?.includes("spreadsheetml")) {
        return JSON.stringify(readWorkbook(body).Sheets);
    }
    return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
};

const listRepSecrets = ({ user, items, day, audit, missedVisit }) => [
    user.id,
    user.name,
    user.email,
    items.outlets.id,
    items.outlets.name,
    day.id,
    audit.id,
    missedVisit.id,
];

const listOrganisationSecrets = sample => [
    ...listRepSecrets(sample),
    sample.user.orgId,
    ...Object.values(sample.items).flatMap(({ id, name }) => [id, name]),
];

describe("route access", () => {
    let server, supervisor, disabledSupervisor, target, colleague, outsider, originalResponses;

    before(async () => {
        server = await startTestServer({ onDisk: true, now: SAMPLE_NOW });
        supervisor = await server.createOrganisation();
        const owner = await server.createMember(supervisor, { name: "Tariq Owner" });
        const otherSupervisor = await server.createOrganisation();
        target = await createSampleRecords(supervisor, owner, "Target");
        colleague = await createSampleRecords(
            supervisor,
            await server.createMember(supervisor),
            "Colleague",
        );
        outsider = await createSampleRecords(otherSupervisor, otherSupervisor, "Outsider");
        disabledSupervisor = await server.createMember(supervisor, { role: "supervisor" });
        await supervisor.patch(`/users/${disabledSupervisor.user.id}`, { active: false });
        originalResponses = await readResponses(supervisor, listSamplePaths(target));
    });

    after(() => server.close());

    test("the route table lists exactly the routes of the server", () => {
        assert.deepEqual(
            [...new Set(routeCases.map(({ route }) => route))].sort(),
            listRoutes(server.app.router).sort(),
        );
    });

    test("only /health and /auth/* are public", () => {
        for (const { route } of routeCases.filter(({ statuses }) => statuses === null)) {
            assert.match(route, /^(GET \/health|POST \/auth\/\w+)$/);
        }
    });

    const assertIsolated = async ({ route, build }, own, expectedStatus, secrets) => {
        const response = await sendCaseRequest(own.account, route, build(target, own));
        const responseText = getResponseText(response);

        assert.equal(response.status, expectedStatus, responseText);
        assert.deepEqual(
            secrets.filter(secret => responseText.includes(secret)),
            [],
        );
    };

    for (const routeCase of protectedCases) {
        const { route, variant, statuses, build } = routeCase;
        const sendAs = client => sendCaseRequest(client, route, build(target, target));

        test(`${route} ${variant}`.trim(), async () => {
            assertApiError(await sendAs(server), 401, "unauthenticated");
            assertApiError(await sendAs(disabledSupervisor), 403, "disabled");
            await assertIsolated(
                routeCase,
                outsider,
                statuses.outsider,
                listOrganisationSecrets(target),
            );
            if (statuses.colleague) {
                await assertIsolated(
                    routeCase,
                    colleague,
                    statuses.colleague,
                    listRepSecrets(target),
                );
            }
        });
    }

    test("none of those requests changed the target's organisation", async () => {
        assert.deepEqual(
            await readResponses(supervisor, listSamplePaths(target)),
            originalResponses,
        );
    });

    // Runs last because it modifies the target. It shows that no refusal above is due to a bad request.
    test("every case succeeds for the target's own rep or supervisor", async () => {
        const isDeletion = ({ route }) => route.startsWith("DELETE");
        const orderedCases = [
            ...protectedCases.filter(routeCase => !isDeletion(routeCase)),
            // Reversed, because deleting a distributor also deletes its SRs.
            ...protectedCases.filter(isDeletion).reverse(),
        ];
        for (const routeCase of orderedCases) {
            const { route, variant, build } = routeCase;
            const account = isSupervisorCase(routeCase) ? supervisor : target.account;
            const { status } = await sendCaseRequest(account, route, build(target, target));
            assert.ok(status < 300, `${route} ${variant} responded with ${status}`);
        }
    });
});
