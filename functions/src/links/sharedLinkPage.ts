import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import { idSchema } from "@tamani/domain";
import { sendForwardingPage } from "./forwardingPage";

const SHARED_PATH = /\/((?:events|competitions)\/[\w-]{1,128})\/?$/;

const TEXTS = {
  fr: {
    title: "À découvrir sur Tamani",
    body: "Vos sorties, vos billets, vos votes.",
    action: "Ouvrir Tamani",
    note: "Si rien ne se passe, installez l’application Tamani, puis rouvrez ce lien.",
  },
  en: {
    title: "See it on Tamani",
    body: "Your outings, your tickets, your votes.",
    action: "Open Tamani",
    note: "If nothing happens, install the Tamani app, then open this link again.",
  },
};

/** Messaging apps make only HTTPS links tappable, so a shared link goes through this page. */
export function sendSharedLinkPage(
  request: Pick<Request, "path" | "query" | "acceptsLanguages">,
  response: Response,
): void {
  const path = SHARED_PATH.exec(request.path)?.[1] ?? "";
  const contestantId = idSchema.safeParse(request.query.contestantId);
  const query = contestantId.success ? `?contestantId=${contestantId.data}` : "";
  sendForwardingPage(request, response, TEXTS, `tamani://${path}${query}`);
}
