// Fires the scheduled functions, which the emulator never does.
import { setTimeout } from "node:timers/promises";
import { getFunctionsUrl } from "../addresses";

const JOB_INTERVAL_MS = 15_000;

async function runScheduler(): Promise<never> {
  while (true) {
    await setTimeout(JOB_INTERVAL_MS);
    // A request fails while the emulator reloads edited functions; the next one succeeds.
    await fetch(`${getFunctionsUrl()}/runScheduledJobs`, { method: "POST" }).catch(console.error);
  }
}

void runScheduler();
