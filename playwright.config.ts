import { execSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { PORTS } from "./dev/addresses";

const chromiumPath = process.env.CHROMIUM_PATH ?? execSync("command -v chromium").toString().trim();

export default defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  retries: 0,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORTS.metro}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Africa/Abidjan",
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        "--disable-quic",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ],
    },
  },
  projects: [
    // The same tests reach every state; only the screenshots project saves pictures of them.
    { name: "e2e" },
    { name: "screenshots", timeout: 600_000 },
    { name: "features", testDir: "bench", testMatch: "app.bench.ts" },
  ],
  globalSetup: "./e2e/support/globalSetup.ts",
  globalTeardown: "./e2e/support/globalTeardown.ts",
  webServer: {
    command: "npm run dev",
    port: PORTS.metro,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGINT", timeout: 30_000 },
  },
});
