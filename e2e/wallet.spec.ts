import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { DAY_MS, HOUR_MS } from "@tamani/domain";
import { getEvents, getEventSecrets } from "../functions/src/events/collections";
import { getSimulatorUrl } from "../dev/addresses";
import { signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { holdFunctionCalls } from "./support/functionCalls";
import { buyTickets } from "./support/purchase";
import { decodeQrCode } from "./support/qrCode";
import { captureState } from "./support/screenshots";
import { getGuestOwnerKey, issueTickets, listQrPayloads } from "./support/wallet";

const LONG_TITLE =
  "Grande nuit internationale des musiques mandingues et des percussions de la lagune Ébrié";

/** Gives the device's guest one order of tickets, and opens the first. */
async function openNewTicket(page: Page, { event = {}, ticket = {}, ticketCount = 1 } = {}) {
  const published = await publishEvent(event);
  await openApp(page, "/wallet");
  const ownerKey = await getGuestOwnerKey(page);
  const tickets = await issueTickets(published.event, { ownerKey, ...ticket }, ticketCount);
  const [firstTicketId] = tickets.map(({ id }) => id).sort();
  await page.goto(`/tickets/${firstTicketId}`);
  await expect(getVisibleText(page, "Holder").first()).toBeVisible();
  return published.event;
}

async function expectQrCode(page: Page, qrPayload: string) {
  await expect.poll(() => decodeQrCode(page)).toBe(qrPayload);
}

test("a paid ticket's QR code shows after a restart with the backend unreachable @check-11", async ({
  page,
}) => {
  const { event } = await publishEvent();
  await buyTickets(page, event);
  await blockBackend(page);
  await page.goto("/wallet");
  await expect(getVisibleText(page, /This list could not be updated/)).toBeVisible();
  await captureState(page, "wallet-sync-failed");
  await page.context().setOffline(true);
  await captureState(page, "wallet-offline");
  await pressButton(page, /Nuit du Zouglou, 1 ticket/);
  await expectQrCode(page, (await listQrPayloads(event))[0]);
});

test("a member's stored ticket shows while Auth is unreachable", async ({ page }) => {
  const { event } = await publishEvent();
  const { id } = await signInAsNewMember(page);
  await issueTickets(event, { ownerKey: `user:${id}`, holderUserId: id });
  await page.goto("/wallet");
  await pressButton(page, /Nuit du Zouglou, 1 ticket/);
  await expect(page).toHaveURL(/\/tickets\//);
  await blockBackend(page);
  await page.reload();
  await expectQrCode(page, (await listQrPayloads(event))[0]);
});

test("each ticket of an order decodes to its own payload, in both themes and enlarged", async ({
  page,
}) => {
  const event = await openNewTicket(page, { ticketCount: 2 });
  const [firstPayload, secondPayload] = await listQrPayloads(event);
  await expectQrCode(page, firstPayload);
  await captureState(page, "ticket-valid");

  await page.mouse.move(195, 300);
  await page.mouse.wheel(390, 0);
  await expect(getVisibleText(page, "Ticket 2 of 2")).toBeVisible();
  await expectQrCode(page, secondPayload);
  await page.emulateMedia({ colorScheme: "dark" });
  await page.reload();
  await expectQrCode(page, secondPayload);

  await pressButton(page, "Previous ticket");
  await expectQrCode(page, firstPayload);
  await pressButton(page, "Enlarge the QR code");
  await expect(getVisibleText(page, "Show this code at the entrance.")).toBeVisible();
  await expectQrCode(page, firstPayload);
  await captureState(page, "ticket-enlarged");
});

test("the whole QR code shows without scrolling on a short screen", async ({ page }) => {
  // A 320 × 640 phone, less its status and navigation bars.
  await page.setViewportSize({ width: 320, height: 568 });
  const event = await openNewTicket(page, { event: { title: LONG_TITLE }, ticketCount: 2 });
  await expectQrCode(page, (await listQrPayloads(event))[0]);
});

test("the shared PDF holds the QR code and shows users' text as text", async ({
  page,
  openDevice,
}) => {
  const holderName = `Aïcha <b>"Mimi"</b> N’Guessan & Cie`;
  const event = await openNewTicket(page, {
    event: { title: LONG_TITLE, coverImageId: null },
    ticket: { holderName },
  });
  await captureState(page, "ticket-long-title");
  const download = page.waitForEvent("download");
  await pressButton(page, "Share as PDF");

  const printedPage = await openDevice();
  await printedPage.setViewportSize({ width: 612, height: 792 });
  await printedPage.setContent(await readFile(await (await download).path(), "utf8"));
  await expect(printedPage.getByText(holderName)).toBeVisible();
  await expectQrCode(printedPage, (await listQrPayloads(event))[0]);
});

test("the holder of an online ticket opens the event's link", async ({ page }) => {
  const { id, organizerId } = await openNewTicket(page, { event: { mode: "online", venue: null } });
  const onlineUrl = `${getSimulatorUrl()}/?event=${id}`;
  await getEventSecrets(serverContext.firestore).doc(id).set({ organizerId, onlineUrl });
  await captureState(page, "ticket-online");
  const openedPage = page.context().waitForEvent("page");
  await pressButton(page, "Join online");
  await expect(await openedPage).toHaveURL(onlineUrl);
  await (await openedPage).close();

  await getEvents(serverContext.firestore).doc(id).update({ status: "cancelled" });
  await pressButton(page, "Join online");
  await expect(getVisibleText(page, "This ticket was transferred or cancelled.")).toBeVisible();
  await captureState(page, "ticket-online-error");
});

test("the wallet groups tickets by event and period, with their statuses", async ({ page }) => {
  await openApp(page, "/wallet");
  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();
  await captureState(page, "wallet-empty");
  await page.getByRole("radio", { name: "Past" }).click();
  await expect(getVisibleText(page, "No past events yet")).toBeVisible();
  await captureState(page, "wallet-past-empty");

  const ownerKey = await getGuestOwnerKey(page);
  const createTimes = (dayCount: number) => {
    const startsAt = Date.now() + dayCount * DAY_MS;
    return { startsAt, endsAt: startsAt + 3 * HOUR_MS };
  };
  const concert = await publishEvent();
  const festival = await publishEvent({
    title: LONG_TITLE,
    category: "festival",
    ...createTimes(20),
  });
  const show = await publishEvent({ title: "Abidjan rit", category: "show", ...createTimes(-5) });
  await issueTickets(concert.event, { ownerKey }, 2);
  await issueTickets(concert.event, { ownerKey, ticketTypeName: "VIP" });
  await issueTickets(festival.event, { ownerKey, status: "cancelled" });
  await issueTickets(show.event, { ownerKey, status: "used", usedAt: show.event.startsAt });
  await page.reload();

  await expect(getVisibleText(page, "Abidjan rit")).toBeVisible();
  await captureState(page, "wallet-past");
  await pressButton(page, /Abidjan rit/);
  await expect(getVisibleText(page, "Already scanned")).toBeVisible();
  await captureState(page, "ticket-used");
  await pressButton(page, "Back");

  await page.getByRole("radio", { name: "Upcoming" }).click();
  await expect(page.getByRole("button", { name: /Nuit du Zouglou/ })).toHaveCount(2);
  await expect(getVisibleText(page, "Nuit du Zouglou")).toHaveCount(1);
  await captureState(page, "wallet-upcoming");
  await pressButton(page, /Grande nuit/);
  await expect(getVisibleText(page, "Ticket cancelled")).toBeVisible();
  await captureState(page, "ticket-cancelled");
});

test("a link to someone else's ticket is not found, once the server can say so", async ({
  page,
}) => {
  const [ticket] = await issueTickets((await publishEvent()).event, { ownerKey: "user:other" });
  const unblockBackend = await blockBackend(page);
  await openApp(page, `/tickets/${ticket.id}`);
  await expect(getVisibleText(page, "Couldn’t load")).toBeVisible();
  await captureState(page, "ticket-error");
  await unblockBackend();
  await pressButton(page, "Try again");
  await expect(getVisibleText(page, "Ticket not found")).toBeVisible();
  await captureState(page, "ticket-not-found");
});

test("a link to a ticket that is not stored yet loads it", async ({ page }) => {
  const { event } = await publishEvent();
  await openApp(page, "/wallet");
  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();
  const [ticket] = await issueTickets(event, { ownerKey: await getGuestOwnerKey(page) });
  const releaseTickets = await holdFunctionCalls(page, "listTickets");
  await page.goto(`/tickets/${ticket.id}`);
  await expect(page.getByRole("heading", { name: "Ticket", exact: true })).toBeVisible();
  await captureState(page, "ticket-loading");
  releaseTickets();
  await expect(getVisibleText(page, "Available offline")).toBeVisible();
});

test("a wallet that has never synced shows its loading and error states", async ({ page }) => {
  let loseConnection;
  const connectionLoss = new Promise((resolve) => (loseConnection = resolve));
  await page.route("**/listTickets", (route) => connectionLoss.then(() => route.abort()));
  await openApp(page, "/wallet");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureState(page, "wallet-loading");
  loseConnection();
  await expect(getVisibleText(page, "Couldn’t load")).toBeVisible();
  await captureState(page, "wallet-error");
});
