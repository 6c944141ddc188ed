import type { Page } from "@playwright/test";
import { PORTS } from "../../dev/addresses";

/** Leaves requests unanswered, which keeps a listener loading for 10 s. Returns the undo function. */
export async function holdFirestore(page: Page) {
  const isFirestoreUrl = (url: URL) => url.port === String(PORTS.firestore);
  await page.route(isFirestoreUrl, () => {});
  return () => page.unroute(isFirestoreUrl);
}
