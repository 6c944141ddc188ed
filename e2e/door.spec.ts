import type { Page } from "@playwright/test";
import { getStaffGrantId, MINUTE_MS } from "@tamani/domain";
import { getSalesTotals } from "../functions/src/orders/orderDocument";
import { createCaller } from "../functions/src/runtime/caller";
import { uploadScans } from "../functions/src/scans/uploadScans";
import { getTickets } from "../functions/src/tickets/ticketDocument";
import { getStaffGrants } from "../functions/src/workspace/access";
import { getQrCode, insertTicket } from "../test/ticketDocuments";
import { createMember, signInAs } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { test } from "./support/camera";
import { enterCode } from "./support/door";
import { expect } from "./support/fixtures";
import { buyTickets } from "./support/purchase";
import { captureState } from "./support/screenshots";

const LONG_TITLE =
  "Festival international des musiques urbaines et des arts de la rue d’Abidjan, 12e édition";
const LONG_NAME = "Marie-Bénédicte Affoué N’Guessan-Kouadio";

async function createDoor(title = "Nuit du Zouglou") {
  const [organizer, staff] = await Promise.all([
    createMember({ isOrganizer: true }),
    createMember(),
  ]);
  const { event } = await publishEvent({ organizerId: organizer.id, title });
  const id = getStaffGrantId(event.id, staff.id);
  const grantReference = getStaffGrants(serverContext.firestore).doc(id);
  await grantReference.set({ id, eventId: event.id, userId: staff.id, createdAt: Date.now() });
  return {
    event,
    organizer,
    staff,
    revokeStaff: () => grantReference.delete(),
    addTicket: (overrides = {}) => insertTicket(serverContext, { eventId: event.id, ...overrides }),
  };
}

async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function openScanner(page: Page): Promise<void> {
  await openTab(page, "Profile");
  await pressButton(page, /Scan tickets/);
}

async function setGateName(page: Page, gateName: string): Promise<void> {
  await pressButton(page, "Name this gate");
  await page.getByRole("textbox", { name: "Gate name" }).fill(gateName);
  await captureState(page, "door-gate-name");
  await pressButton(page, "Save");
}

