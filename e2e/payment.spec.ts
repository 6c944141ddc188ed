import type { Page } from "@playwright/test";
import type { Scenario } from "../dev/simulator/scenarios";
import { getTicketTypes } from "../functions/src/events/collections";
import { getOrders } from "../functions/src/orders/orderDocument";
import { blockBackend, getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, runScheduledJobs, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { holdFunctionCalls } from "./support/functionCalls";
import { fillCheckout, listEventOrders, openCheckout, waitForTicket } from "./support/purchase";
import { captureState } from "./support/screenshots";
import {
  approvePayment,
  createPayerPhone,
  listDebits,
  setNextOrangeScenario,
} from "./support/simulator";

/** Orders two tickets of a new event, and ends on the Payment screen. */
async function placeOrder(page: Page, scenario: Scenario, operator = "MTN MoMo") {
  const { event, ticketType } = await publishEvent();
  await openCheckout(page, event);
  await fillCheckout(page, { quantity: 2, operator, phone: createPayerPhone(scenario) });
  await pressButton(page, "Pay");
  await expect(page).toHaveURL(/\/payment\//);
  const [order] = await listEventOrders(event);
  const typeReference = getTicketTypes(serverContext.firestore, event.id).doc(ticketType.id);
  return {
    event,
    orderId: order.id,
    orderReference: getOrders(serverContext.firestore).doc(order.id),
    getAllocatedCount: async () => (await typeReference.get()).get("allocatedCount"),
  };
}

async function waitForOperatorPage(page: Page): Promise<Page> {
  const findOperatorPage = () =>
    page
      .context()
      .pages()
      .find((tab) => tab.url().includes("/pay/"));
  await expect.poll(() => findOperatorPage() !== undefined).toBe(true);
  return findOperatorPage()!;
}

for (const [operator, name] of [
  ["mtn", "MTN MoMo"],
  ["moov", "Moov Money"],
]) {
  test(`approving the ${name} prompt delivers the tickets`, async ({ page }) => {
    const { orderId } = await placeOrder(page, "no_action", name);
    await expect(getVisibleText(page, "Approve on your phone")).toBeVisible();
    await captureState(page, `payment-pending-${operator}`);
    await expect.poll(() => approvePayment(orderId)).toBe(true);
    await waitForTicket(page);
    expect(await listDebits(orderId)).toMatchObject([{ operator, amount: 10_000 }]);
  });
}

test("Wave opens in the browser, and can be reopened to pay", async ({ page }) => {
  const { orderId } = await placeOrder(page, "no_action", "Wave");
  await (await waitForOperatorPage(page)).close();
  await captureState(page, "payment-pending-wave");

  await pressButton(page, "Open Wave");
  await pressButton(await waitForOperatorPage(page), "Approve");
  await waitForTicket(page);
  expect(await listDebits(orderId)).toMatchObject([{ operator: "wave", amount: 10_000 }]);
});

test("a payment link that is not ready says so", async ({ page }) => {
  await placeOrder(page, "no_action", "Wave");
  await (await waitForOperatorPage(page)).close();
  await page.route("**/startPayment", async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, paymentUrl: null } } });
  });
  await pressButton(page, "Open Wave");
  const notice = getVisibleText(page, /hasn’t provided the payment link/);
  await notice.scrollIntoViewIfNeeded();
  await expect(notice).toBeVisible();
  await captureState(page, "payment-link-not-ready");
});

test("Orange's return link delivers the tickets after the app was killed", async ({ page }) => {
  await setNextOrangeScenario("no_action");
  const { orderId } = await placeOrder(page, "success", "Orange Money");
  await waitForOperatorPage(page);
  await captureState(page, "payment-pending-orange");
  await page.goto("about:blank");
  await approvePayment(orderId);
  await page.goto(`/payment/${orderId}`);
  await waitForTicket(page);
  expect(await listDebits(orderId)).toMatchObject([{ operator: "orange", amount: 10_000 }]);
});

test("a pending order resumes at launch and warns in checkout", async ({ page, context }) => {
  const { event, orderId } = await placeOrder(page, "no_action");
  await expect(getVisibleText(page, "Approve on your phone")).toBeVisible();
  await openCheckout(page, event);
  await expect(getVisibleText(page, "A payment is already pending")).toBeVisible();
  await captureState(page, "checkout-pending-order");

  await page.goto("/");
  await pressButton(page, "I already paid");
  await expect(getVisibleText(page, /hasn’t confirmed yet/)).toBeVisible();
  await expect(getVisibleText(page, /hasn’t confirmed yet/)).toBeHidden();
  await context.setOffline(true);
  await expect(getVisibleText(page, /counts even while you’re offline/)).toBeVisible();
  await captureState(page, "payment-offline");

  await page.route("**/listTickets", (route) => route.abort());
  await approvePayment(orderId);
  await context.setOffline(false);
  await expect(getVisibleText(page, "Your tickets are on their way")).toBeVisible();
  await captureState(page, "payment-saving");
  await page.unroute("**/listTickets");
  await waitForTicket(page);
  expect(await listDebits(orderId)).toHaveLength(1);
});

