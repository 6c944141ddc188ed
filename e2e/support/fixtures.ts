import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { findRequestIndexErrors } from "./firestoreQueries";

/** Chromium logs every refused or failed request, and the SDK logs a lost connection. */
const NETWORK_MESSAGE =
  /Failed to load resource|Could not reach Cloud Firestore backend|WebSocket connection/;

interface Fixtures {
  consoleErrors: string[];
  /** Opens the page of a further device, with storage of its own. */
  openDevice: () => Promise<Page>;
}

export function recordErrors(context: BrowserContext, errors: string[]): void {
  context.on("weberror", (webError) => errors.push(String(webError.error().stack)));
  context.on("request", (request) => errors.push(...findRequestIndexErrors(request)));
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_MESSAGE.test(message.text()))
      errors.push(message.text());
  });
}

/** Every test fails if the app logs an error, or a query lacks its index, on any of its devices. */
export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      recordErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordErrors(context, consoleErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
