import { DAY_MS } from "@tamani/domain";
import { getEvents, getEventSecrets, getTicketTypes } from "../functions/src/events/collections";
import { signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { waitForCachedText } from "./support/discovery";
import { holdFirestore } from "./support/firestore";
import { expect, test } from "./support/fixtures";
import { buyTickets } from "./support/purchase";
import { captureState } from "./support/screenshots";

const { firestore } = serverContext;
const LONG_TITLE =
  "Grande nuit internationale des musiques mandingues et des percussions d’Afrique de l’Ouest";

test("a deep link opens the event, and Buy leads to Checkout unless offline", async ({
  page,
  context,
}) => {
  await openApp(page, "/events/nuit-du-zouglou");
  await expect(getVisibleText(page, "Ébrié Live")).toBeVisible();
  await waitForCachedText(page, "Prévente");
  await captureState(page, "event-detail");

  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Buy" })).toBeDisabled();
  await captureState(page, "event-offline");
  await context.setOffline(false);
  await pressButton(page, "Buy");

  await expect(page).toHaveURL(/\/events\/nuit-du-zouglou\/checkout/);
});

test("an open event follows its stock and its status without a refresh", async ({ page }) => {
  const { event, ticketType } = await publishEvent({
    title: LONG_TITLE,
    coverImageId: null,
    cityId: "gabu",
  });
  const eventReference = getEvents(firestore).doc(event.id);
  const ticketTypeReference = getTicketTypes(firestore, event.id).doc(ticketType.id);
  await openApp(page, `/events/${event.id}`);
  await expect(getVisibleText(page, "100 tickets left")).toBeVisible();

  await ticketTypeReference.update({ allocatedCount: 97 });
  await expect(getVisibleText(page, "Only 3 left")).toBeVisible();
  await captureState(page, "event-long-title-no-image");

  await ticketTypeReference.update({ allocatedCount: 100 });
  await expect(getVisibleText(page, "This event is sold out")).toBeVisible();
  await captureState(page, "event-sold-out");

  await eventReference.update({ startsAt: Date.now() - 2 * DAY_MS, endsAt: Date.now() - DAY_MS });
  await expect(getVisibleText(page, "This event has ended")).toBeVisible();
  await captureState(page, "event-ended");

  await eventReference.update({ status: "cancelled" });
  await expect(getVisibleText(page, "Event cancelled")).toBeVisible();
  await captureState(page, "event-cancelled");
});

test("an online event shows its link only to someone with access", async ({ page, openDevice }) => {
  const organizer = await signInAsNewMember(page);
  const onlineUrl = "https://live.example.com/atelier";
  const { event } = await publishEvent(
    { title: "Atelier balafon", mode: "online", category: "other", cityId: "gabu", minPriceXof: 0 },
    { priceXof: 0 },
  );
  await getEventSecrets(firestore).doc(event.id).set({ organizerId: organizer.id, onlineUrl });
  const guestPage = await openDevice();

  await openApp(page, `/events/${event.id}`);
  await openApp(guestPage, `/events/${event.id}`);

  await expect(getVisibleText(page, onlineUrl)).toBeVisible();
  await captureState(page, "event-online-link");
  await expect(guestPage.getByRole("button", { name: "Reserve" })).toBeVisible();
  await expect(getVisibleText(guestPage, "The link is for ticket holders only.")).toBeVisible();
  await captureState(guestPage, "event-online-locked");
});

test("a guest's ticket reveals an online event's link", async ({ page }) => {
  const onlineUrl = "https://live.example.com/kora";
  const { event } = await publishEvent({ mode: "online" });
  await getEventSecrets(firestore).doc(event.id).set({ organizerId: event.organizerId, onlineUrl });
  await buyTickets(page, event);

  await page.goto(`/events/${event.id}`);

  await expect(getVisibleText(page, onlineUrl)).toBeVisible();
});

test("an event shows its loading, error and offline states", async ({ page, context }) => {
  await holdFirestore(page);
  await openApp(page, "/events/nuit-du-zouglou");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "event-loading");

  await blockBackend(page);
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "event-error");

  await context.setOffline(true);
  await expect(getVisibleText(page, "No connection")).toBeVisible();
  await captureState(page, "event-offline-empty");

  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "Nuit du Zouglou" })).toBeVisible();
});

test("a link to an unknown event leads on to Search", async ({ page }) => {
  await openApp(page, "/events/unknown");
  await expect(getVisibleText(page, "Event not found")).toBeVisible();
  await captureState(page, "event-not-found");

  await pressButton(page, "Find an event");

  await expect(page.getByRole("searchbox", { name: "Title, artist or venue" })).toBeVisible();
});
