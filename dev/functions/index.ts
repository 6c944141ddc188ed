import { FUNCTIONS_REGION } from "@tamani/domain";
import express from "express";
import { onRequest, type HttpsFunction, type Request } from "firebase-functions/https";
import type { ScheduleFunction } from "firebase-functions/scheduler";
import { createFunctions } from "../../functions/src/createFunctions";
import { createTriggers } from "../../functions/src/runtime/triggers";
import { createDevDependencies } from "./dependencies";

const triggers = createTriggers(createDevDependencies);
const jobs: ScheduleFunction[] = [];
const functions = createFunctions({
  ...triggers,
  createJob(schedule, handler) {
    const job = triggers.createJob(schedule, handler);
    jobs.push(job);
    return job;
  },
});

const router = express();

for (const [name, cloudFunction] of Object.entries<HttpsFunction>(functions)) {
  if (jobs.some((job) => job === cloudFunction)) continue;
  // The emulator has already parsed the request and added `rawBody`.
  router.use(`/${name}`, (request, response) => cloudFunction(request as Request, response));
}

// The emulator never fires schedules, so the dev scheduler and the e2e tests call this instead.
router.all("/runScheduledJobs", async (_request, response) => {
  await Promise.all(jobs.map((job) => job.run({ scheduleTime: new Date().toISOString() })));
  response.sendStatus(204);
});

/**
 * The emulator starts a process per function, at 2 s and 150 MB each. Behind one function, they
 * all share a few warm processes.
 */
const api = onRequest({ region: FUNCTIONS_REGION, timeoutSeconds: 540 }, router);

export = { ...functions, api };
