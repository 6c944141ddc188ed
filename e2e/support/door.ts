import { expect, type Page } from "@playwright/test";
import { pressButton } from "./app";

/**
 * Types an entry code on the Scanner, which then shows "Admitted", "Already used at HH:MM", or
 * "Invalid" with the reason.
 */
export async function enterCode(page: Page, entryCode: string): Promise<void> {
  await pressButton(page, "Enter code");
  const codeInput = page.getByRole("textbox", { name: "Ticket code" });
  await codeInput.fill(entryCode);
  await pressButton(page, "Check ticket");
  await expect(codeInput).toBeHidden();
}
