// Usage: npm run test:simulation -- [--schedules 10000] [--seed N] [--threads 2]
// Batch i runs from seed N + i. To replay a failure, pass the seed that its message names.
import { randomInt } from "node:crypto";
import { parseArgs } from "node:util";
import { Piscina } from "piscina";
// On glibc, sharp has to be loaded by the main thread before a worker loads it.
import "sharp";
import { z } from "zod";

const BATCH_SIZE = 500;

const { values } = parseArgs({
    options: {
        schedules: { type: "string", default: "10000" },
        seed: { type: "string", default: String(randomInt(1, 2 ** 30)) },
        threads: { type: "string", default: "2" },
    },
});
const { schedules, seed, threads } = z
    .record(z.string(), z.coerce.number().int().positive())
    .parse({ ...values });

const pool = new Piscina({
    filename: new URL("simulation.js", import.meta.url).href,
    name: "runSimulation",
    minThreads: 1,
    maxThreads: threads,
});
const totalCounts = {};
let completedCount = 0;

const runBatch = async (_, index) => {
    const scheduleCount = Math.min(BATCH_SIZE, schedules - index * BATCH_SIZE);
    const eventCounts = await pool.run({ seed: seed + index, scheduleCount });
    for (const [name, count] of Object.entries(eventCounts)) {
        totalCounts[name] = (totalCounts[name] ?? 0) + count;
    }
    completedCount += scheduleCount;
    console.log(`${completedCount} of ${schedules} schedules passed`);
};

console.log(`Running ${schedules} schedules from seed ${seed}`);
await Promise.all(Array.from({ length: Math.ceil(schedules / BATCH_SIZE) }, runBatch));
await pool.destroy();
console.table(Object.fromEntries(Object.entries(totalCounts).sort()));
