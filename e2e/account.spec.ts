import { getOrders } from "../functions/src/orders/orderDocument";
import { createCaller } from "../functions/src/runtime/caller";
import { createTicketDocument, getTickets } from "../functions/src/tickets/ticketDocument";
import { buildOrder, buildTicket } from "../test/builders";
import { continueWithProvider, createMember, signInAs } from "./support/account";
import {
  blockBackend,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readStorage,
} from "./support/app";
import { serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";

const { firestore } = serverContext;

async function insertPurchase({ userId, ownerKey }) {
  const order = { ...buildOrder({ userId, status: "paid", quantity: 1 }), ownerKey };
  const ticket = createTicketDocument({
    ...buildTicket({ orderId: order.id }),
    ownerKey,
    holderUserId: userId,
    holderPhone: null,
    locale: "en",
  });
  await getOrders(firestore).doc(order.id).set(order);
  await getTickets(firestore).doc(ticket.id).set(ticket);
  return ticket;
}

async function openProfileWithGuestTicket(page) {
  await openApp(page, "/profile");
  await expect(getVisibleText(page, "You are a guest")).toBeVisible();
  const deviceId = await page.evaluate(() =>
    JSON.parse(localStorage.getItem("tamani.store.deviceId.v1")),
  );
  return insertPurchase(createCaller(null, deviceId, ""));
}

async function signInWithTicket(page) {
  const member = await createMember();
  const ticket = await insertPurchase(createCaller(member.id, "", ""));
  await signInAs(page, member);
  await expect.poll(() => readStorage(page)).toContain(ticket.qrSecret);
  await openTab(page, "Profile");
  return { member, ticket };
}

async function readHolderUserId(ticket) {
  return (await getTickets(firestore).doc(ticket.id).get()).get("holderUserId");
}

test("a guest who signs in keeps the device's tickets in the account", async ({ page }) => {
  const member = await createMember();
  const ticket = await openProfileWithGuestTicket(page);
  await pressButton(page, "Sign in");
  await captureState(page, "sign-in-start");
  await continueWithProvider(page, member.email);
  await expect(page.getByRole("button", { name: "Not now" })).toBeVisible();
  await captureState(page, "sign-in-guest-data");
  await pressButton(page, "Add to my account");

  await expect(getVisibleText(page, member.email)).toBeVisible();
  await expect(getVisibleText(page, "Keep your guest data?")).toBeHidden();
  expect(await readHolderUserId(ticket)).toBe(member.id);
});

test("a declined offer moves nothing, and stays available in Profile", async ({ page }) => {
  const member = await createMember();
  const ticket = await openProfileWithGuestTicket(page);
  await pressButton(page, "Sign in");
  await continueWithProvider(page, member.email);
  await pressButton(page, "Not now");
  await expect(getVisibleText(page, member.email)).toBeVisible();
  await expect(getVisibleText(page, "1 ticket")).toBeVisible();
  await captureState(page, "profile-guest-data");
  expect(await readHolderUserId(ticket)).toBeNull();

  await pressButton(page, "Add to my account");
  await expect(getVisibleText(page, "Keep your guest data?")).toBeHidden();
  expect(await readHolderUserId(ticket)).toBe(member.id);
});

test("signing out removes the member from the device", async ({ page }) => {
  const { member, ticket } = await signInWithTicket(page);
  await pressButton(page, "Sign out");
  await captureState(page, "profile-sign-out");
  await pressButton(page, "Yes, sign out");
  await expect(getVisibleText(page, "You are a guest")).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(member.id);
  expect(await readStorage(page)).not.toContain(ticket.qrSecret);
});

test("a session survives an offline restart, and can be ended offline", async ({
  page,
  context,
}) => {
  const { member } = await signInWithTicket(page);
  await blockBackend(page);
  await page.reload();
  await expect(getVisibleText(page, member.email)).toBeVisible();
  await expect(getVisibleText(page, "has expired")).toBeHidden();

  await context.setOffline(true);
  await pressButton(page, "Sign out");
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await captureState(page, "profile-sign-out-offline");
  await pressButton(page, "Yes, sign out");
  await expect.poll(() => readStorage(page)).not.toContain(member.id);
});

test("a lost session keeps its tickets until the same member signs in again", async ({ page }) => {
  const { member, ticket } = await signInWithTicket(page);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith("firebase:authUser")) localStorage.removeItem(key);
  });
  await page.reload();
  await expect(getVisibleText(page, "has expired")).toBeVisible();
  await captureState(page, "profile-session-lost");

  await pressButton(page, "Sign in again");
  await continueWithProvider(page, (await createMember()).email);
  await expect(page.getByRole("alert")).toContainText("another account’s tickets");
  await captureState(page, "sign-in-other-account");
  expect(await readStorage(page)).toContain(ticket.qrSecret);

  await continueWithProvider(page, member.email);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await expect(getVisibleText(page, "has expired")).toBeHidden();
  expect(await readStorage(page)).toContain(ticket.qrSecret);
});
