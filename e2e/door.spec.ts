import type { Page } from "@playwright/test";
import { DAY_MS, getStaffGrantId, MINUTE_MS, type Event } from "@tamani/domain";
import { getSalesTotals } from "../functions/src/orders/orderDocument";
import { createCaller } from "../functions/src/runtime/caller";
import { uploadScans } from "../functions/src/scans/uploadScans";
import { getTickets } from "../functions/src/tickets/ticketDocument";
import { getStaffGrants } from "../functions/src/workspace/access";
import { getQrCode, insertTicket } from "../test/ticketDocuments";
import { createMember, signInAs } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { denyCameraPermanently, test } from "./support/camera";
import { chooseOption } from "./support/discovery";
import { enterCode } from "./support/door";
import { expect } from "./support/fixtures";
import { holdFunctionCalls } from "./support/functionCalls";
import { buyTickets } from "./support/purchase";
import { captureState } from "./support/screenshots";
import { expectState, recoverFromFailure } from "./support/states";

const LONG_TITLE =
  "Festival international des musiques urbaines et des arts de la rue d’Abidjan, 12e édition";
const LONG_NAME = "Marie-Bénédicte Affoué N’Guessan-Kouadio";

async function createDoor(eventOverrides: Partial<Event> = {}) {
  const [organizer, staff] = await Promise.all([
    createMember({ isOrganizer: true }),
    createMember(),
  ]);
  const { event } = await publishEvent({ organizerId: organizer.id, ...eventOverrides });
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

function setSoldCount(event: Event, soldCount: number) {
  return getSalesTotals(serverContext.firestore).doc(event.id).set({ soldCount }, { merge: true });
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

  await expectState(gate, "Admitted", "door-admitted");
  await pressButton(gate, "Back");
  await pressButton(gate, /Scan tickets/);
  await expectText(gate, /^Already used at \d\d:\d\d$/);
});

test("with the camera refused, a typed code admits @check-12", async ({ page }) => {
  const { staff, addTicket } = await createDoor();
  const ticket = await addTicket();
  await signInAs(page, staff);
  await openScanner(page);
  await expectState(page, "Offline list updated just now", "door-camera-unasked");

  await pressButton(page, "Allow the camera");

  await expectText(page, "Camera not allowed");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
  await captureState(page, "door-camera-denied");
  await pressButton(page, "Enter code");
  await page.getByRole("textbox", { name: "Ticket code" }).fill("7kq2 m9");
  await pressButton(page, "Check ticket");
  await expectState(page, /has 12 letters and digits/, "door-code-entry");
  await pressButton(page, "Close");
  await enterCode(page, ticket.entryCode.toLowerCase().replaceAll("0", "o"));
  await expectState(page, "Admitted", "door-admitted-without-camera");
});

test("a camera refused for good leads to the settings", async ({ page }) => {
  const { staff } = await createDoor();
  await denyCameraPermanently(page);
  await signInAs(page, staff);
  await openScanner(page);

  await pressButton(page, "Allow the camera");

  await expectState(page, "Camera blocked", "door-camera-blocked");
  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
});

test("a camera that does not start says so", async ({ page, context }) => {
  const { staff } = await createDoor();
  // Only `openCameraDevice` has a camera behind the permission.
  await context.grantPermissions(["camera"]);
  await signInAs(page, staff);

  await openScanner(page);

  await expectState(page, "Camera unavailable", "door-camera-failed");
});

test("staff check tickets online until their access is revoked", async ({ openCameraDevice }) => {
  const { event, staff, addTicket, revokeStaff } = await createDoor({ title: LONG_TITLE });
  await setSoldCount(event, 2);
  const ticket = await addTicket({ holderName: LONG_NAME, ticketTypeName: "Pass 3 jours VIP" });
  const transferredTicket = await addTicket({ status: "transferred" });
  await addTicket({ holderName: "Aïcha N’Guessan", holderPhone: "+2250544332211" });
  const page = await openCameraDevice();
  await signInAs(page, staff);
  const releaseList = await holdFunctionCalls(page, "getDoorList");
  const releaseScan = await holdFunctionCalls(page, "scanTicket");

  await openTab(page, "Profile");
  await expectState(page, /Scan tickets/, "door-profile-section");
  await recoverFromFailure(page, "getDoorEvent", "door", () => pressButton(page, /Scan tickets/));
  await expectState(page, /Downloading the list/, "door-downloading");
  await setGateName(page, "Porte B");
  await enterCode(page, ticket.entryCode);
  await expectState(page, "Checking…", "door-checking");
  releaseScan();
  await expectText(page, "Admitted");
  releaseList();
  await expectText(page, "1 / 2 checked in");

  await enterCode(page, ticket.entryCode);
  await expectState(page, "First scan: Porte B", "door-already-used");
  await enterCode(page, transferredTicket.entryCode);
  await expectState(page, "This ticket was transferred to someone else.", "door-invalid");

  await pressButton(page, "Search");
  await captureState(page, "door-search");
  await recoverFromFailure(page, "searchDoorAttendees", "door-search", () =>
    page.getByRole("searchbox").fill("diop"),
  );
  await expectState(page, /No ticket found/, "door-search-empty");
  await page.getByRole("searchbox").fill("nguessan");
  await expectState(page, /^In at/, "door-search-results");
  await page.getByRole("searchbox").fill("05 44 33 22 11");
  await expect(getVisibleText(page, LONG_NAME)).toBeHidden();
  await pressButton(page, "Admit Aïcha N’Guessan");
  await expectText(page, "2 / 2 checked in");

  await revokeStaff();
  await page.reload();
  await expectState(page, "No access to this scanner", "door-no-access");
});

