import { buildAttempt, createStubHarness } from "@test/functions/operatorHarness";
import { createSoapToken } from "./moovSoap";

const MOOV_SOAP = { operator: "moov", country: "BJ" };
const MOOV_JSON = { operator: "moov", country: "ML" };

function buildEnvelope(operation, fields, wrapper = "response") {
  return `<?xml version="1.0"?><env:Envelope xmlns:env="urn:a"><env:Body>
    <x:${operation}Response xmlns:x="urn:b"><${wrapper}>${fields}</${wrapper}></x:${operation}Response>
    </env:Body></env:Envelope>`;
}

async function getSoapStatus(xml) {
  const { adapter } = await createStubHarness(MOOV_SOAP, 200, xml);
  return adapter.getPaymentStatus(buildAttempt());
}

describe("SOAP", () => {
  test("the token matches the test vector", () => {
    const token = createSoapToken({
      encryptionKey: "0123456789abcdef0123456789abcdef",
      username: "test_user",
      password: "test_password",
    });

    expect(token).toBe("baWKFLb0cSDad4z8M0ETZq7J2wUloenPdXrCQ8tkOlU=");
  });

  test.each(["result", "response", "return"])("keeps leading zeros in <%s>", async (wrapper) => {
    const fields = "<status>0</status><referenceid>00120</referenceid>";

    expect(await getSoapStatus(buildEnvelope("getTransactionStatus", fields, wrapper))).toEqual({
      state: "succeeded",
      transactionId: "00120",
    });
  });

  test.each(["", "1", "91", "94", "95", "98", "99", "-1"])(
    "the status %j does not decide a payment",
    async (status) => {
      const xml = buildEnvelope("getTransactionStatus", `<status>${status}</status>`);

      expect(await getSoapStatus(xml)).toEqual({ state: "unavailable" });
    },
  );

  test.each([
    ["0", { outcome: "accepted" }],
    ["555", { outcome: "refused", failureCode: "ACCOUNT_NOT_USABLE" }],
    ["15", { outcome: "refused", failureCode: "LIMIT_REACHED" }],
    ["95", { outcome: "unknown" }],
    ["99", { outcome: "unknown" }],
  ])("a push answered with %s is %j", async (status, expected) => {
    const xml = buildEnvelope("PushWithPending", `<status>${status}</status>`, "result");
    const { adapter } = await createStubHarness(MOOV_SOAP, 200, xml);

    expect(await adapter.createPayment(buildAttempt())).toMatchObject(expected);
  });

  test("a push answered with a fault is unknown", async () => {
    const xml = "<Envelope><Body><Fault><faultcode>Server</faultcode></Fault></Body></Envelope>";
    const { adapter } = await createStubHarness(MOOV_SOAP, 500, xml);

    expect(await adapter.createPayment(buildAttempt())).toEqual({ outcome: "unknown" });
  });
});

describe("JSON", () => {
  test("omits the calling code when configured to", async () => {
    const settings = { hasCallingCode: false };
    const { adapter, requests } = await createStubHarness(MOOV_JSON, 200, {}, settings);
    await adapter.createPayment(buildAttempt({ payerPhone: "+22365123456" }));

    expect(JSON.parse(requests[0].body).destination).toBe("65123456");
  });

  test("reports a success for another request as a mismatch", async () => {
    const { adapter } = await createStubHarness(MOOV_JSON, 200, { status: "0", "request-id": "x" });

    expect(await adapter.getPaymentStatus(buildAttempt())).toMatchObject({ field: "reference" });
  });
});
