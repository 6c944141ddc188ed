import { getClosedServerUrl, startTestSimulator } from "@test/functions/operatorHarness";
import { createSimulatorSmsGateway } from "../../../dev/simulator/operators";
import { createKannelGateway } from "./kannel";

const PHONE = "+2250701020304";

test.each([
  ["Code: 12345678 & 100% + é à ù", false],
  ["Billet reçu", true],
  ["Fête", true],
  ["l’entrée", true],
  ["5\u00a0000 F", true],
  ["`code`", true],
])("delivers %j intact, with UCS-2 coding %s", async (text, isUnicode) => {
  const { url, smsMessages } = await startTestSimulator();
  await createSimulatorSmsGateway(url).sendSms(PHONE, text);

  expect(smsMessages).toEqual([{ from: "Tamani", to: PHONE, text, isUnicode }]);
});

test("rejects with the HTTP status when the credentials are wrong", async () => {
  const { url, smsMessages } = await startTestSimulator();
  const settings = { url: `${url}/sms/cgi-bin/sendsms`, username: "a", password: "b", sender: "c" };

  await expect(createKannelGateway(settings).sendSms(PHONE, "1")).rejects.toThrow("HTTP 403");
  expect(smsMessages).toEqual([]);
});

test("rejects without the URL when the gateway is unreachable", async () => {
  const gateway = createSimulatorSmsGateway(await getClosedServerUrl());
  const error = await gateway.sendSms(PHONE, "12345678").catch((reason) => reason);

  expect(error.message).toBe("The SMS gateway did not respond");
  expect(error.cause).toBeUndefined();
});
