import {
  DomainError,
  getStaffGrantId,
  HOUR_MS,
  MAX_STAFF_COUNT,
  type grantStaffAccessContract,
  type listEventStaffContract,
  type revokeStaffAccessContract,
  type User,
} from "@tamani/domain";
import { createEmailQuery, getUsers } from "../accounts/collections";
import type { Context } from "../context";
import { enforceRateLimit } from "../runtime/rateLimit";
import type { Handler } from "../runtime/triggers";
import { getStaffGrants, requireOwnEvent } from "./access";

/** A grant reveals whether an e-mail has an account, so failed attempts count too. */
export const STAFF_GRANT_LIMIT = { name: "staffGrant", maxCount: 60, windowMs: HOUR_MS };

function createGrantQuery({ firestore }: Context, eventId: string) {
  return getStaffGrants(firestore).where("eventId", "==", eventId).limit(MAX_STAFF_COUNT);
}

async function findUser({ firestore }: Context, email: string): Promise<User> {
  const { docs } = await createEmailQuery(firestore, email).get();
  if (!docs[0]) throw new DomainError("STAFF_ACCOUNT_NOT_FOUND");
  return docs[0].data();
}

function saveGrant(context: Context, eventId: string, userId: string): Promise<void> {
  const id = getStaffGrantId(eventId, userId);
  return context.firestore.runTransaction(async (transaction) => {
    const grants = await transaction.get(createGrantQuery(context, eventId));
    if (grants.docs.some((grant) => grant.id === id)) return;
    if (grants.size >= MAX_STAFF_COUNT)
      throw new DomainError("STAFF_LIMIT_REACHED", { maxCount: MAX_STAFF_COUNT });
    const grant = { id, eventId, userId, createdAt: context.getCurrentTime() };
    transaction.set(getStaffGrants(context.firestore).doc(id), grant);
  });
}

export const listEventStaff: Handler<typeof listEventStaffContract> = async (
  context,
  caller,
  { eventId },
) => {
  await requireOwnEvent(context, caller, eventId);
  const { docs } = await createGrantQuery(context, eventId).get();
  const users = await Promise.all(
    docs
      .map((document) => document.data())
      .sort((left, right) => right.createdAt - left.createdAt)
      .map(({ userId }) => context.readDocument(getUsers(context.firestore).doc(userId))),
  );
  return { staff: users.flatMap((user) => user.data() ?? []) };
};

export const grantStaffAccess: Handler<typeof grantStaffAccessContract> = async (
  context,
  caller,
  { eventId, email },
) => {
  const { organizerId } = await requireOwnEvent(context, caller, eventId);
  await enforceRateLimit(context, STAFF_GRANT_LIMIT, organizerId);
  const user = await findUser(context, email);
  if (user.id === organizerId) throw new DomainError("STAFF_IS_ORGANIZER");
  await saveGrant(context, eventId, user.id);
  return user;
};

export const revokeStaffAccess: Handler<typeof revokeStaffAccessContract> = async (
  context,
  caller,
  { eventId, userId },
) => {
  await requireOwnEvent(context, caller, eventId);
  await getStaffGrants(context.firestore).doc(getStaffGrantId(eventId, userId)).delete();
  return {};
};
