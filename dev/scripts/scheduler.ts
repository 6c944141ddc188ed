// Announces the running stack, then fires the scheduled functions, which the emulator never does.
import { setTimeout } from "node:timers/promises";
import { getFunctionsUrl, getSimulatorUrl, PORTS } from "../addresses";
import { TEST_LOGINS } from "../testLogins";

const JOB_INTERVAL_MS = 15_000;

function printAddresses(): void {
  const devHost = process.env.DEV_HOST;
  const phoneInstructions = devHost
    ? `open http://${devHost}:${PORTS.metro} in the Tamani development build`
    : "restart with DEV_HOST=<this computer's Wi-Fi address> npm run dev";
  console.log(`Tamani is ready.
  Preview      http://localhost:${PORTS.metro}
  Phone        ${phoneInstructions}
  Simulator    ${getSimulatorUrl(devHost)} (payment prompts and SMS)
  Test logins  ${Object.values(TEST_LOGINS)
    .map(({ email }) => email)
    .join(", ")}
Ctrl-C stops everything.`);
}

async function runScheduler(): Promise<never> {
  while (true) {
    await setTimeout(JOB_INTERVAL_MS);
    // A request fails while the emulator reloads edited functions; the next one succeeds.
    await fetch(`${getFunctionsUrl()}/runScheduledJobs`, { method: "POST" }).catch(console.error);
  }
}

printAddresses();
void runScheduler();
