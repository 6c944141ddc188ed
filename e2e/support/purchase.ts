import { expect, type Page } from "@playwright/test";
import { getOrders } from "../../functions/src/orders/orderDocument";
import { openApp, pressButton } from "./app";
import { serverContext } from "./backend";
import { createPayerPhone } from "./simulator";

interface PurchaseOptions {
  quantity?: number;
  /** An Ivorian number, or one in international form. */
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
  const { quantity = 1, phone = createPayerPhone(), name, operator = "MTN MoMo" } = options;
  await chooseQuantity(page, quantity);
  await page.getByRole("radio", { name: operator }).click();
  await page.getByRole("textbox", { name: `${operator} number` }).fill(phone);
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
