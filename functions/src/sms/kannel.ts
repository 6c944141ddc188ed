import { z } from "zod";
import { credentialSchema, httpsUrlSchema } from "../operators/settings";
import type { SmsGateway } from "./smsGateway";

const REQUEST_TIMEOUT_MS = 10_000;

/** The GSM 03.38 default alphabet and its extension table. */
const GSM_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;
const UCS2_CODING = "2";

export const kannelSettingsSchema = z.strictObject({
  /** The full address of Kannel's `sendsms` interface. */
  url: httpsUrlSchema,
  username: credentialSchema,
  password: credentialSchema,
  sender: credentialSchema,
});

export function createKannelGateway(settings: z.infer<typeof kannelSettingsSchema>): SmsGateway {
  const { username, password, sender } = settings;
  return {
    async sendSms(phone, text) {
      const url = new URL(settings.url);
      const parameters = { username, password, from: sender, to: phone, text, charset: "UTF-8" };
      for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
      if (!GSM_TEXT.test(text)) url.searchParams.set("coding", UCS2_CODING);
      // The URL holds the password and the text, so errors that could quote it are replaced.
      const response = await fetch(url, {
        redirect: "manual",
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }).catch(() => {
        throw new Error("The SMS gateway did not respond");
      });
      await response.body?.cancel();
      if (response.status !== 202) {
        throw new Error(`The SMS gateway returned HTTP ${response.status}; expected 202`);
      }
    },
  };
}
