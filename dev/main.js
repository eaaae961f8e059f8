import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "./demo/demoAccounts.js";
import { startDevServer } from "./servers/devServer.js";

const DEFAULT_PORT = 5173;

const describeAccount = ({ name, email, role }) => `  ${role.padEnd(12)}${email.padEnd(28)}${name}`;

console.log("Creating the demo organisation...");
const devServer = await startDevServer(Number(process.env.PORT ?? DEFAULT_PORT));

console.log(`
Open Shelftrail at ${devServer.url}
Server address for the app: ${devServer.serverUrl}

Test logins, all with the password ${DEMO_PASSWORD}
${DEMO_ACCOUNTS.map(describeAccount).join("\n")}

Press Ctrl+C to stop. The demo data is created anew at every start.`);

// npm forwards the terminal's signal a second time.
let closePromise;
for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
        closePromise ??= devServer.close();
    });
}
