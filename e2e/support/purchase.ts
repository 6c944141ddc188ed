import { expect, type Page } from "@playwright/test";
import { getOrders } from "../../functions/src/orders/orderDocument";
import { openApp, pressButton } from "./app";
import { serverContext } from "./backend";
import { createPayerPhone } from "./simulator";

interface PurchaseOptions {
  quantity?: number;
  /** In the national form of the event's country, or in international form. */
  phone?: string;
  name?: string;
  operator?: string;
}

/** Goes from the first step of Checkout to the second. */
export async function chooseQuantity(page: Page, quantity: number): Promise<void> {
  for (let count = 1; count < quantity; count++) await pressButton(page, "Add a ticket");
  await pressButton(page, "Continue");
}

/** Goes from the first step of Checkout to a review step that is ready to pay. */
export async function fillCheckout(page: Page, options: PurchaseOptions = {}): Promise<void> {
  const {
    quantity = 1,
    phone = `+225${createPayerPhone()}`,
    name,
    operator = "MTN MoMo",
  } = options;
  await chooseQuantity(page, quantity);
  // The number comes first, because its country decides which operators are offered.
  await page.getByRole("textbox", { name: / number$/ }).fill(phone);
  await page.getByRole("radio", { name: operator }).click();
  const nameInput = page.getByRole("textbox", { name: "Name on the tickets" });
  await nameInput.fill(name ?? ((await nameInput.inputValue()) || "Awa Koné"));
}

export async function openCheckout(page: Page, event: { id: string }): Promise<void> {
  await openApp(page, `/events/${event.id}/checkout`);
}

export async function waitForTicket(page: Page): Promise<void> {
  await expect(page).toHaveURL(/\/tickets\//, { timeout: 90_000 });
}

/** Buys the event's first ticket type with MTN, and ends on the Ticket screen. */
export async function buyTickets(page: Page, event: { id: string }, options?: PurchaseOptions) {
  await openCheckout(page, event);
  await fillCheckout(page, options);
  await pressButton(page, "Pay");
  await waitForTicket(page);
}

export async function listEventOrders(event: { id: string }) {
  const { docs } = await getOrders(serverContext.firestore).where("eventId", "==", event.id).get();
  return docs.map((document) => document.data());
}
