import { expect, type Page } from "@playwright/test";
import type { User } from "@tamani/domain";
import { insertMember } from "../../dev/seed/members";
import { getUsers } from "../../functions/src/accounts/collections";
import { buildUser, createId } from "../../test/builders";
import { openApp, pressButton } from "./app";
import { serverContext } from "./backend";

/** Creates a member of the test's own, with a unique id and e-mail. */
export async function createMember(overrides: Partial<User> = {}): Promise<User> {
  const id = overrides.id ?? createId();
  const user = buildUser({ id, email: `${id}@example.com`, locale: "en", ...overrides });
  await insertMember(serverContext, user);
  return user;
}

export async function readUser(userId: string): Promise<User | undefined> {
  return (await getUsers(serverContext.firestore).doc(userId).get()).data();
}

/** Answers the provider's prompt, from a screen that shows the provider buttons. */
export async function continueWithProvider(page: Page, email: string, provider = "Google") {
  await pressButton(page, `Continue with ${provider}`);
  await page.getByRole("textbox", { name: "Test e-mail" }).fill(email);
  await pressButton(page, "Use this e-mail");
}

/** Opens the app and signs in a member or a test login. Ends on Home, if no guest data is offered. */
export async function signInAs(page: Page, { email }: Pick<User, "email">): Promise<void> {
  await openApp(page, "/sign-in");
  await continueWithProvider(page, email!);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

export async function signInAsNewMember(page: Page, overrides: Partial<User> = {}): Promise<User> {
  const user = await createMember(overrides);
  await signInAs(page, user);
  return user;
}
