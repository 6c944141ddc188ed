import type { FullConfig } from "@playwright/test";
import waitOn from "wait-on";
import { getFunctionsUrl, PORTS, PROJECT_ID } from "../../dev/addresses";

const SEED_TIMEOUT_MS = 300_000;

const FUNCTION_PROCESS_COUNT = 10;

/** The emulator starts a process for each request that finds the others busy. */
async function startFunctionProcesses(): Promise<void> {
  const url = `${getFunctionsUrl()}/getImage/${"0".repeat(32)}/thumbnail`;
  await Promise.all(Array.from({ length: FUNCTION_PROCESS_COUNT }, () => fetch(url)));
}

/** Waits for the seed data, the functions and the bundle, so that no test pays for them. */
export default async function prepareStack({ projects }: FullConfig): Promise<void> {
  await waitOn({
    resources: [
      `http-get://127.0.0.1:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents/seed/completion`,
    ],
    headers: { authorization: "Bearer owner" },
    interval: 1000,
    timeout: SEED_TIMEOUT_MS,
  });
  await startFunctionProcesses();
  const baseUrl = projects[0]?.use.baseURL;
  const html = await (await fetch(`${baseUrl}/`)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]?.replaceAll("&amp;", "&");
  const response = await fetch(`${baseUrl}${bundlePath}`);
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${await response.text()}`);
}
