import type { OrderErrorCode } from "@tamani/domain";

export const checkout = {
  title: "Votre commande",
  steps: {
    tickets: "Billets",
    review: "Vérification",
    payment: "Paiement",
  },
  stepLabel: "Étape {{number}} sur 3\u00a0: {{name}}",
  chooseTickets: "Choisissez vos billets",
  quantity: "Quantité",
  addTicket: "Ajouter un billet",
  removeTicket: "Retirer un billet",
  orderLimit: "{{maxCount}} billets maximum par commande.",
  stockProblems: {
    sold_out: "Ce billet est épuisé. Des places peuvent se libérer si un paiement n’aboutit pas.",
    ended: "Ce billet n’est plus en vente. Choisissez-en un autre.",
    too_few_one: "Il ne reste qu’une place. Réduisez la quantité.",
    too_few_other: "Il ne reste que {{count}} places. Réduisez la quantité.",
  },
  editTickets: "Modifier mes billets",
  editOrder: "Modifier la commande",
  total_one: "Total · {{count}} billet",
  total_other: "Total · {{count}} billets",
  payWith: "Payer avec",
  operatorRequired: "Choisissez un opérateur.",
  noOperator:
    "Le paiement n’est pas encore disponible dans ce pays. Utilisez un numéro d’un autre pays.",
  payerPhone: "Numéro mobile money",
  operatorPhone: "Numéro {{operator}}",
  phoneHints: {
    none: "Les opérateurs dépendent du pays du numéro.",
    wave: "Vous validerez le paiement dans Wave.",
    orange: "Vous validerez sur la page d’Orange Money.",
    mtn: "Ce numéro recevra la demande de paiement.",
    moov: "Ce numéro recevra la demande de paiement.",
  },
  holderName: "Nom sur les billets",
  paidByOther: "Quelqu’un d’autre paie",
  holderPhone: "Votre propre numéro",
  holderPhoneHint: "Pour retrouver vos billets et être prévenu d’un changement.",
  pinNotice: "Nous ne demandons jamais votre code secret.",
  pay: "Payer",
  reserve: "Réserver",
  signIn: "Se connecter",
  freeTitle: "Rien à payer",
  freeNeedsAccount:
    "Connectez-vous pour réserver des billets gratuits. Votre sélection est conservée.",
  offline: "L’achat nécessite une connexion Internet.",
  pendingTitle: "Un paiement est déjà en attente",
  pendingMessage: "Terminez-le avant de commander à nouveau, pour ne pas payer deux fois.",
  openPending: "Voir ce paiement",
  closed: {
    notFound: {
      title: "Événement introuvable",
      message: "Ce lien est incorrect, ou l’événement a été retiré.",
    },
    cancelled: {
      title: "Événement annulé",
      message: "La vente est fermée. Les billets déjà payés sont remboursés.",
    },
    ended: {
      title: "Vente terminée",
      message: "Il n’est plus possible d’acheter des billets pour cet événement.",
    },
  },
  exploreEvents: "Voir d’autres événements",
};

export const checkoutErrors: Record<OrderErrorCode, string> = {
  SOLD_OUT: "Il ne reste plus assez de places.",
  PRICE_CHANGED: "Le prix a changé. Le nouveau total est de {{amountXof, amount}}.",
  SALES_ENDED: "La vente est terminée.",
  EVENT_CANCELLED: "Cet événement est annulé.",
  OPERATOR_NOT_ENABLED: "Cet opérateur n’est pas disponible dans ce pays.",
  TOO_MANY_PENDING_ORDERS:
    "Vous avez déjà 3 paiements en attente. Terminez-en un, ou patientez 10 minutes.",
  TOO_MANY_PROMPTS: "Trop de demandes ont été envoyées à ce numéro. Patientez 10 minutes.",
  FREE_TICKET_LIMIT:
    "La limite est de 10 billets gratuits par personne. Il vous en reste {{remainingCount}}.",
};
