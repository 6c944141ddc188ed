import { DAY_MS, type Locale } from "@tamani/domain";
import { Timestamp, type Firestore } from "firebase-admin/firestore";
import type { Context } from "../context";
import { getCollection } from "../runtime/collection";
import { createKeyedHash } from "../runtime/keyedHash";
import type { EventAnnouncement } from "./outbox";
import { createSmsText } from "./smsText";

/** The job gives a message up after this time, and deletes the phone number with it. */
const SMS_LIFETIME_MS = 2 * DAY_MS;

/** `smsOutbox/{id}`: deleted as soon as the gateway accepts the message. */
export interface SmsDocument {
  id: string;
  /** A keyed hash of the event and the phone number, shared by successive changes. */
  recipientKey: string;
  changedAt: number;
  phone: string;
  text: string;
  attemptCount: number;
  nextAttemptAt: number;
  deleteAt: Timestamp;
}

export function getSmsOutbox(firestore: Firestore) {
  return getCollection<SmsDocument>(firestore, "smsOutbox");
}

/**
 * Builds the SMS that tells a holder of a change. The caller writes it with `set`, in the commit
 * that changes the holder's ticket. Writing it again, even after it was sent, sends nothing more.
 */
export function createSmsEntry(
  context: Context,
  { phone, locale }: { phone: string; locale: Locale },
  announcement: EventAnnouncement,
) {
  const { eventId, changedAt } = announcement;
  const now = context.getCurrentTime();
  const recipientKey = createKeyedHash(context.hashKey, "smsRecipient", `${eventId}:${phone}`);
  const data: SmsDocument = {
    id: `${recipientKey}_${changedAt}`,
    recipientKey,
    changedAt,
    phone,
    text: createSmsText(announcement, locale),
    attemptCount: 0,
    nextAttemptAt: now,
    deleteAt: Timestamp.fromMillis(now + SMS_LIFETIME_MS),
  };
  return { reference: getSmsOutbox(context.firestore).doc(data.id), data };
}
