import type { User } from "@tamani/domain";
import { getUsers } from "../../functions/src/accounts/collections";
import type { Context } from "../../functions/src/context";
import { getProviderSubject } from "../standIns/providerSubject";
import { TEST_LOGINS } from "../testLogins";

/** Creates a user document and an Auth user that either provider's stand-in signs in. */
export async function insertMember({ auth, firestore }: Context, user: User): Promise<void> {
  const { id, email, displayName } = user;
  if (email === null) throw new Error(`Member "${id}" needs an email to sign in with`);
  const providerData = ["google.com", "apple.com"].map((providerId) => ({
    providerId,
    uid: getProviderSubject(email),
    email,
  }));
  const { errors } = await auth.importUsers([
    { uid: id, email, emailVerified: true, displayName, providerData },
  ]);
  if (errors[0]) throw errors[0].error;
  await getUsers(firestore).doc(id).set(user);
}

export async function seedMembers(context: Context): Promise<void> {
  for (const { id, displayName, email } of Object.values(TEST_LOGINS)) {
    await insertMember(context, {
      id,
      displayName,
      email,
      provider: "google",
      locale: "fr",
      theme: "system",
      notificationsEnabled: true,
      isOrganizer: id === TEST_LOGINS.organizer.id,
      createdAt: context.getCurrentTime(),
    });
  }
}
