import assert from "node:assert/strict";
import { test } from "node:test";
import { importMutant, MUTANTS } from "../../simulation/mutants.js";
import { runSimulation } from "../../simulation/simulation.js";

const SEED = 20_270_414;
const SCHEDULE_COUNT = 200;

test("no schedule of faults loses, doubles or leaks a capture", async () => {
    const eventCounts = await runSimulation({ seed: SEED, scheduleCount: SCHEDULE_COUNT });

    for (const name of ["capturesDelivered", "capturesFailed", "photosChecked", "responseLost"]) {
        assert.ok(eventCounts[name] > 0, `The schedules never produced ${name}`);
    }
});

for (const mutant of MUTANTS) {
    test(`the simulation catches a queue that ${mutant.name}`, async () => {
        const simulation = runSimulation({
            seed: SEED,
            scheduleCount: 2000,
            createManager: await importMutant(mutant),
            endOnFailure: true,
        });

        await assert.rejects(simulation, error => mutant.expectedFailure.test(error.cause.message));
    });
}