/** Holds the calls of one function until the returned function is called. */
async function holdFunction(page: Page, name: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/${name}`, (route) => released.then(() => route.fallback()));
  return release;
}

async function readStatus(ticketId: string) {
  return (await getTickets(serverContext.firestore).doc(ticketId).get()).get("status");
}

test("the camera admits the wallet's QR code once @check-04", async ({
  page,
  openCameraDevice,
}) => {
  const { event, staff } = await createDoor();
  await buyTickets(page, event);
  const picture = await page.getByRole("img", { name: "Ticket QR code" }).screenshot();
  const gate = await openCameraDevice(picture);
  await signInAs(gate, staff);

  await openScanner(gate);

  await expectText(gate, "Admitted");
  await captureState(gate, "door-admitted");
  await pressButton(gate, "Back");
  await pressButton(gate, /Scan tickets/);
  await expectText(gate, /^Already used at \d\d:\d\d$/);
});

test("with the camera refused, a typed code admits @check-12", async ({ page }) => {
  const { staff, addTicket } = await createDoor();
  const ticket = await addTicket();
  await signInAs(page, staff);
  await openScanner(page);
  await expectText(page, "Offline list updated just now");
  await captureState(page, "door-camera-unasked");

  await pressButton(page, "Allow the camera");

  await expectText(page, "Camera not allowed");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureState(page, "door-camera-denied");
  await pressButton(page, "Enter code");
  await page.getByRole("textbox", { name: "Ticket code" }).fill("7kq2 m9");
  await pressButton(page, "Check ticket");
  await expectText(page, /has 12 letters and digits/);
  await captureState(page, "door-code-entry");
  await pressButton(page, "Close");
  await enterCode(page, ticket.entryCode.toLowerCase().replaceAll("0", "o"));
  await expectText(page, "Admitted");
  await captureState(page, "door-admitted-without-camera");
});

test("staff check tickets online until their access is revoked", async ({ openCameraDevice }) => {
  const { event, staff, addTicket, revokeStaff } = await createDoor(LONG_TITLE);
  await getSalesTotals(serverContext.firestore)
    .doc(event.id)
    .set({ soldCount: 2 }, { merge: true });
  const ticket = await addTicket({ holderName: LONG_NAME, ticketTypeName: "Pass 3 jours VIP" });
  const transferredTicket = await addTicket({ status: "transferred" });
  await addTicket({ holderName: "Aïcha N’Guessan", holderPhone: "+2250544332211" });
  const page = await openCameraDevice();
  await signInAs(page, staff);
  const releaseEvent = await holdFunction(page, "getDoorEvent");
  const releaseList = await holdFunction(page, "getDoorList");
  const releaseScan = await holdFunction(page, "scanTicket");

  await openTab(page, "Profile");
  await expectText(page, /Scan tickets/);
  await captureState(page, "door-profile-section");
  await pressButton(page, /Scan tickets/);
  await captureState(page, "door-loading");
  releaseEvent();
  await expectText(page, /Downloading the list/);
  await captureState(page, "door-downloading");
  await setGateName(page, "Porte B");
  await enterCode(page, ticket.entryCode);
  await expectText(page, "Checking…");
  await captureState(page, "door-checking");
  releaseScan();
  await expectText(page, "Admitted");
  releaseList();
  await expectText(page, "1 / 2 checked in");

  await enterCode(page, ticket.entryCode);
  await expectText(page, "First scan: Porte B");
  await captureState(page, "door-already-used");
  await enterCode(page, transferredTicket.entryCode);
  await expectText(page, "This ticket was transferred to someone else.");
  await captureState(page, "door-invalid");

  await pressButton(page, "Search");
  await captureState(page, "door-search");
  await page.getByRole("searchbox").fill("diop");
  await expectText(page, /No ticket found/);
  await captureState(page, "door-search-empty");
  await page.getByRole("searchbox").fill("nguessan");
  await expectText(page, /^In at/);
  await captureState(page, "door-search-results");
  await pressButton(page, "Admit Aïcha N’Guessan");
  await expectText(page, "2 / 2 checked in");

  await revokeStaff();
  await page.reload();
  await expectText(page, "No access to this scanner");
  await captureState(page, "door-no-access");
});

test("a gate without a network admits once, restarts and syncs", async ({ openCameraDevice }) => {
  const { staff, addTicket } = await createDoor();
  const ticket = await addTicket();
  const page = await openCameraDevice();
  await signInAs(page, staff);
  await openScanner(page);
  await expectText(page, "Offline list updated just now");
  await captureState(page, "door-ready");
  // The query cache, which holds the member's door events, is written with a delay.
  await page.waitForFunction(() =>
    localStorage.getItem("tamani.cache.v1")?.includes("listDoorEvents"),
  );
  const unblockBackend = await blockBackend(page);
  await page.goto("/");
  await openScanner(page);

  await enterCode(page, ticket.entryCode);
  await expectText(page, "Admitted");
  await captureState(page, "door-offline-admitted");
  await enterCode(page, "000000000000");
  await expectText(page, /not in the list downloaded on/);
  await captureState(page, "door-offline-not-listed");
  await page.reload();
  await enterCode(page, ticket.entryCode);
  await expectText(page, /^Already used at/);
  await expectText(page, "1 to sync");
  expect(await readStatus(ticket.id)).toBe("valid");

  await unblockBackend();
  await expect.poll(() => readStatus(ticket.id), { timeout: 60_000 }).toBe("used");
  await expect(getVisibleText(page, "1 to sync")).toBeHidden();
});

test("without a list, the scanner says what it cannot do", async ({ page }) => {
  const { event, staff } = await createDoor();
  await openApp(page, `/scanner/${event.id}`);
  await expectText(page, "Sign in to scan");
  await captureState(page, "door-signed-out");
  await signInAs(page, staff);
  await openTab(page, "Profile");
  await expectText(page, /Scan tickets/);
  await page.route(/\/(getDoorList|scanTicket)$/, (route) => route.abort());

  await page.context().setOffline(true);
  await pressButton(page, /Scan tickets/);
  await expectText(page, "List not downloaded");
  await captureState(page, "door-no-list");
  await page.context().setOffline(false);
  await expectText(page, /List incomplete/);
  await enterCode(page, "000000000000");

  await expectText(page, "Ticket not checked");
  await captureState(page, "door-not-checked");
});

test("the organizer sees the conflicts of offline gates", async ({ page }) => {
  const { event, organizer, staff, addTicket } = await createDoor();
  await signInAs(page, organizer);
  await page.goto(`/organizer/events/${event.id}`);
  await page.getByText("Conflicts", { exact: true }).click();
  await expectText(page, "No conflicts");
  await captureState(page, "door-conflicts-empty");
  const sharedTicket = await addTicket({ holderName: LONG_NAME });
  const transferredTicket = await addTicket({ status: "transferred" });
  const scans = [sharedTicket, sharedTicket, transferredTicket].map((ticket, index) => ({
    scanId: `scan${index}`,
    code: getQrCode(ticket),
    gateName: `Porte ${index + 1}`,
    scannedAt: Date.now() - (30 - 7 * index) * MINUTE_MS,
  }));
  const caller = createCaller(staff.id, "gate", "127.0.0.1");
  await uploadScans(serverContext, caller, { eventId: event.id, scans });

  await page.getByText("Statistics", { exact: true }).click();
  await page.getByText("Conflicts", { exact: true }).click();

  await expectText(page, "First scan: Porte 1");
  await expectText(page, "Later scan: Porte 2");
  await expectText(page, "Let in offline: Porte 3");
  await captureState(page, "door-conflicts");
});
