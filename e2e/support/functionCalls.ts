import type { Page } from "@playwright/test";

/** Holds the calls of one function in the browser. Returns the function that lets them through. */
export async function holdFunctionCalls(page: Page, name: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/${name}`, (route) => released.then(() => route.fallback()));
  return release;
}

/** Fails the calls of one function as a lost connection does. Returns the undo function. */
export async function abortFunctionCalls(page: Page, name: string) {
  await page.route(`**/${name}`, (route) => route.abort());
  return () => page.unroute(`**/${name}`);
}
