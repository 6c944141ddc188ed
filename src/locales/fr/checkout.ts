import type { OrderErrorCode } from "@tamani/domain";

export const checkout = {};

export const checkoutErrors: Record<OrderErrorCode, string> = {
  SOLD_OUT: "Il ne reste plus assez de places.",
  PRICE_CHANGED: "Le prix a changé. Le nouveau total est de {{amountXof, amount}}.",
  SALES_ENDED: "La vente est terminée.",
  EVENT_CANCELLED: "Cet événement est annulé.",
  OPERATOR_NOT_ENABLED: "Cet opérateur n’est pas disponible dans ce pays.",
  TOO_MANY_PENDING_ORDERS: "Vous avez déjà 3 paiements en attente.",
  TOO_MANY_PROMPTS: "Trop de demandes ont été envoyées à ce numéro.",
  FREE_TICKET_LIMIT: "La limite est de 10 billets gratuits par personne.",
};
