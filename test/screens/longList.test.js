import { test } from "node:test";
import { createRepScenario } from "../support/repScenario.js";
import { createItem } from "../support/territory.js";
import { waitUntil } from "../support/waitUntil.js";

// One more than the batch size of useIncrementalData.
const ROW_COUNT = 501;

test("a list longer than one batch scrolls to its last row", async t => {
    const { supervisor, openRepPhone } = await createRepScenario(t);
    const names = Array.from({ length: ROW_COUNT }, (_, index) => `Depot ${1000 + index}`);
    await Promise.all(names.map(name => createItem(supervisor, "distributors", { name })));
    const phone = await openRepPhone();
    await phone.tap("Distributors");
    await phone.getByText(names[0]).hover();

    await waitUntil(async () => {
        await phone.page.mouse.wheel(0, 100_000);
        return phone.getByText(names.at(-1)).isVisible();
    });
});
