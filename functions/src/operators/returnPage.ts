import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import { sendForwardingPage } from "../links/forwardingPage";
import { isOrderId } from "./callback";

/** The page is not told the outcome: only the app, which follows the order, may state it. */
const TEXTS = {
  fr: {
    title: "Revenez dans Tamani",
    body: "Le résultat de votre paiement s’affiche dans l’application dès que l’opérateur le confirme.",
    action: "Ouvrir Tamani",
    note: "Si rien ne se passe, ouvrez Tamani depuis votre écran d’accueil. Votre commande y est enregistrée.",
  },
  en: {
    title: "Return to Tamani",
    body: "The result of your payment appears in the app as soon as the operator confirms it.",
    action: "Open Tamani",
    note: "If nothing happens, open Tamani from your home screen. Your order is saved there.",
  },
};

/** Wave and Orange accept only an HTTPS return URL, so this page forwards the payer to the app. */
export function sendReturnPage(
  request: Pick<Request, "path" | "acceptsLanguages">,
  response: Response,
): void {
  const orderId = request.path.split("/").findLast(Boolean);
  // An order id is alphanumeric; any other input is left out of the page.
  const appUrl = isOrderId(orderId) ? `tamani://payment/${orderId}` : "tamani://";
  sendForwardingPage(request, response, TEXTS, appUrl);
}
