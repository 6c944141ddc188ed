import {
  DomainError,
  personNameSchema,
  type Provider,
  type registerMemberContract,
  type RequestOf,
  type User,
} from "@tamani/domain";
import type { FirebaseAuthError } from "firebase-admin/auth";
import { refuseDeletedAccount } from "../accountDeletion/refuseDeletedAccount";
import type { Context } from "../context";
import { requireMember } from "../runtime/caller";
import type { Handler } from "../runtime/triggers";
import { getUsers } from "./collections";
import { countGuestPurchases } from "./guestPurchases";

type Identity = Pick<User, "id" | "provider" | "displayName" | "email">;

const PROVIDERS: Record<string, Provider> = { "google.com": "google", "apple.com": "apple" };

/** A provider's name is shortened, not refused. An absent or blank one becomes empty. */
function normalizeName(name = ""): string {
  const shortenedName = name.slice(0, personNameSchema.maxLength ?? undefined).toWellFormed();
  return personNameSchema.safeParse(shortenedName).data ?? "";
}

async function readIdentity({ auth }: Context, userId: string): Promise<Identity> {
  const record = await auth.getUser(userId).catch((error: FirebaseAuthError) => {
    // A token outlives its deleted account by up to an hour.
    throw error.code === "auth/user-not-found" ? new DomainError("SIGN_IN_REQUIRED") : error;
  });
  const provider = record.providerData.map(({ providerId }) => PROVIDERS[providerId]).find(Boolean);
  if (!provider) throw new DomainError("FORBIDDEN");
  return {
    id: userId,
    provider,
    displayName: normalizeName(record.displayName),
    // Transfers are addressed by e-mail, so an unverified one could receive another person's ticket.
    email: record.emailVerified && record.email ? record.email.toLowerCase() : null,
  };
}

/** A later sign-in refreshes the e-mail and takes the device's language and theme. */
function saveUser(
  { firestore, getCurrentTime }: Context,
  identity: Identity,
  preferences: RequestOf<typeof registerMemberContract>,
): Promise<User> {
  const reference = getUsers(firestore).doc(identity.id);
  return firestore.runTransaction(async (transaction) => {
    await refuseDeletedAccount(firestore, transaction, identity.id);
    const storedUser = (await transaction.get(reference)).data();
    const { locale, theme } = preferences;
    const user = storedUser
      ? { ...storedUser, email: identity.email, locale, theme }
      : { ...preferences, ...identity, isOrganizer: false, createdAt: getCurrentTime() };
    transaction.set(reference, user);
    return user;
  });
}

export const registerMember: Handler<typeof registerMemberContract> = async (
  context,
  caller,
  preferences,
) => {
  const identity = await readIdentity(context, requireMember(caller));
  const [user, guestPurchases] = await Promise.all([
    saveUser(context, identity, preferences),
    countGuestPurchases(context, caller),
  ]);
  return { user, guestPurchases };
};