test("a gate without a network admits once, restarts and syncs", async ({ openCameraDevice }) => {
  const { staff, addTicket } = await createDoor();
  const ticket = await addTicket();
  const page = await openCameraDevice();
  await signInAs(page, staff);
  await openScanner(page);
  await expectState(page, "Offline list updated just now", "door-ready");
  // The query cache, which holds the member's door events, is written with a delay.
  await page.waitForFunction(() =>
    localStorage.getItem("tamani.cache.v1")?.includes("listDoorEvents"),
  );
  const unblockBackend = await blockBackend(page);
  await page.goto("/");
  await openScanner(page);

  await enterCode(page, ticket.entryCode);
  await expectState(page, "Admitted", "door-offline-admitted");
  await enterCode(page, "000000000000");
  await expectState(page, /not in the list downloaded on/, "door-offline-not-listed");
  await page.reload();
  await enterCode(page, ticket.entryCode);
  await expectText(page, /^Already used at/);
  await expectText(page, "1 to sync");
  expect(await readStatus(ticket.id)).toBe("valid");

  await unblockBackend();
  await expect.poll(() => readStatus(ticket.id), { timeout: 60_000 }).toBe("used");
  await expect(getVisibleText(page, "1 to sync")).toBeHidden();
});

test("the scans of revoked staff are sent by the next team member", async ({ page, context }) => {
  const { organizer, staff, addTicket, revokeStaff } = await createDoor();
  const ticket = await addTicket();
  await signInAs(page, staff);
  await openScanner(page);
  await expectText(page, "Offline list updated just now");
  await context.setOffline(true);
  await pressButton(page, "Search");
  await expectState(page, /Search needs a connection/, "door-search-offline");
  await pressButton(page, "Close");
  await enterCode(page, ticket.entryCode);
  await expectText(page, "1 to sync");

  await revokeStaff();
  await context.setOffline(false);
  await expectState(page, /1 entry is still on this phone/, "door-no-access-queued");
  await pressButton(page, "Back");
  await pressButton(page, "Sign out");
  await pressButton(page, "Yes, sign out");
  await expectText(page, "You are a guest");
  await signInAs(page, organizer);

  await expect.poll(() => readStatus(ticket.id), { timeout: 60_000 }).toBe("used");
});

test("the scanner of a cancelled event refuses a valid ticket", async ({ page }) => {
  const { event, staff, addTicket } = await createDoor({ status: "cancelled" });
  const ticket = await addTicket();
  await signInAs(page, staff);
  await page.goto(`/scanner/${event.id}`);
  await expectText(page, "Event cancelled: every ticket is refused.");

  await enterCode(page, ticket.entryCode);

  await expectState(page, "This ticket was cancelled.", "door-event-cancelled");
});

test("an ended event and a very large one are scanned online only", async ({ page }) => {
  const endsAt = Date.now() - DAY_MS;
  const { event, organizer } = await createDoor({ startsAt: endsAt - DAY_MS, endsAt });
  const { event: largeEvent } = await publishEvent({ organizerId: organizer.id });
  await setSoldCount(largeEvent, 80_000);
  await signInAs(page, organizer);

  await page.goto(`/scanner/${event.id}`);
  await expectState(page, /^Event ended/, "door-event-ended");
  await page.goto(`/scanner/${largeEvent.id}`);
  await expectState(page, /works only with a connection/, "door-list-too-large");
});

test("without a list, the scanner says what it cannot do", async ({ page }) => {
  const { event, staff } = await createDoor();
  await openApp(page, `/scanner/${event.id}`);
  await expectState(page, "Sign in to scan", "door-signed-out");
  await signInAs(page, staff);
  await openTab(page, "Profile");
  await expectText(page, /Scan tickets/);
  await page.route(/\/(getDoorList|scanTicket)$/, (route) => route.abort());

  await page.context().setOffline(true);
  await pressButton(page, /Scan tickets/);
  await expectState(page, "List not downloaded", "door-no-list");
  await page.context().setOffline(false);
  await expectText(page, /List incomplete/);
  await enterCode(page, "000000000000");

  await expectState(page, "Ticket not checked", "door-not-checked");
});

test("the organizer sees the conflicts of offline gates", async ({ page }) => {
  const { event, organizer, staff, addTicket } = await createDoor();
  await signInAs(page, organizer);
  await page.goto(`/organizer/events/${event.id}`);
  await recoverFromFailure(page, "listScanConflicts", "door-conflicts", () =>
    chooseOption(page, "Conflicts"),
  );
  await expectState(page, "No conflicts", "door-conflicts-empty");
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

  await chooseOption(page, "Statistics");
  await chooseOption(page, "Conflicts");

  await expectText(page, "First scan: Porte 1");
  await expectText(page, "Later scan: Porte 2");
  await expectState(page, "Let in offline: Porte 3", "door-conflicts");
});

test("a list download that the server refuses can be retried", async ({ page }) => {
  const { staff } = await createDoor();
  await signInAs(page, staff);
  const error = { status: "RESOURCE_EXHAUSTED", details: { code: "RATE_LIMITED", details: {} } };
  await page.route("**/getDoorList", (route) => route.fulfill({ status: 429, json: { error } }));
  await openScanner(page);
  await expectState(page, /Too many attempts/, "door-list-refused");

  await page.unroute("**/getDoorList");
  await pressButton(page, "Try again");

  await expectText(page, /Offline list updated/);
});
