import type { Page } from "@playwright/test";
import { createQrPayload, HOUR_MS, type Event } from "@tamani/domain";
import { getSimulatorUrl } from "../dev/addresses";
import { getMemberOwnerKey } from "../functions/src/runtime/caller";
import { getTickets } from "../functions/src/tickets/ticketDocument";
import { continueWithProvider, createMember, signInAs } from "./support/account";
import { getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { enterCode } from "./support/door";
import { expect, test } from "./support/fixtures";
import { decodeQrCode } from "./support/qrCode";
import { captureState } from "./support/screenshots";
import { createPayerPhone } from "./support/simulator";
import { recoverFromFailure } from "./support/states";
import { getGuestOwnerKey, issueTickets } from "./support/wallet";

const TICKET_ROW = /, \d tickets?, Standard, Valid/;

/** Signs in a new member who holds tickets for `event`, and opens the first. */
async function openOwnTicket(page: Page, event: Event, ticketCount = 1) {
  const member = await createMember();
  const owner = { ownerKey: getMemberOwnerKey(member.id), holderUserId: member.id };
  const [ticket] = await issueTickets(event, owner, ticketCount);
  await signInAs(page, member);
  await openTab(page, "Tickets");
  await pressButton(page, TICKET_ROW);
  return { member, ticket };
}

async function enterRecipient(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Phone or e-mail" }).fill(text);
  await pressButton(page, "Continue");
}

async function submitTransfer(page: Page, text: string) {
  await enterRecipient(page, text);
  await pressButton(page, "Transfer the ticket");
}

async function readValidQrPayloads(event: Event) {
  const { docs } = await getTickets(serverContext.firestore).where("eventId", "==", event.id).get();
  return docs
    .filter((ticket) => ticket.data().status === "valid")
    .map((ticket) => createQrPayload(ticket.id, ticket.data().qrSecret));
}

async function expectWalletTicket(page: Page, event: Event) {
  await pressButton(page, TICKET_ROW);
  const expectedPayloads = await readValidQrPayloads(event);
  await expect.poll(async () => [await decodeQrCode(page)]).toEqual(expectedPayloads);
}

test("a ticket moves to another account, and its old code is invalid @check-05", async ({
  page,
  openDevice,
}) => {
  const organizer = await createMember({ isOrganizer: true });
  const friend = await createMember({ displayName: "Moussa Diop" });
  const { event } = await publishEvent({ organizerId: organizer.id });
  const friendDevice = await openDevice();
  await signInAs(friendDevice, friend);
  const { ticket } = await openOwnTicket(page, event);
  await captureState(page, "transfer-ticket");

  await pressButton(page, "Transfer to a friend");
  await captureState(page, "transfer-recipient");
  await enterRecipient(page, ` ${friend.email.toUpperCase()} `);
  await captureState(page, "transfer-confirm-email");
  await pressButton(page, "Transfer the ticket");
  await expect(getVisibleText(page, "Ticket transferred")).toBeVisible();
  await captureState(page, "transfer-done-email");
  await pressButton(page, "See my tickets");
  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();

  await openTab(friendDevice, "Tickets");
  await expectWalletTicket(friendDevice, event);
  await expect(getVisibleText(friendDevice, "Moussa Diop")).toBeVisible();

  const doorDevice = await openDevice();
  await signInAs(doorDevice, organizer);
  await doorDevice.goto(`/scanner/${event.id}`);
  await enterCode(doorDevice, ticket.entryCode);
  await expect(getVisibleText(doorDevice, /^Invalid/)).toBeVisible();
});

test("a phone transfer is claimed with the code on the simulator's page", async ({
  page,
  openDevice,
}) => {
  const { event } = await publishEvent();
  const phone = createPayerPhone();
  await openOwnTicket(page, event);
  await pressButton(page, "Transfer to a friend");
  await page.getByRole("textbox", { name: "Phone or e-mail" }).fill(phone);
  await expect(getVisibleText(page, /Country of this number: Côte d’Ivoire/)).toBeVisible();
  await captureState(page, "transfer-national-number");
  await pressButton(page, "Continue");
  await captureState(page, "transfer-confirm-phone");
  await pressButton(page, "Transfer the ticket");
  await expect(getVisibleText(page, "Ticket transferred")).toBeVisible();

  const friendDevice = await openDevice();
  await friendDevice.goto(getSimulatorUrl());
  const sms = friendDevice.locator(`b:text-is("+225${phone}") + span`);
  const [code] = (await sms.innerText()).match(/\d{8}/);
  await captureState(page, "transfer-done-phone");
  await pressButton(page, "Pending transfers");
  await pressButton(page, /^Cancel the transfer to/);

  await openApp(friendDevice, "/wallet");
  await pressButton(friendDevice, "Receive a ticket");
  await friendDevice.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await pressButton(friendDevice, "I already have a code");
  await friendDevice.getByRole("textbox", { name: "8-digit code" }).fill(code);
  await pressButton(friendDevice, "Get my tickets");
  await pressButton(friendDevice, "See my tickets");
  await expectWalletTicket(friendDevice, event);

  await pressButton(page, "Take my ticket back");
  await expect(getVisibleText(page, /already claimed/).first()).toBeVisible();
  await expect(getVisibleText(page, "No pending transfers")).toBeVisible();
  await captureState(page, "transfers-already-claimed");
});

test("a cancelled transfer returns the ticket with a new code", async ({ page }) => {
  const { event } = await publishEvent({
    title:
      "Grande Nuit du Zouglou et du Coupé-Décalé pour les 30 ans de la Scène de la Lagune à Abidjan",
  });
  await openOwnTicket(page, event);
  await pressButton(page, "Transfer to a friend");
  await submitTransfer(page, `+225 ${createPayerPhone()}`);
  await pressButton(page, "See my tickets");
  await captureState(page, "transfers-wallet-header");

  await recoverFromFailure(page, "listUnclaimedTransfers", "transfers", () =>
    pressButton(page, "Pending transfers"),
  );
  await expect(getVisibleText(page, "Cancel the transfer")).toBeVisible();
  await captureState(page, "transfers-list");
  await pressButton(page, /^Cancel the transfer to/);
  await captureState(page, "transfers-cancel");
  await pressButton(page, "Take my ticket back");
  await expect(getVisibleText(page, "No pending transfers")).toBeVisible();
  await captureState(page, "transfers-empty");

  await pressButton(page, "See my tickets");
  await expectWalletTicket(page, event);
});

test("refusals keep the ticket, and a lost response is retried safely", async ({ page }) => {
  const { event } = await publishEvent();
  const friend = await createMember();
  const { member } = await openOwnTicket(page, event, 2);
  await captureState(page, "transfer-ticket-of-two");
  await pressButton(page, "Transfer to a friend");
  await submitTransfer(page, `unknown-${friend.email}`);
  await expect(getVisibleText(page, /No Tamani account/)).toBeVisible();
  await captureState(page, "transfer-unknown-email");
  await submitTransfer(page, member.email);
  await expect(getVisibleText(page, /your own address/)).toBeVisible();

  await enterRecipient(page, friend.email);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /needs a connection/)).toBeVisible();
  await captureState(page, "transfer-offline");
  await page.context().setOffline(false);

  await page.route("**/transferTicket", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, "Transfer the ticket");
  await expect(getVisibleText(page, /may have been sent/)).toBeVisible();
  await captureState(page, "transfer-unknown-outcome");
  await pressButton(page, "Transfer the ticket");
  await pressButton(page, "See my tickets");
  await expect(page.getByRole("button", { name: /, 1 ticket, / })).toBeVisible();
  expect(await readValidQrPayloads(event)).toHaveLength(2);
});

test("a ticket cannot be transferred once its event has started", async ({ page }) => {
  const { event } = await publishEvent({ startsAt: Date.now() - HOUR_MS });
  await openOwnTicket(page, event);
  await expect(getVisibleText(page, "Available offline")).toBeVisible();
  await expect(page.getByRole("button", { name: "Transfer to a friend" })).toBeHidden();
});

test("a guest signs in, then transfers the device's ticket", async ({ page }) => {
  const { event } = await publishEvent();
  const [member, friend] = await Promise.all([createMember(), createMember()]);
  await openApp(page, "/transfers");
  await expect(getVisibleText(page, "Sign in first")).toBeVisible();
  await captureState(page, "transfers-guest");
  const [ticket] = await issueTickets(event, { ownerKey: await getGuestOwnerKey(page) });
  await page.goto(`/tickets/${ticket.id}`);
  await pressButton(page, "Transfer to a friend");
  await captureState(page, "transfer-guest");
  await pressButton(page, "Sign in");
  await continueWithProvider(page, member.email);
  await pressButton(page, "Not now");

  await pressButton(page, "Transfer to a friend");
  await submitTransfer(page, friend.email);
  await pressButton(page, "See my tickets");
  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();
});
