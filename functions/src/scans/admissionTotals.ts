import { AggregateField, type Firestore } from "firebase-admin/firestore";
import type { Context } from "../context";
import type { Caller } from "../runtime/caller";
import { getCollection } from "../runtime/collection";

function getAdmissionTotals(firestore: Firestore, eventId: string) {
  return getCollection<{ admittedCount: number }>(firestore, `events/${eventId}/admissionTotals`);
}

/** Each scanning device increments a document of its own, so gates never contend. */
export function getDeviceTotal({ firestore }: Context, caller: Caller, eventId: string) {
  return getAdmissionTotals(firestore, eventId).doc(caller.deviceOwnerKey);
}

/** Returns how many tickets of the event have been admitted, online or offline. */
export async function readAdmittedCount({ firestore }: Context, eventId: string): Promise<number> {
  const snapshot = await getAdmissionTotals(firestore, eventId)
    .aggregate({ admittedCount: AggregateField.sum("admittedCount") })
    .get();
  return snapshot.data().admittedCount;
}