test("a slow start of the payment shows the connection to the operator", async ({ page }) => {
  const releaseStart = await holdFunctionCalls(page, "startPayment");
  await placeOrder(page, "no_action");
  await expect(getVisibleText(page, "Contacting MTN MoMo")).toBeVisible();
  await captureState(page, "payment-starting");
  releaseStart();
  await expect(getVisibleText(page, "Approve on your phone")).toBeVisible();
});

test("a payment that never started waits for the buyer after a restart", async ({ page }) => {
  await page.route("**/startPayment", (route) => route.abort());
  const { orderId, orderReference } = await placeOrder(page, "success");
  await page.goto("/");
  await page.unroute("**/startPayment");
  await expect(getVisibleText(page, "Payment not started")).toBeVisible();
  await captureState(page, "payment-unstarted");
  expect((await orderReference.get()).get("isPaymentStarted")).toBe(false);
  await pressButton(page, "Pay now");
  await waitForTicket(page);
  expect(await listDebits(orderId)).toHaveLength(1);
});

test("an order with no callback expires and releases its stock @check-03", async ({ page }) => {
  const { event, orderReference, getAllocatedCount } = await placeOrder(page, "no_action");
  await expect(getVisibleText(page, "Approve on your phone")).toBeVisible();
  expect(await getAllocatedCount()).toBe(2);

  await orderReference.update({ expiresAt: Date.now() });
  await runScheduledJobs();
  await expect(getVisibleText(page, "Order expired")).toBeVisible();
  expect(await getAllocatedCount()).toBe(0);
  await captureState(page, "payment-expired");

  await pressButton(page, "Try again");
  await expect(getVisibleText(page, "Approve on your phone")).toBeVisible();
  expect(await listEventOrders(event)).toHaveLength(2);
});

test("a declined order can be paid from another number", async ({ page }) => {
  await placeOrder(page, "declined");
  await expect(getVisibleText(page, "Payment declined")).toBeVisible();
  await captureState(page, "payment-declined");
  await pressButton(page, "Change the order");
  await page.getByRole("textbox", { name: "MTN MoMo number" }).fill(createPayerPhone());
  await pressButton(page, "Pay");
  await waitForTicket(page);
});

for (const [scenario, title] of [
  ["insufficient_funds", "Insufficient funds"],
  ["outage", "MTN MoMo is unavailable"],
  ["amount_mismatch", "Payment under review"],
] as const) {
  test(`the ${scenario} scenario shows "${title}"`, async ({ page }) => {
    await placeOrder(page, scenario);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureState(page, `payment-${scenario.replace("_", "-")}`);
  });
}

test("the status card follows the order to its refund", async ({ page }) => {
  const { orderReference } = await placeOrder(page, "outage");
  await expect(getVisibleText(page, "MTN MoMo is unavailable")).toBeVisible();
  for (const [state, changes, title] of [
    ["limit-reached", { failureCode: "LIMIT_REACHED" }, "Limit reached"],
    ["account-not-usable", { failureCode: "ACCOUNT_NOT_USABLE" }, "Account can’t be used"],
    ["prompt-timed-out", { failureCode: "PROMPT_TIMED_OUT" }, "Request not answered"],
    ["cancelled", { status: "expired", refundReason: "CANCELLED" }, "Order cancelled"],
    ["refund-cancelled", { status: "refund_pending" }, "Refund in progress"],
    ["refund-late", { refundReason: "LATE_PAYMENT" }, /arrived too late/],
    ["refunded", { status: "refunded" }, "Order refunded"],
    ["free-cancelled", { amountXof: 0 }, /hadn’t paid anything/],
    // The order has no tickets, like one whose tickets were all transferred.
    ["tickets-moved", { amountXof: 10_000, status: "paid" }, /tickets were transferred/],
  ] as const) {
    await orderReference.update(changes);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureState(page, `payment-${state}`);
  }
});

test("an unknown order is reported as such only once the server answers", async ({ page }) => {
  const releaseOrder = await holdFunctionCalls(page, "refreshOrder");
  await openApp(page, "/payment/UNKNOWN");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "payment-loading");

  releaseOrder();
  const unblockBackend = await blockBackend(page);
  await page.reload();
  await expect(getVisibleText(page, /can’t be reached/)).toBeVisible();
  await captureState(page, "payment-unreachable");
  await unblockBackend();
  await expect(getVisibleText(page, "Order not found")).toBeVisible();
  await captureState(page, "payment-unknown");
});
