import type { getEventJobProgressContract } from "@tamani/domain";
import type { Context } from "../context";
import { runResumableJobs } from "../runtime/resumableJobs";
import type { Handler } from "../runtime/triggers";
import { requireOwnEvent } from "../workspace/access";
import { getEventJobs } from "./collections";
import { cancelOrderPage, invalidatePendingOrders } from "./orderPhase";
import { updateTicketPage } from "./ticketPhase";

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

export function runEventJobs(context: Context): Promise<void> {
  const jobs = getEventJobs(context.firestore).where("phase", "in", ["orders", "tickets"]);
  return runResumableJobs(context, jobs, advanceEventJob);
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
