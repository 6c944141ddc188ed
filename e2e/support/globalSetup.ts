import type { FullConfig } from "@playwright/test";
import waitOn from "wait-on";
import { PORTS, PROJECT_ID } from "../../dev/addresses";

const SEED_TIMEOUT_MS = 300_000;

/** Waits for the seed data, then has Metro build the bundle, so that no test pays for either. */
export default async function prepareStack({ projects }: FullConfig): Promise<void> {
  await waitOn({
    resources: [
      `http-get://127.0.0.1:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/seed/completion`,
    ],
    headers: { authorization: "Bearer owner" },
    interval: 1000,
    timeout: SEED_TIMEOUT_MS,
  });
  const baseUrl = projects[0]?.use.baseURL;
  const html = await (await fetch(`${baseUrl}/`)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]?.replaceAll("&amp;", "&");
  const response = await fetch(`${baseUrl}${bundlePath}`);
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${await response.text()}`);
}
