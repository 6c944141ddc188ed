import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { Timestamp } from "firebase-admin/firestore";
import pMap from "p-map";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";
import { processPages } from "../runtime/processPages";
import { getSmsOutbox, type SmsDocument } from "./smsOutbox";

const PAGE_SIZE = 100;
const MAX_CONCURRENT_SENDS = 20;
/** Longer than the gateway's timeout. After a crash, the message waits this long. */
const LEASE_MS = 2 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** Longer than the lifetime of any message that the record must suppress. */
const RECIPIENT_RETENTION_MS = 7 * DAY_MS;

/** `smsRecipients/{recipientKey}`: what one phone was told of one event. It holds no number. */
interface SmsRecipient {
  /** The `changedAt` of the last message sent, or 0. */
  sentChangedAt: number;
  /** Until then one run is sending to this recipient, and the others must not. */
  leaseEndsAt: number;
  deleteAt: Timestamp;
}

function getReferences({ firestore }: Context, { id, recipientKey }: SmsDocument) {
  return {
    messageReference: getSmsOutbox(firestore).doc(id),
    recipientReference: getCollection<SmsRecipient>(firestore, "smsRecipients").doc(recipientKey),
  };
}

/** Returns true if this run must send `message`. Deletes a repeated, outdated or expired one. */
function acquireLease(context: Context, message: SmsDocument): Promise<boolean> {
  const { messageReference, recipientReference } = getReferences(context, message);
  return context.firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    const { sentChangedAt = 0, leaseEndsAt = 0 } =
      (await transaction.get(recipientReference)).data() ?? {};
    if (leaseEndsAt > now) return false;
    const isExpired = message.deleteAt.toMillis() <= now;
    if (isExpired) context.logger.error("An SMS expired unsent", { smsId: message.id });
    if (isExpired || sentChangedAt >= message.changedAt) {
      transaction.delete(messageReference);
      return false;
    }
    transaction.set(recipientReference, {
      sentChangedAt,
      leaseEndsAt: now + LEASE_MS,
      deleteAt: Timestamp.fromMillis(now + RECIPIENT_RETENTION_MS),
    });
    return true;
  });
}

async function recordSuccess(context: Context, message: SmsDocument): Promise<void> {
  const { messageReference, recipientReference } = getReferences(context, message);
  await context.firestore
    .batch()
    .update(recipientReference, { sentChangedAt: message.changedAt, leaseEndsAt: 0 })
    .delete(messageReference)
    .commit();
}

async function scheduleRetry(
  context: Context,
  message: SmsDocument,
  cause: unknown,
): Promise<void> {
  const { messageReference, recipientReference } = getReferences(context, message);
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** message.attemptCount, MAX_RETRY_DELAY_MS);
  const attemptCount = message.attemptCount + 1;
  context.logger.warn("Sending an SMS failed", {
    smsId: message.id,
    attemptCount,
    cause: String(cause),
  });
  await context.firestore
    .batch()
    .update(recipientReference, { leaseEndsAt: 0 })
    .update(messageReference, { attemptCount, nextAttemptAt: context.getCurrentTime() + delayMs })
    .commit();
}

async function sendMessage(context: Context, message: SmsDocument): Promise<void> {
  if (!(await acquireLease(context, message))) return;
  await context.sms.sendSms(message.phone, message.text).then(
    () => recordSuccess(context, message),
    (cause: unknown) => scheduleRetry(context, message, cause),
  );
}

/** Sends at least once: a crash between the gateway's answer and its record repeats a message. */
export function sendQueuedSms(context: Context): Promise<void> {
  const query = getSmsOutbox(context.firestore)
    .where("nextAttemptAt", "<=", context.getCurrentTime())
    .orderBy("nextAttemptAt");
  return processPages(query, PAGE_SIZE, (messages) =>
    pMap(messages, (message) => sendMessage(context, message), {
      concurrency: MAX_CONCURRENT_SENDS,
      stopOnError: false,
    }),
  );
}
