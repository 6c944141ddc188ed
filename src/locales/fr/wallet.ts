import type { TicketErrorCode } from "@tamani/domain";

export const wallet = {
  title: "Mes billets",
  sections: { upcoming: "À venir", past: "Passés", history: "Historique" },
  empty: {
    upcoming: {
      title: "Pas de billet à venir",
      message: "Vos billets apparaissent ici dès le paiement, et restent visibles sans connexion.",
    },
    past: {
      title: "Pas encore de sortie passée",
      message: "Vos billets sont rangés ici une fois l’événement terminé.",
    },
  },
  findEvent: "Trouver une sortie",
  addTickets: "Ajouter des billets",
  recover: "Retrouver mes billets par SMS",
  recoverHint: "Achetés sans compte, sur un autre téléphone",
  receive: "Recevoir un billet",
  receiveHint: "Un proche l’a transféré à votre numéro",
  syncFailed:
    "Cette liste n’a pas pu être mise à jour. Vos billets enregistrés restent disponibles.",
  ticketCount_one: "{{count}} billet",
  ticketCount_other: "{{count}} billets",
  statuses: {
    valid: "Valide",
    used: "Utilisé",
    cancelled: "Annulé",
    transferred: "Transféré",
    ended: "Terminé",
  },
  ticket: {
    title: "Billet",
    position: "Billet {{number}} sur {{total}}",
    previous: "Billet précédent",
    next: "Billet suivant",
    holder: "Titulaire",
    type: "Billet",
    entryCode: "Code d’entrée",
    enlarge: "Agrandir le code QR",
    qrCode: "Code QR du billet",
    showAtDoor: "Présentez ce code à l’entrée.",
    availableOffline: "Disponible sans connexion",
    usedTitle: "Billet déjà scanné",
    usedMessage: "Entrée enregistrée le {{time}}.",
    cancelledTitle: "Billet annulé",
    cancelledMessage:
      "Il ne donne plus accès à l’événement. Le remboursement éventuel figure dans l’historique de l’acheteur.",
    joinOnline: "Rejoindre en ligne",
    sharePdf: "Partager en PDF",
    shareFailed: "Le PDF n’a pas pu être créé. Réessayez.",
    pdfNote:
      "Ce billet est valable pour une seule entrée. Ne le publiez pas\u00a0: la première personne qui le présente entre.",
    notFoundTitle: "Billet introuvable",
    notFoundMessage:
      "Il a peut-être été transféré, ou acheté sur un autre téléphone ou avec un autre compte.",
  },
  claim: {
    recovery: {
      title: "Retrouver mes billets",
      heading: "Nouveau téléphone\u00a0?",
      message:
        "Saisissez le numéro donné lors de l’achat. Vous recevrez un code par SMS pour récupérer vos billets.",
    },
    transfer: {
      title: "Recevoir un billet",
      heading: "On vous a envoyé un billet\u00a0?",
      message: "Saisissez le numéro sur lequel vous avez reçu le SMS de Tamani.",
    },
    phone: "Numéro de téléphone",
    memberTitle: "Achetés avec un compte\u00a0?",
    memberHint: "Connectez-vous pour les retrouver.",
    sendCode: "Recevoir un code",
    haveCode: "J’ai déjà un code",
    codeHeading: "Saisissez le code",
    codeMessage: "Si des billets sont liés au {{phone}}, ce numéro reçoit un code par SMS.",
    code: "Code à 8 chiffres",
    codeHint: "Seul le dernier code reçu est valable.",
    submit: "Récupérer mes billets",
    resend: "Renvoyer un code",
    resendIn: "Renvoyer un code dans {{seconds}}\u00a0s",
    resent: "Nouveau code demandé",
    changePhone: "Changer de numéro",
    successTitle_one: "{{count}} billet récupéré",
    successTitle_other: "{{count}} billets récupérés",
    successMessage: "Votre liste de billets se met à jour sur ce téléphone.",
    noneTitle: "Aucun billet à récupérer",
    noneMessage: "Le transfert a été annulé, ou les billets sont maintenant liés à un compte.",
  },
};

export const walletErrors: Record<TicketErrorCode, string> = {
  INVALID_CLAIM_CODE: "Ce code est incorrect ou a expiré. Après 5 essais, demandez-en un nouveau.",
  MALFORMED_CLAIM_CODE: "Saisissez les 8 chiffres du code reçu par SMS.",
  TOO_MANY_CLAIM_CODES: "Trop de codes demandés. Utilisez le dernier reçu, ou réessayez plus tard.",
  TICKET_NOT_HELD: "Ce billet a été transféré ou annulé.",
};
