// FUZZ_RUNS and FUZZ_SEED set the number of requests per route and the seed.
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import fc from "fast-check";
import { createMalformedRequestArbitrary } from "../../support/malformedRequests.js";
import { isSupervisorCase, routeCases, sendCaseRequest } from "../../support/routeTable/index.js";
import { createSampleRecords, SAMPLE_NOW } from "../../support/sampleRecords.js";
import { startTestServer } from "../../support/testServer.js";

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 10);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

// Writes come first, so the reads also meet whatever unusual values were accepted.
const METHOD_ORDER = ["POST", "PATCH", "GET", "DELETE"];

const routes = METHOD_ORDER.flatMap(method => [
    ...new Set(routeCases.map(({ route }) => route).filter(route => route.startsWith(method))),
]);

describe("malformed input never causes a 5xx", () => {
    let server, supervisor, sample;

    before(async () => {
        server = await startTestServer({ onDisk: true, now: SAMPLE_NOW });
        supervisor = await server.createOrganisation();
        sample = await createSampleRecords(supervisor, await server.createMember(supervisor));
    });

    after(() => server.close());

    const createCallArbitrary = route =>
        fc
            .constantFrom(...routeCases.filter(routeCase => routeCase.route === route))
            .chain(routeCase =>
                fc.record({
                    request: createMalformedRequestArbitrary(routeCase.build(sample, sample)),
                    isSupervisor: isSupervisorCase(routeCase) ? fc.constant(true) : fc.boolean(),
                }),
            );

    routes.forEach((route, index) => {
        test(route, async () => {
            const property = fc.asyncProperty(
                createCallArbitrary(route),
                async ({ request, isSupervisor }) => {
                    const { status, body } = await sendCaseRequest(
                        isSupervisor ? supervisor : sample.account,
                        route,
                        request,
                    );

                    assert.ok(status < 500, server.logLines.at(-1).err?.stack);
                    if (status >= 400) {
                        assert.match(body.code, /^[a-z]+$/);
                        assert.match(body.message, /\.$/);
                    }
                },
            );
            await fc.assert(property, {
                numRuns: RUN_COUNT,
                seed: SEED + index,
                unbiased: true,
                endOnFailure: true,
            });
        });
    });
});
