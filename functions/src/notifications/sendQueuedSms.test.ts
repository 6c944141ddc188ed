import { DAY_MS, MINUTE_MS } from "@tamani/domain";
import { buildEvent } from "@test/builders";
import { createTestContext } from "@test/functions/context";
import { sendQueuedSms } from "./sendQueuedSms";
import { createSmsEntry, getSmsOutbox } from "./smsOutbox";

const PHONE = "+2250700000001";

function createScenario() {
  const sendSms = jest.fn(async (_phone, _text) => {});
  const { context, clock, logEntries } = createTestContext({ sms: { sendSms } });
  const event = buildEvent();
  async function enqueueSms({ kind = "event_changed", changedAt = 1, phone = PHONE } = {}) {
    const announcement = { kind, eventId: event.id, event, changedAt };
    const { reference, data } = createSmsEntry(context, { phone, locale: "en" }, announcement);
    await reference.set(data);
  }
  function runJob(delayMs = 0) {
    clock.now += delayMs;
    return sendQueuedSms(context);
  }
  const countQueuedSms = async () => (await getSmsOutbox(context.firestore).get()).size;
  return { context, sendSms, logEntries, enqueueSms, runJob, countQueuedSms };
}

test("sends one SMS to a phone that holds several tickets", async () => {
  const { sendSms, enqueueSms, runJob } = createScenario();
  await enqueueSms();
  await enqueueSms();
  await runJob();
  expect(sendSms.mock.calls).toEqual([[PHONE, expect.stringContaining("has changed")]]);
});

test("does not repeat an SMS that is queued again after it was sent", async () => {
  const { sendSms, enqueueSms, runJob, countQueuedSms } = createScenario();
  await enqueueSms();
  await runJob();
  await enqueueSms();
  await runJob();
  expect(sendSms).toHaveBeenCalledTimes(1);
  expect(await countQueuedSms()).toBe(0);
});

test("sends a later change to the same phone", async () => {
  const { sendSms, enqueueSms, runJob } = createScenario();
  await enqueueSms();
  await runJob();
  await enqueueSms({ changedAt: 2 });
  await runJob();
  expect(sendSms).toHaveBeenCalledTimes(2);
});

test("keeps the phone number nowhere once the SMS is sent", async () => {
  const { context, logEntries, enqueueSms, runJob } = createScenario();
  await enqueueSms();
  await runJob();
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs.map((item) => [item.id, item.data()]));
  expect(documents).toHaveLength(1);
  expect(JSON.stringify([documents, logEntries])).not.toContain(PHONE.slice(4));
});

test("retries a refused SMS after a delay", async () => {
  const { sendSms, enqueueSms, runJob, countQueuedSms } = createScenario();
  sendSms.mockRejectedValueOnce(new Error("HTTP 503"));
  await enqueueSms();
  await runJob();
  await runJob(MINUTE_MS - 1);
  expect(sendSms).toHaveBeenCalledTimes(1);
  await runJob(1);
  expect(sendSms).toHaveBeenCalledTimes(2);
  expect(await countQueuedSms()).toBe(0);
});

test("drops a delayed change once the cancellation has been sent", async () => {
  const { sendSms, enqueueSms, runJob } = createScenario();
  sendSms.mockRejectedValueOnce(new Error("HTTP 503"));
  await enqueueSms();
  await runJob();
  await enqueueSms({ kind: "event_cancelled", changedAt: 2 });
  await runJob();
  await runJob(MINUTE_MS);
  expect(sendSms).toHaveBeenLastCalledWith(PHONE, expect.stringContaining("is cancelled"));
});

test("deletes an SMS that is still unsent after two days, and logs it", async () => {
  const { sendSms, logEntries, enqueueSms, runJob, countQueuedSms } = createScenario();
  await enqueueSms();
  await runJob(2 * DAY_MS);
  expect(sendSms).not.toHaveBeenCalled();
  expect(await countQueuedSms()).toBe(0);
  expect(logEntries).toMatchObject([{ message: "An SMS expired unsent" }]);
});

test("a run that starts while another is sending does not repeat the SMS", async () => {
  const { sendSms, enqueueSms, runJob } = createScenario();
  sendSms.mockImplementationOnce(() => runJob());
  await enqueueSms();
  await runJob();
  expect(sendSms).toHaveBeenCalledTimes(1);
});

test("sends more messages than one page holds, although one is refused", async () => {
  const { sendSms, enqueueSms, runJob, countQueuedSms } = createScenario();
  sendSms.mockRejectedValueOnce(new Error("HTTP 503"));
  await Promise.all(
    Array.from({ length: 105 }, (_, index) => enqueueSms({ phone: `+2250700001${100 + index}` })),
  );
  await runJob();
  expect(sendSms).toHaveBeenCalledTimes(105);
  expect(await countQueuedSms()).toBe(1);
});
