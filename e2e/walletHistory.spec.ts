import { DAY_MS } from "@tamani/domain";
import { getOrders } from "../functions/src/orders/orderDocument";
import { getPayments } from "../functions/src/payments/paymentDocument";
import { buildOrder, START_TIME } from "../test/builders";
import { getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, serverContext } from "./support/backend";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls } from "./support/functionCalls";
import { buyTickets, listEventOrders } from "./support/purchase";
import { captureState } from "./support/screenshots";
import { recoverFromFailure } from "./support/states";
import { getGuestOwnerKey } from "./support/wallet";

const { firestore } = serverContext;

test("History opens a receipt with the operator's reference and a link to the tickets", async ({
  page,
}) => {
  const { event } = await publishEvent();
  await buyTickets(page, event, { quantity: 2 });
  const [order] = await listEventOrders(event);
  const payment = await getPayments(firestore).doc(order.id).get();

  await page.goto("/wallet?section=history");
  await pressButton(page, /Nuit du Zouglou.*MTN MoMo, 10,000\sF\sCFA, Paid/);
  await expect(getVisibleText(page, payment.get("transactionId"))).toBeVisible();
  await captureState(page, "receipt-paid");
  await pressButton(page, "See my tickets");
  await expect(getVisibleText(page, "Ticket 1 of 2")).toBeVisible();
});

test("History and receipts explain refunds and failures, also offline", async ({ page }) => {
  await openApp(page, "/wallet?section=history");
  await expect(getVisibleText(page, "No purchases yet")).toBeVisible();
  await captureState(page, "history-empty");

  const ownerKey = await getGuestOwnerKey(page);
  const { coverImageId } = (await publishEvent()).event;
  const voteFields = {
    competitionId: "voix",
    contestantId: "aya",
    votePackId: "ten",
    receiptCode: "7KQ2M9XD41TB",
  };
  const orders = [
    {
      title: "Voix d’or",
      kind: "vote",
      itemName: "Aya",
      quantity: 10,
      amountXof: 1000,
      status: "paid",
      ...voteFields,
    },
    {
      title: "Festival du Baobab",
      operator: "wave",
      status: "refund_pending",
      refundReason: "LATE_PAYMENT",
    },
    { title: "Abidjan rit", operator: "orange", status: "refunded", refundReason: "CANCELLED" },
    { title: "Nuit du Zouglou", operator: "moov", status: "failed", failureCode: "DECLINED" },
    {
      title: "Masques et pagnes",
      operator: null,
      amountXof: 0,
      status: "paid",
      coverImageId: null,
    },
  ].map((fields, index) =>
    buildOrder({ coverImageId, createdAt: START_TIME - index * DAY_MS, ...fields }),
  );
  for (const order of orders) {
    await getOrders(firestore)
      .doc(order.id)
      .set({ ...order, ownerKey });
    await getPayments(firestore)
      .doc(order.id)
      .set({ payerPhone: "+2250501234567", transactionId: "4100223344" });
  }
  await page.reload();
  await expect(getVisibleText(page, "10 votes for Aya")).toBeVisible();
  await captureState(page, "history-list");

  for (const [title, expectedText, stateName] of [
    ["Voix d’or", "7KQ2-M9XD-41TB", "receipt-vote"],
    ["Festival du Baobab", "Your refund is on its way", "receipt-refund-pending"],
    ["Abidjan rit", "The amount was sent back", "receipt-refunded"],
  ]) {
    await pressButton(page, new RegExp(title));
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expect(getVisibleText(page, "4100223344")).toBeVisible();
    await captureState(page, stateName);
    await pressButton(page, "Back");
  }

  await page.context().setOffline(true);
  await captureState(page, "history-offline");
  await pressButton(page, /Nuit du Zouglou/);
  await expect(getVisibleText(page, /did not go through/)).toBeVisible();
  await captureState(page, "receipt-failed-offline");

  await abortFunctionCalls(page, "listOrders");
  await page.context().setOffline(false);
  await pressButton(page, "Back");
  await expect(getVisibleText(page, "Your history could not be updated.")).toBeVisible();
  await captureState(page, "history-refresh-failed");
});

for (const [name, path, functionName, expectedText] of [
  ["history", "/wallet?section=history", "listOrders", "No purchases yet"],
  ["receipt", "/receipts/unknown", "getReceipt", "Receipt not found"],
]) {
  test(`the ${name} screen loads on a retry after an error`, async ({ page }) => {
    await recoverFromFailure(page, functionName, name, () => openApp(page, path));
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test("a link to an unknown receipt leads back to History", async ({ page }) => {
  await openApp(page, "/receipts/unknown");
  await expect(getVisibleText(page, "Receipt not found")).toBeVisible();
  await captureState(page, "receipt-not-found");
  await pressButton(page, "See my history");
  await expect(getVisibleText(page, "No purchases yet")).toBeVisible();
});
