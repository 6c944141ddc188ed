import { claimCodeSchema, HOUR_MS } from "@tamani/domain";
import { createTestCaller, createTestContext } from "../../../test/functions/context";
import { insertTickets } from "../../../test/functions/insertTickets";
import { requestClaimCode } from "./requestClaimCode";

const PHONE = "+2250501234567";
const GUEST_TICKET = { ownerKey: createTestCaller().ownerKey };
const MEMBER_TICKET = { ownerKey: "user:awa", holderUserId: "awa" };
const UNCLAIMED_TICKET = { ownerKey: null };
const LIMIT_REFUSAL = { code: "TOO_MANY_CLAIM_CODES" };

async function createScenario(ticket, dependencies = {}) {
  const scenario = createTestContext(dependencies);
  if (ticket) await insertTickets(scenario.context, { holderPhone: PHONE, ...ticket });
  const requestCode = (request = {}, caller = createTestCaller()) =>
    requestClaimCode(scenario.context, caller, {
      phone: PHONE,
      purpose: "recovery",
      locale: "fr",
      ...request,
    });
  async function requestCodes(requestCount) {
    for (let index = 0; index < requestCount; index++) await requestCode();
  }
  return { ...scenario, requestCode, requestCodes };
}

test.each([
  ["recovery", "fr", GUEST_TICKET],
  ["recovery", "en", GUEST_TICKET],
  ["transfer", "fr", UNCLAIMED_TICKET],
  ["transfer", "en", UNCLAIMED_TICKET],
])("sends a %s code in %s as a single GSM message", async (purpose, locale, ticket) => {
  const { requestCode, sentSms } = await createScenario(ticket);
  expect(await requestCode({ purpose, locale })).toEqual({});
  expect(sentSms).toEqual([{ phone: PHONE, text: expect.stringMatching(/^[\w .,:'àé]{1,160}$/) }]);
  expect(claimCodeSchema.parse(sentSms[0].text)).toMatch(/^\d{8}$/);
});

test.each([
  ["recovery", "no ticket", null],
  ["recovery", "a member's ticket", MEMBER_TICKET],
  ["recovery", "an unclaimed transfer", UNCLAIMED_TICKET],
  ["recovery", "a ticket transferred away", { ...GUEST_TICKET, status: "transferred" }],
  ["transfer", "a guest's ticket", GUEST_TICKET],
])("gives the same answer and sends no %s code for %s", async (purpose, _condition, ticket) => {
  const { requestCode, sentSms } = await createScenario(ticket);
  expect(await requestCode({ purpose })).toEqual({});
  expect(sentSms).toEqual([]);
});

test("gives the same answer and logs the failure when the gateway is down", async () => {
  const sms = { sendSms: () => Promise.reject(new Error("The SMS gateway did not respond")) };
  const { requestCode, logEntries } = await createScenario(GUEST_TICKET, { sms });
  expect(await requestCode()).toEqual({});
  expect(logEntries).toMatchObject([{ message: "Sending a claim code failed" }]);
});

test("stores neither the code nor the phone number", async () => {
  const { context, requestCode, sentSms } = await createScenario(GUEST_TICKET);
  await requestCode();
  const [document] = (await context.firestore.collection("claimCodes").get()).docs;
  const storedText = document.id + JSON.stringify(document.data());
  expect(storedText).not.toContain(claimCodeSchema.parse(sentSms[0].text));
  expect(storedText).not.toContain(PHONE.slice(1));
});

test.each([
  ["with tickets", GUEST_TICKET, 5],
  ["without tickets", null, 0],
])("refuses the sixth request in an hour for a phone %s", async (_condition, ticket, smsCount) => {
  const { requestCode, requestCodes, sentSms } = await createScenario(ticket);
  await requestCodes(5);
  await expect(requestCode()).rejects.toMatchObject(LIMIT_REFUSAL);
  expect(sentSms).toHaveLength(smsCount);
});

test("refuses the eleventh request in a day for a phone", async () => {
  const { clock, requestCode, requestCodes, sentSms } = await createScenario(GUEST_TICKET);
  await requestCodes(5);
  clock.now += HOUR_MS;
  await requestCodes(5);
  clock.now += HOUR_MS;
  await expect(requestCode()).rejects.toMatchObject(LIMIT_REFUSAL);
  expect(sentSms).toHaveLength(10);
});

test("refuses a caller's eleventh request in an hour, whatever the phone", async () => {
  const { requestCode, sentSms } = await createScenario(GUEST_TICKET);
  const caller = createTestCaller();
  for (let index = 0; index < 10; index++)
    await requestCode({ phone: `+225070000000${index}` }, caller);
  await expect(requestCode({}, caller)).rejects.toMatchObject(LIMIT_REFUSAL);
  expect(sentSms).toEqual([]);
});
