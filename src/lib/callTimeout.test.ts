import { initializeApp } from "firebase/app";
import { getFunctions, httpsCallable } from "firebase/functions";
import { abortTimedOutCalls } from "./callTimeout";

jest.unmock("firebase/functions");

const FUNCTIONS_URL = "https://functions.example.com";
const functions = getFunctions(initializeApp({ projectId: "demo-test" }), FUNCTIONS_URL);
const sendRequest = jest.fn();

beforeEach(() => {
  sendRequest.mockReset().mockResolvedValue({ status: 200, json: async () => ({ result: null }) });
  globalThis.fetch = sendRequest;
  abortTimedOutCalls(FUNCTIONS_URL);
});

test.each([
  ["createOrder", 30_000],
  ["uploadImage", 120_000],
])("gives the SDK's request of %s a signal that aborts after %i ms", async (name, timeoutMs) => {
  const createSignal = jest.spyOn(AbortSignal, "timeout").mockClear();
  await httpsCallable(functions, name)({});
  const [, { signal }] = sendRequest.mock.lastCall;
  expect(createSignal).toHaveBeenCalledWith(timeoutMs);
  expect(signal).toBe(createSignal.mock.results[0].value);
});

test("leaves a request to another address unchanged", () => {
  void fetch("https://example.com/page", { method: "GET" });
  expect(sendRequest).toHaveBeenCalledWith("https://example.com/page", { method: "GET" });
});
