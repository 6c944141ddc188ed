import waitOn from "wait-on";
import { getFunctionsUrl, PORTS } from "../addresses";

const STARTUP_TIMEOUT_MS = 240_000;

void waitOn({
  resources: [
    `tcp:127.0.0.1:${PORTS.auth}`,
    `tcp:127.0.0.1:${PORTS.firestore}`,
    `tcp:localhost:${PORTS.metro}`,
    `tcp:127.0.0.1:${PORTS.simulator}`,
    `${getFunctionsUrl()}/runScheduledJobs`,
  ],
  timeout: STARTUP_TIMEOUT_MS,
  interval: 1000,
  simultaneous: 1,
});
