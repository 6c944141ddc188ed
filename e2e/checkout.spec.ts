import type { Page } from "@playwright/test";
import { HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { getEvents, getTicketTypes } from "../functions/src/events/collections";
import { createId } from "../test/builders";
import { continueWithProvider, createMember, signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { holdFirestore } from "./support/firestore";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import {
  buyTickets,
  chooseQuantity,
  fillCheckout,
  listEventOrders,
  openCheckout,
  waitForTicket,
} from "./support/purchase";
import { captureState } from "./support/screenshots";
import { listDebits } from "./support/simulator";

const LONG_TITLE =
  "Grande nuit internationale des musiques urbaines et traditionnelles de la lagune Ébrié 2027";

async function expectTwoValidTickets(page: Page) {
  await expect(getVisibleText(page, "Ticket 1 of 2")).toBeVisible();
  await expect(page.getByRole("img", { name: "Ticket QR code" }).first()).toBeInViewport();
  await pressButton(page, "Next ticket");
  await expect(getVisibleText(page, "Ticket 2 of 2")).toBeVisible();
  await expect(page.getByRole("img", { name: "Ticket QR code" }).last()).toBeInViewport();
}

test("a member buys two tickets with MTN @check-02", async ({ page }) => {
  const { event } = await publishEvent();
  await signInAsNewMember(page);
  await buyTickets(page, event, { quantity: 2 });
  await expectTwoValidTickets(page);

  await pressButton(page, "Back");
  await openTab(page, "Tickets");
  await expect(page.getByRole("button", { name: /2 tickets, Standard, Valid/ })).toBeVisible();
  await page.getByRole("radio", { name: "History" }).click();
  await expect(page.getByRole("button", { name: /10,000\sF\sCFA, Paid/ })).toBeVisible();
});

test("a guest buys two tickets from Home, and Back skips checkout", async ({ page }) => {
  const startsAt = Date.now() + HOUR_MS;
  const title = `Nuit de l’Aïr ${createId()}`;
  await publishEvent({ title, cityId: "zinder", startsAt, endsAt: startsAt + MINUTE_MS });
  await page.addInitScript(() => {
    const selection = { cityId: "zinder", source: "picker" };
    localStorage.setItem("tamani.store.city.v1", JSON.stringify(selection));
  });
  await openApp(page);
  await page.getByRole("button", { name: title }).first().click();
  await pressButton(page, "Buy");
  await fillCheckout(page, { quantity: 2 });
  await pressButton(page, "Pay");
  await waitForTicket(page);
  await expectTwoValidTickets(page);

  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: "Buy", exact: true })).toBeVisible();
});

test("checkout explains each invalid field and keeps the values", async ({ page }) => {
  const { event, ticketType } = await publishEvent();
  const ticketTypes = getTicketTypes(serverContext.firestore, event.id);
  for (const type of [
    { id: "vip", name: "VIP", sortIndex: 1, priceXof: 25_000, allocatedCount: 94 },
    { id: "lounge", name: "Carré Or", sortIndex: 2, priceXof: 100_000, allocatedCount: 100 },
  ])
    await ticketTypes.doc(type.id).set({ ...ticketType, ...type });
  await openCheckout(page, event);
  await expect(page.getByRole("radio", { name: /Carré Or.*Sold out/ })).toBeDisabled();
  await captureState(page, "checkout-tickets");

  await chooseQuantity(page, 2);
  await expect(page.getByRole("radio", { name: "Wave" })).toBeVisible();
  await page.getByRole("textbox", { name: "Mobile money number" }).fill("01 23 45 67");
  await pressButton(page, "Pay");
  await expect(getVisibleText(page, "Choose an operator.")).toBeVisible();
  await expect(getVisibleText(page, /10 digits/)).toBeVisible();
  await captureState(page, "checkout-errors");

  await pressButton(page, /^Country/);
  await captureState(page, "checkout-country");
  await pressButton(page, "Close");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("textbox", { name: "Mobile money number" }).fill("+221 77 123 45 67");
  await expect(getVisibleText(page, "SN +221")).toBeVisible();
  await expect(page.getByRole("radio", { name: "MTN MoMo" })).toBeHidden();
  await expect(getVisibleText(page, /10 digits/)).toBeHidden();
  await page.getByRole("radio", { name: "Wave" }).click();
  await page.getByRole("textbox", { name: "Name on the tickets" }).fill("Awa Koné");
  await page.getByRole("switch", { name: "Someone else is paying" }).click();
  await captureState(page, "checkout-other-payer");

  await pressButton(page, "Back");
  await pressButton(page, "Continue");
  await expect(page.getByRole("textbox", { name: "Wave number" })).toHaveValue("77 123 45 67");
  expect(await listEventOrders(event)).toEqual([]);
});

