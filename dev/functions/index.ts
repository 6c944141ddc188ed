import { onRequest } from "firebase-functions/https";
import type { ScheduleFunction } from "firebase-functions/scheduler";
import { createFunctions } from "../../functions/src/createFunctions";
import { createDevDependencies } from "./dependencies";

const functions = createFunctions(createDevDependencies);

function isJob(
  cloudFunction: Pick<ScheduleFunction, "__endpoint">,
): cloudFunction is ScheduleFunction {
  return cloudFunction.__endpoint.scheduleTrigger !== undefined;
}

/** The emulator never fires schedules, so the dev scheduler and the e2e tests call this instead. */
const runScheduledJobs = onRequest(
  { region: "europe-west1", timeoutSeconds: 540 },
  async (_request, response) => {
    const jobs = Object.values<Pick<ScheduleFunction, "__endpoint">>(functions).filter(isJob);
    await Promise.all(jobs.map((job) => job.run({ scheduleTime: new Date().toISOString() })));
    response.sendStatus(204);
  },
);

export = { ...functions, runScheduledJobs };
