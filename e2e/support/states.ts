import { expect, type Page } from "@playwright/test";
import { getVisibleText, pressButton } from "./app";
import { abortFunctionCalls, holdFunctionCalls } from "./functionCalls";
import { captureState } from "./screenshots";

/** Waits for `text`, then captures the screen as `stateName`. */
export async function expectState(page: Page, text: string | RegExp, stateName: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureState(page, stateName);
}

/** Captures the loading and error states of whatever `openScreen` opens, then lets it load. */
export async function recoverFromFailure(
  page: Page,
  functionName: string,
  stateName: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const restoreCalls = await abortFunctionCalls(page, functionName);
  const releaseCalls = await holdFunctionCalls(page, functionName);
  await openScreen();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, `${stateName}-loading`);
  releaseCalls();
  await expectState(page, /Check your connection/, `${stateName}-error`);
  await restoreCalls();
  await pressButton(page, "Try again");
}
