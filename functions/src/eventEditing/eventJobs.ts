import { SECOND_MS, type getEventJobProgressContract } from "@tamani/domain";
import pMap from "p-map";
import type { Context } from "../context";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "../workspace/access";
import { getEventJobs } from "./collections";
import { cancelOrderPage, invalidatePendingOrders } from "./orderPhase";
import { updateTicketPage } from "./ticketPhase";

/** A run starts no page after this time, so that runs rarely overlap. Overlapping is safe. */
const RUN_TIME_LIMIT_MS = 50 * SECOND_MS;
const MAX_JOBS_PER_RUN = 100;
const JOB_CONCURRENCY = 3;

/** Processes one page of the event's job. Returns false when there was nothing left to do. */
export async function advanceEventJob(context: Context, eventId: string): Promise<boolean> {
  const job = (await getEventJobs(context.firestore).doc(eventId).get()).data();
  if (!job || job.phase === "done") return false;
  const pageSize = context.settings.maxBatchSize;
  if (job.phase === "tickets") await updateTicketPage(context, eventId, pageSize);
  else if (job.kind === "event_cancelled") await cancelOrderPage(context, job, pageSize);
  else await invalidatePendingOrders(context, job, pageSize);
  return true;
}

/** A failure is logged, so that it cannot block the other events; the next run resumes the job. */
async function runEventJob(context: Context, eventId: string, deadline: number): Promise<void> {
  try {
    let hasAdvanced = true;
    while (hasAdvanced && performance.now() < deadline)
      hasAdvanced = await advanceEventJob(context, eventId);
  } catch (error) {
    context.logger.error("Event job failed", { eventId, error: String(error) });
  }
}

export async function runEventJobs(context: Context): Promise<void> {
  const deadline = performance.now() + RUN_TIME_LIMIT_MS;
  const { docs } = await getEventJobs(context.firestore)
    .where("phase", "in", ["orders", "tickets"])
    .limit(MAX_JOBS_PER_RUN)
    .select()
    .get();
  await pMap(docs, ({ id }) => runEventJob(context, id, deadline), {
    concurrency: JOB_CONCURRENCY,
  });
}

export const getEventJobProgress: Handler<typeof getEventJobProgressContract> = async (
  context,
  caller,
  { eventId },
) => {
  await requireOwnEvent(context, caller, eventId);
  const job = (await getEventJobs(context.firestore).doc(eventId).get()).data();
  return job ?? { phase: "done", ticketCount: 0, processedCount: 0 };
};