test("checkout follows the price, the stock and the event live", async ({ page }) => {
  const { event, ticketType } = await publishEvent({ title: LONG_TITLE, coverImageId: null });
  const typeReference = getTicketTypes(serverContext.firestore, event.id).doc(ticketType.id);
  await openCheckout(page, event);
  await fillCheckout(page, { quantity: 2 });

  for (const [state, changes, text] of [
    ["price-changed", { priceXof: 6000 }, /The new total is 12,000/],
    ["too-few", { allocatedCount: 99 }, /Only 1 ticket is left/],
    ["sold-out", { allocatedCount: 100 }, /This ticket is sold out/],
    ["sales-ended", { salesEndAt: 1 }, "Sales have ended"],
  ] as const) {
    await typeReference.update(changes);
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureState(page, `checkout-${state}`);
  }

  await getEvents(serverContext.firestore).doc(event.id).update({ status: "cancelled" });
  await expect(getVisibleText(page, "Event cancelled")).toBeVisible();
  await captureState(page, "checkout-cancelled");
});

test("checkout of an unknown event says so", async ({ page }) => {
  await openApp(page, "/events/unknown/checkout");
  await expect(getVisibleText(page, "Event not found")).toBeVisible();
  await captureState(page, "checkout-not-found");
});

test("checkout shows its loading and error states", async ({ page }) => {
  const { event } = await publishEvent();
  const releaseFirestore = await holdFirestore(page);
  await openCheckout(page, event);
  await expect(page.getByRole("heading", { name: "Your order" })).toBeVisible();
  await captureState(page, "checkout-loading");

  await releaseFirestore();
  await blockBackend(page);
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "checkout-error");
});

test("the operators load on a retry, with the quantity kept", async ({ page }) => {
  const { event } = await publishEvent();
  const restoreOperators = await abortFunctionCalls(page, "listOperators");
  await openCheckout(page, event);
  await chooseQuantity(page, 10);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "checkout-operators-error");

  await restoreOperators();
  const releaseOperators = await holdFunctionCalls(page, "listOperators");
  await pressButton(page, "Try again");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "checkout-operators-loading");
  releaseOperators();
  await expect(page.getByRole("radio", { name: "Wave" })).toBeVisible();
  await expect(getVisibleText(page, /^50,000/)).toBeVisible();
});

test("buying is disabled offline", async ({ page, context }) => {
  const { event } = await publishEvent();
  await openCheckout(page, event);
  await fillCheckout(page, { quantity: 2, phone: "05 01 23 45 67" });
  await captureState(page, "checkout-review");
  await context.setOffline(true);
  await expect(getVisibleText(page, "Buying needs an internet connection.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Pay", exact: true })).toBeDisabled();
  await captureState(page, "checkout-offline");
});

test("a lost response and a restart make one order and one debit", async ({ page }) => {
  const { event } = await publishEvent({}, { capacity: 1 });
  await openCheckout(page, event);
  await fillCheckout(page);
  await page.route("**/createOrder", (route) => route.fetch().then(() => route.abort()));
  await pressButton(page, "Pay");
  await expect(getVisibleText(page, /connection/)).toBeVisible();
  await captureState(page, "checkout-unreachable");
  expect(await listEventOrders(event)).toHaveLength(1);

  await page.unroute("**/createOrder");
  await page.reload();
  await pressButton(page, "Continue");
  await pressButton(page, "Pay");
  await waitForTicket(page);
  const orders = await listEventOrders(event);
  expect(orders).toHaveLength(1);
  expect(await listDebits(orders[0].id)).toHaveLength(1);
});

test("a guest signs in, then gets free tickets without an operator", async ({ page }) => {
  const { event } = await publishEvent({ minPriceXof: 0 }, { priceXof: 0 });
  const member = await createMember();
  await openCheckout(page, event);
  await chooseQuantity(page, 2);
  await captureState(page, "checkout-free-guest");
  await pressButton(page, "Sign in");
  await continueWithProvider(page, member.email!);
  await expect(page.getByRole("textbox", { name: "Name on the tickets" })).toHaveValue("Awa Koné");
  await captureState(page, "checkout-free-member");
  await pressButton(page, "Reserve");
  await waitForTicket(page);
  expect(await listEventOrders(event)).toMatchObject([
    { status: "paid", quantity: 2, operator: null, userId: member.id },
  ]);
});

test("a country without an operator asks for another number", async ({ page }) => {
  await page.route("**/listOperators", async (route) => {
    const response = await route.fetch();
    const operatorsByCountry = { ...(await response.json()).result.operatorsByCountry, CI: [] };
    await route.fulfill({ response, json: { result: { operatorsByCountry } } });
  });
  await openCheckout(page, (await publishEvent()).event);
  await chooseQuantity(page, 1);
  await expect(getVisibleText(page, /isn’t available in this country/)).toBeVisible();
  await captureState(page, "checkout-no-operator");
});
