import type { Page } from "@playwright/test";
import { DAY_MS } from "@tamani/domain";
import { getOrders } from "../functions/src/orders/orderDocument";
import { getPayments } from "../functions/src/payments/paymentDocument";
import { getMemberOwnerKey } from "../functions/src/runtime/caller";
import { buildOrder } from "../test/builders";
import { insertCompetition } from "../test/functions/insertCompetition";
import {
  continueWithProvider,
  createMember,
  readUser,
  signInAs,
  signInAsNewMember,
} from "./support/account";
import { getVisibleText, openApp, openTab, pressButton, readStorage } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { buyTickets, listEventOrders } from "./support/purchase";
import { captureState } from "./support/screenshots";

async function openDeletion(page: Page) {
  await openTab(page, "Profile");
  await pressButton(page, "Delete my account");
}

async function answerApplePrompt(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Test e-mail" }).fill(email);
  await pressButton(page, "Use this e-mail");
}

test("deleting an account clears both devices and keeps the order", async ({
  page,
  openDevice,
}) => {
  const { event } = await publishEvent();
  const member = await signInAsNewMember(page);
  await buyTickets(page, event, { quantity: 2 });
  const otherDevice = await openDevice();
  await signInAs(otherDevice, member);
  await openTab(otherDevice, "Profile");

  await page.goto("/profile");
  const releasePreview = await holdFunctionCalls(page, "previewAccountDeletion");
  await openDeletion(page);
  await captureState(page, "delete-account-loading");
  releasePreview();
  await expect(getVisibleText(page, "You will lose 2 upcoming tickets")).toBeVisible();
  await captureState(page, "delete-account-summary");
  await pressButton(page, "Delete my account");
  await captureState(page, "delete-account-confirm");
  await pressButton(page, "Delete permanently");
  await answerApplePrompt(page, member.email);
  await expect(getVisibleText(page, "Account deleted")).toBeVisible();
  await captureState(page, "delete-account-done");

  await expect(getVisibleText(otherDevice, "You are a guest")).toBeVisible();
  for (const device of [page, otherDevice])
    await expect.poll(() => readStorage(device)).not.toContain(member.id);
  await expect.poll(() => listEventOrders(event)).toMatchObject([{ status: "paid", userId: null }]);
  const [order] = await listEventOrders(event);
  const payment = await getPayments(serverContext.firestore).doc(order.id).get();
  expect(payment.data()).toMatchObject({ holderName: null, holderPhone: null });
  await expect(serverContext.auth.getUser(member.id)).rejects.toThrow();
});

test("a deletion that did not reach the server can be retried", async ({ page }) => {
  const member = await signInAsNewMember(page);
  await openDeletion(page);
  await expect(getVisibleText(page, "What is deleted")).toBeVisible();
  await captureState(page, "delete-account-no-tickets");
  await pressButton(page, "Delete my account");
  const restoreFunction = await abortFunctionCalls(page, "deleteAccount");
  await pressButton(page, "Delete permanently");
  await answerApplePrompt(page, `other-${member.email}`);
  await expect(getVisibleText(page, /could not be confirmed/)).toBeVisible();
  await captureState(page, "delete-account-unknown-outcome");

  await restoreFunction();
  await pressButton(page, "Delete permanently");
  await expect(getVisibleText(page, /remove Tamani from/)).toBeVisible();
  await captureState(page, "delete-account-apple-step");
  expect(await readUser(member.id)).toBeUndefined();
});

test("an organizer is shown what is still on sale", async ({ page }) => {
  const { id: organizerId } = await signInAsNewMember(page, { isOrganizer: true });
  await publishEvent({ organizerId });
  await insertCompetition(serverContext, { organizerId });
  const restoreFunction = await abortFunctionCalls(page, "previewAccountDeletion");
  await openDeletion(page);
  await expect(getVisibleText(page, /Check your connection/)).toBeVisible();
  await captureState(page, "delete-account-error");
  await restoreFunction();
  await pressButton(page, "Try again");

  await expect(getVisibleText(page, "Your sales are still open")).toBeVisible();
  await expect(page.getByRole("button", { name: /, (Event|Competition) · ends/ })).toHaveCount(2);
  await expect(page.getByRole("button", { name: "Delete my account" })).toBeHidden();
  await captureState(page, "delete-account-open-sales");
});

test("a link asks for a sign-in, then warns of a pending order", async ({ page }) => {
  const member = await createMember();
  const order = buildOrder({ userId: member.id, expiresAt: Date.now() + DAY_MS });
  await getOrders(serverContext.firestore)
    .doc(order.id)
    .set({ ...order, ownerKey: getMemberOwnerKey(member.id) });
  await openApp(page, "/delete-account");
  await expect(getVisibleText(page, "Sign in first")).toBeVisible();
  await captureState(page, "delete-account-guest");
  await pressButton(page, "Sign in");
  await continueWithProvider(page, member.email);
  await expect(getVisibleText(page, /waiting for your payment/)).toBeVisible();
  await captureState(page, "delete-account-pending-order");
});

test("deletion is disabled offline", async ({ page, context }) => {
  await signInAsNewMember(page);
  await openDeletion(page);
  await expect(getVisibleText(page, "What is deleted")).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  await captureState(page, "delete-account-offline");
});
