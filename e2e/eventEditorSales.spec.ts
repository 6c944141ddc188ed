import { DAY_MS, HOUR_MS } from "@tamani/domain";
import { getTicketTypes } from "../functions/src/events/collections";
import { getVisibleText, openApp, pressButton } from "./support/app";
import { runScheduledJobs, serverContext } from "./support/backend";
import { chooseOption } from "./support/discovery";
import { captureField, getTextbox, openEventDetails, signInWithOwnEvent } from "./support/editor";
import { holdFirestore } from "./support/firestore";
import { expect, test } from "./support/fixtures";
import { buyTickets, listEventOrders } from "./support/purchase";
import { captureState } from "./support/screenshots";
import { createPayerPhone } from "./support/simulator";
import { listSmsTexts } from "./support/sms";
import { expectState, recoverFromFailure } from "./support/states";

const LONG_TITLE =
  "Grande nuit des musiques mandingues et du zouglou, avec les orchestres de toute la lagune";

async function waitForSms(phone: string, text: string): Promise<void> {
  await expect(async () => {
    await runScheduledJobs();
    expect((await listSmsTexts(phone)).join("\n")).toContain(text);
  }).toPass();
}

test("a new venue reaches a ticket that is already sold", async ({ page, openDevice }) => {
  const event = await signInWithOwnEvent(page);
  const buyerPage = await openDevice();
  const phone = `+225${createPayerPhone()}`;
  await buyTickets(buyerPage, event, { quantity: 2, phone });
  await openEventDetails(page, event);
  await expect(getVisibleText(page, "2 of 100 taken")).toBeVisible();
  await captureState(page, "details-published");

  await pressButton(page, "Edit event");
  await expect(getVisibleText(page, /Tickets have been sold/)).toBeVisible();
  await captureState(page, "editor-published");
  await getTextbox(page, "Capacity").fill("1");
  await pressButton(page, "Save changes");
  await expect(page.getByRole("alert").filter({ hasText: "minimum capacity is 2" })).toBeVisible();
  await captureField(page, "Capacity", "editor-capacity-refused");
  await getTextbox(page, "Capacity").fill("2");
  await getTextbox(page, "Venue name").fill("Palais de la Culture");
  await pressButton(page, "Save changes");

  await expect(getVisibleText(page, "2 of 2 taken")).toBeVisible();
  await waitForSms(phone, "Palais de la Culture");
  await buyerPage.reload();
  await expect(getVisibleText(buyerPage, /Palais de la Culture/).first()).toBeVisible();
});

test("cancelling refunds the buyer and tells them by SMS", async ({ page, openDevice }) => {
  const event = await signInWithOwnEvent(page, { title: LONG_TITLE, coverImageId: null });
  const phone = `+225${createPayerPhone()}`;
  await buyTickets(await openDevice(), event, { quantity: 2, phone });
  await openEventDetails(page, event);

  await recoverFromFailure(page, "previewEventCancellation", "details-cancel", () =>
    pressButton(page, "Cancel event"),
  );
  await expect(page.getByRole("dialog").getByText("10,000 F CFA")).toBeVisible();
  await captureState(page, "details-cancel");
  await pressButton(page, "Cancel permanently");
  const progressTitle = getVisibleText(page, /^Cancellation (in progress|complete)$/);
  await expect(progressTitle).toBeInViewport();
  await captureState(page, "details-cancelling");

  await waitForSms(phone, "is cancelled");
  await expect(progressTitle).toHaveText("Cancellation complete");
  await captureState(page, "details-cancelled");
  expect(await listEventOrders(event)).toMatchObject([{ refundReason: "CANCELLED" }]);
  await chooseOption(page, "Statistics");
  await getVisibleText(page, "−10,000 F CFA").scrollIntoViewIfNeeded();
  await captureState(page, "workspace-statement-refunded");
  await chooseOption(page, "Attendees");
  await expectState(page, /^Cancelled$/, "workspace-attendees-cancelled");
  await openApp(page, `/organizer/event-editor?eventId=${event.id}`);
  await expect(getVisibleText(page, "This event can’t be edited")).toBeVisible();
  await captureState(page, "editor-closed");
});

test("a published event's form waits for the network", async ({ page, context }) => {
  await openEventDetails(page, await signInWithOwnEvent(page));
  await context.setOffline(true);

  await pressButton(page, "Edit event");
  await expectState(page, "No connection", "editor-stored-offline");
  await context.setOffline(false);

  await expect(getTextbox(page, "Title")).toHaveValue("Nuit du Zouglou");
});

test("a ticket type that is ordered during its removal can be restored", async ({ page }) => {
  const event = await signInWithOwnEvent(page);
  const ticketTypes = getTicketTypes(serverContext.firestore, event.id);
  const [standardType] = (await ticketTypes.get()).docs;
  await ticketTypes
    .doc("vip")
    .set({ ...standardType.data(), id: "vip", name: "VIP", sortIndex: 1 });
  await openApp(page, `/organizer/event-editor?eventId=${event.id}`);
  await pressButton(page, "Remove ticket type 2");
  await ticketTypes.doc("vip").update({ allocatedCount: 1 });

  await pressButton(page, "Save changes");
  await page.getByRole("button", { name: "Restore it" }).scrollIntoViewIfNeeded();
  await captureState(page, "editor-ticket-type-ordered");
  await pressButton(page, "Restore it");

  await expect(getTextbox(page, "Capacity")).toHaveCount(2);
});

test("an ended event can be neither edited nor cancelled", async ({ page }) => {
  const startsAt = Date.now() - DAY_MS;
  const event = await signInWithOwnEvent(page, { startsAt, endsAt: startsAt + HOUR_MS });
  await openEventDetails(page, event);

  await expectState(page, "0 of 100 taken", "details-ended");
  await expect(page.getByRole("button", { name: /^(Edit|Cancel) event$/ })).toHaveCount(0);
});

test("the stock in Details waits for the network", async ({ page, context }) => {
  const event = await signInWithOwnEvent(page);
  await openApp(page, `/organizer/events/${event.id}`);
  await expect(page.getByRole("radio", { name: "Details" })).toBeVisible();
  await holdFirestore(page);

  await chooseOption(page, "Details");
  const skeleton = page.getByRole("progressbar", { name: "Loading" });
  await skeleton.scrollIntoViewIfNeeded();
  await captureState(page, "details-stock-loading");
  await context.setOffline(true);

  await expectState(page, "No connection", "details-stock-offline");
});
