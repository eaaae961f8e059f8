import { test } from "node:test";
import { openPhone } from "../support/browser.js";
import { createRepScenario } from "../support/repScenario.js";
import { waitForTextOrder } from "../support/waitForTextOrder.js";
import { startDay } from "../support/workingDay.js";

test("a supervisor's Dashboard leads first to the team", async t => {
    const { server, supervisor } = await createRepScenario(t);
    const phone = await openPhone(t, { server, account: supervisor });

    await waitForTextOrder(phone, ["Your team", "Overview", "Attendance"]);
    await phone.assertAccessible();
});

test("a supervisor's Dashboard counts the team's check-ins and visits", async t => {
    const scenario = await createRepScenario(t, { outlets: [{}, {}], hasOpenDay: true });
    await scenario.storeAudit(scenario.outlets[0]);
    const phone = await openPhone(t, { server: scenario.server, account: scenario.supervisor });

    await phone.getByRole("button", "1 Started of 1 person").waitFor();
    await phone.getByRole("button", "1 Team visits 2 planned").waitFor();
});

test("the Dashboard reports an upload that the server rejected", async t => {
    const { server, openRepPhone } = await createRepScenario(t);
    server.addFault({ type: "reject", method: "POST", path: "/attendance" });
    const phone = await openRepPhone();
    await startDay(phone);

    await phone.waitForText("1 upload failed");
});
