// Usage: npm run test:crash -- [--rounds 100] [--seed 1]
import { parseArgs } from "node:util";
import { runCrashRounds } from "./crashRounds.js";

const { values } = parseArgs({
    options: { rounds: { type: "string", default: "100" }, seed: { type: "string", default: "1" } },
});

const { recordCount, photoCount, interruptedCount } = await runCrashRounds({
    roundCount: Number(values.rounds),
    seed: Number(values.seed),
});

console.log(`${values.rounds} SIGKILL rounds with seed ${values.seed} passed.`);
console.log(`Acknowledged and read back intact: ${recordCount} records, ${photoCount} photos.`);
console.log(`Interrupted, sent again and stored once: ${interruptedCount} uploads.`);
