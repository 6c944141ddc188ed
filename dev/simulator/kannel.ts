import { Router } from "express";
import { z } from "zod";
import { CREDENTIALS } from "./credentials";

export interface SmsMessage {
  from: string;
  to: string;
  /** As the handset shows it. */
  text: string;
  isUnicode: boolean;
}

const GSM_ALPHABET =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
  "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà^{}\\[~]|€";

const querySchema = z.object({
  from: z.string().min(1),
  to: z.e164(),
  text: z.string().min(1),
  charset: z.literal("UTF-8"),
  coding: z.enum(["0", "2"]).default("0"),
});

/** Corrupts text as Kannel's 7-bit coding does. */
function convertToGsm(text: string): string {
  return [...text.replaceAll("ç", "Ç")]
    .map((character) => (GSM_ALPHABET.includes(character) ? character : "?"))
    .join("");
}

export function createKannelRouter(messages: SmsMessage[]) {
  return Router().get("/cgi-bin/sendsms", (request, response) => {
    const { username, password } = request.query;
    if (username !== CREDENTIALS.username || password !== CREDENTIALS.password) {
      return response.status(403).send("Authorization failed for sendsms");
    }
    const { from, to, text, coding } = querySchema.parse(request.query);
    const isUnicode = coding === "2";
    messages.push({ from, to, text: isUnicode ? text : convertToGsm(text), isUnicode });
    return response.status(202).send("0: Accepted for delivery");
  });
}
