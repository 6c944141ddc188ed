import { DomainError } from "@tamani/domain";
import { z } from "zod";
import { createTriggers } from "./triggers";

const DEVICE_ID = "a".repeat(64);
const CONTRACT = {
  name: "echo",
  request: z.object({ text: z.string().max(5) }),
  response: z.object({ text: z.string() }),
};

function createEcho(handler = jest.fn(async (_context, _caller, request) => request)) {
  const callable = createTriggers(() => ({})).createCallable(CONTRACT, handler);
  const callEcho = (envelope = {}, auth = undefined) =>
    callable.run({
      data: { deviceId: DEVICE_ID, userId: null, request: { text: "hi" }, ...envelope },
      auth,
      rawRequest: { get: () => "203.0.113.9, 198.51.100.7" },
    });
  return { callEcho, handler };
}

test("refuses a request that breaks the contract, and names the field", async () => {
  const { callEcho, handler } = createEcho();
  await expect(callEcho({ request: { text: "too long" } })).rejects.toMatchObject({
    details: { code: "INVALID_REQUEST", details: { fields: "text" } },
  });
  expect(handler).not.toHaveBeenCalled();
});

test.each([undefined, { uid: "moussa" }])(
  "refuses a member's request whose token is %j",
  async (auth) => {
    await expect(createEcho().callEcho({ userId: "awa" }, auth)).rejects.toMatchObject({
      details: { code: "SIGN_IN_REQUIRED" },
    });
  },
);

test("identifies a guest by a hash of the device id", async () => {
  const { callEcho, handler } = createEcho();
  await callEcho();
  const { ownerKey } = handler.mock.calls[0][1];
  expect(ownerKey).toMatch(/^device:[0-9a-f]{64}$/);
  expect(ownerKey).not.toContain(DEVICE_ID);
});

test("ignores a forwarded address that the client supplied", async () => {
  const { callEcho, handler } = createEcho();
  await callEcho();
  expect(handler.mock.calls[0][1].ipAddress).toBe("198.51.100.7");
});

test("strips response fields that the contract does not list", async () => {
  expect(await createEcho(async () => ({ text: "hi", qrSecret: "secret" })).callEcho()).toEqual({
    text: "hi",
  });
});

test("sends a refusal's code and details to the app", async () => {
  const { callEcho } = createEcho(() =>
    Promise.reject(new DomainError("SOLD_OUT", { remainingCount: 1 })),
  );
  await expect(callEcho()).rejects.toMatchObject({
    details: { code: "SOLD_OUT", details: { remainingCount: 1 } },
  });
});

test("refuses a caller's 601st request in a minute", async () => {
  const { callEcho } = createEcho();
  await Promise.all(Array.from({ length: 600 }, () => callEcho()));
  await expect(callEcho()).rejects.toMatchObject({ details: { code: "RATE_LIMITED" } });
});

test("refuses an address's 12,001st request in a minute, although each has a new device id", async () => {
  const { callEcho } = createEcho();
  const callFromDevice = (index) => callEcho({ deviceId: String(index).padStart(64, "0") });
  await Promise.all(Array.from({ length: 12_000 }, (_, index) => callFromDevice(index)));
  await expect(callEcho()).rejects.toMatchObject({ details: { code: "RATE_LIMITED" } });
});
