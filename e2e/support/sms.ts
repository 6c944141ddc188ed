import { expect } from "@playwright/test";
import { getSimulatorUrl } from "../../dev/addresses";
import type { SmsMessage } from "../../dev/simulator/kannel";

/** Returns the texts that the simulator received for `phone`, in E.164 form, oldest first. */
export async function listSmsTexts(phone: string): Promise<string[]> {
  const messages: SmsMessage[] = await (await fetch(`${getSimulatorUrl()}/control/sms`)).json();
  return messages.filter(({ to }) => to === phone).map(({ text }) => text);
}

export async function waitForSmsCode(phone: string): Promise<string> {
  const readCode = async () =>
    (await listSmsTexts(phone))
      .join(" ")
      .match(/\b\d{8}\b/g)
      ?.at(-1);
  await expect.poll(readCode).toBeDefined();
  return (await readCode())!;
}
