import {
  selectOpenDoors,
  type getDoorEventContract,
  type listDoorEventsContract,
} from "@tamani/domain";
import { getEvents } from "../events/collections";
import { getSalesTotals } from "../orders/orderDocument";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { getStaffGrants, requireDoorAccess } from "../workspace/access";

/** Grants outlive their events, so only the latest are read. */
const MAX_GRANT_COUNT = 100;

export const getDoorEvent: Handler<typeof getDoorEventContract> = async (
  context,
  caller,
  { eventId },
) => {
  const event = await requireDoorAccess(context, caller, eventId);
  const totals = await getSalesTotals(context.firestore).doc(eventId).get();
  return { event, soldCount: totals.data()?.soldCount ?? 0, serverTime: context.getCurrentTime() };
};

export const listDoorEvents: Handler<typeof listDoorEventsContract> = async (context, caller) => {
  const { firestore } = context;
  const grants = await getStaffGrants(firestore)
    .where("userId", "==", requireMember(caller))
    .orderBy("createdAt", "desc")
    .limit(MAX_GRANT_COUNT)
    .get();
  const snapshots = await Promise.all(
    grants.docs.map((grant) =>
      context.readDocument(getEvents(firestore).doc(grant.data().eventId)),
    ),
  );
  const events = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  return { events: selectOpenDoors(events, context.getCurrentTime()) };
};
