import { SECOND_MS } from "@tamani/domain";
import type { Query } from "firebase-admin/firestore";
import pMap from "p-map";
import type { Context } from "../context";

/** A run starts no page after this time, so that runs rarely overlap. Overlapping is safe. */
const RUN_TIME_LIMIT_MS = 50 * SECOND_MS;
const MAX_JOBS_PER_RUN = 100;
const JOB_CONCURRENCY = 3;

/**
 * Calls `advanceJob` for each job document of `query` until it returns false. A failure is logged,
 * so that it cannot block the other jobs; the next run resumes it.
 */
export async function runResumableJobs<Job>(
  context: Context,
  query: Query<Job>,
  advanceJob: (context: Context, jobId: string) => Promise<boolean>,
): Promise<void> {
  const deadline = performance.now() + RUN_TIME_LIMIT_MS;
  const { docs } = await query.limit(MAX_JOBS_PER_RUN).select().get();
  await pMap(
    docs,
    async ({ id, ref }) => {
      try {
        let hasAdvanced = true;
        while (hasAdvanced && performance.now() < deadline)
          hasAdvanced = await advanceJob(context, id);
      } catch (error) {
        context.logger.error("Job failed", { path: ref.path, error: String(error) });
      }
    },
    { concurrency: JOB_CONCURRENCY },
  );
}
