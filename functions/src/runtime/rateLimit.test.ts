import { createTestContext } from "@test/functions/context";
import { consumeRateLimit } from "./rateLimit";

const LIMIT = { name: "test", maxCount: 1, windowMs: 1000 };

test("refuses a use past the limit", async () => {
  const { context } = createTestContext();
  await consumeRateLimit(context, LIMIT, "subject");
  expect(await consumeRateLimit(context, LIMIT, "subject")).toBe(false);
});

test("allows a use again after the window", async () => {
  const { context, clock } = createTestContext();
  await consumeRateLimit(context, LIMIT, "subject");
  clock.now += LIMIT.windowMs;
  expect(await consumeRateLimit(context, LIMIT, "subject")).toBe(true);
});
