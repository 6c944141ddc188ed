import type { TransferErrorCode } from "@tamani/domain";

export const transfers = {
  action: "Transférer à un ami",
  title: "Transférer ce billet",
  signInMessage:
    "Connectez-vous pour envoyer ce billet à un proche. Il reste sur ce téléphone en attendant.",
  introduction: "Votre proche reçoit un nouveau code QR, et le vôtre cesse de fonctionner.",
  recipient: "Téléphone ou e-mail",
  recipientHint: "Son numéro de portable, ou l’e-mail de son compte Tamani.",
  countryHint: "Pays du numéro\u00a0: {{country}}.",
  confirmTitle: "Confirmer le transfert",
  sendTo: "Envoyer à",
  terms: {
    email: "Le billet arrive aussitôt dans son compte. Vous ne pourrez pas le reprendre.",
    phone:
      "Ce numéro reçoit un code par SMS. Vous pouvez annuler tant que le billet n’est pas récupéré.",
  },
  confirm: "Transférer le billet",
  editRecipient: "Changer de destinataire",
  offline: "Le transfert nécessite une connexion. Votre billet reste disponible.",
  unknownOutcome:
    "La réponse n’est pas arrivée, et le billet est peut-être parti. Réessayez\u00a0: il ne sera pas envoyé deux fois.",
  doneTitle: "Billet transféré",
  doneMessages: {
    email:
      "Il est maintenant dans le compte de {{recipient}}. Votre ancien code QR n’est plus valable.",
    phone:
      "Le {{recipient}} reçoit un code par SMS pour le récupérer dans Tamani. Votre ancien code QR n’est plus valable.",
  },
  list: {
    title: "Transferts en attente",
    introduction:
      "SMS non reçu\u00a0? Votre proche peut demander un nouveau code dans Billets › Recevoir un billet.",
    emptyTitle: "Aucun transfert en attente",
    emptyMessage: "Un billet envoyé à un numéro reste ici jusqu’à ce que votre proche le récupère.",
    guestTitle: "Connectez-vous",
    guestMessage: "Vos transferts sont liés à votre compte.",
    sentOn: "Envoyé le {{time}}",
    unclaimed: "En attente",
    cancel: "Annuler le transfert",
    cancelLabel: "Annuler le transfert au {{phone}}",
    cancelTitle: "Annuler ce transfert\u00a0?",
    cancelMessage:
      "Le {{phone}} ne pourra plus récupérer ce billet. Il vous revient avec un nouveau code QR.",
    cancelConfirm: "Reprendre mon billet",
    keep: "Garder le transfert",
    cancelled: "Transfert annulé. Votre billet vous revient.",
  },
};

export const transfersErrors: Record<TransferErrorCode, string> = {
  INVALID_RECIPIENT: "Saisissez un numéro de portable ou une adresse e-mail complète.",
  RECIPIENT_NOT_FOUND:
    "Aucun compte Tamani n’utilise cet e-mail. Vérifiez-le, ou saisissez plutôt un numéro.",
  RECIPIENT_IS_SENDER: "C’est votre propre adresse. Saisissez celle de votre proche.",
  TICKET_ALREADY_USED: "Ce billet a déjà été scanné à l’entrée.",
  TRANSFER_PERIOD_ENDED: "L’événement a commencé\u00a0: ce billet ne peut plus être transféré.",
  TRANSFER_ALREADY_CLAIMED: "Votre proche a déjà récupéré ce billet. Le transfert est définitif.",
  TOO_MANY_TRANSFERS: "Trop de transferts en peu de temps. Réessayez dans une heure.",
  TOO_MANY_TRANSFER_SMS:
    "Trop de SMS envoyés. Réessayez plus tard, ou saisissez l’e-mail de son compte Tamani.",
};
