import type { AccountDeletionErrorCode } from "@tamani/domain";

export const accountDeletion = {
  title: "Supprimer mon compte",
  tickets_one: "Vous perdrez {{count, integer}} billet à venir",
  tickets_other: "Vous perdrez {{count, integer}} billets à venir",
  ticketsMessage:
    "La suppression ne donne droit à aucun remboursement. Vous pouvez d’abord transférer vos billets à un proche.",
  pendingOrder:
    "Un achat de billets attend votre paiement. S’il aboutit après la suppression, il est remboursé sur le numéro qui a payé.",
  deletedTitle: "Ce qui est supprimé",
  deleted: {
    profile: "Votre profil, votre nom et votre e-mail",
    tickets: "Vos billets et votre historique",
    favorites: "Vos favoris et vos notifications",
    organizer: "Vos brouillons et vos accès au scanner",
  },
  keptTitle: "Ce qui est conservé",
  kept: {
    orders: "Vos commandes et vos votes, sans votre nom, pour la comptabilité.",
    phone: "Le numéro qui a payé, seulement tant qu’un remboursement reste possible.",
    publications: "Vos événements et concours passés, sans votre nom d’organisateur.",
  },
  confirmTitle: "Supprimer ce compte\u00a0?",
  confirmMessage: "La suppression est définitive, sur tous vos téléphones.",
  applePrompt: "Apple vous demandera de confirmer, pour retirer l’accès de Tamani.",
  confirm: "Supprimer définitivement",
  keep: "Garder mon compte",
  unknownOutcome:
    "La suppression n’a pas pu être confirmée. Vérifiez votre connexion, puis réessayez.",
  blockedTitle: "Vos ventes sont encore ouvertes",
  blockedMessage:
    "Votre public compte sur vous. Pour supprimer votre compte, annulez les événements et concours ci-dessous ou attendez leur fin.",
  saleEnds: {
    event: "Événement · fin le {{time}}",
    competition: "Concours · fin le {{time}}",
  },
  doneTitle: "Compte supprimé",
  doneMessage:
    "Merci d’avoir utilisé Tamani. Vous pouvez continuer à acheter et à voter en invité.",
  appleManualRemoval:
    "Pour finir, retirez Tamani de «\u00a0Se connecter avec Apple\u00a0» dans les réglages de votre compte Apple.",
  goHome: "Retour à l’accueil",
  signInTitle: "Connectez-vous",
  signInMessage: "Connectez-vous au compte que vous voulez supprimer.",
};

export const accountDeletionErrors: Record<AccountDeletionErrorCode, string> = {
  ACCOUNT_HAS_OPEN_SALES:
    "Un de vos événements ou concours est encore en vente. Annulez-le, ou attendez sa fin.",
  TICKET_COUNT_CHANGED:
    "Un nouveau billet vient d’arriver dans votre compte. Vérifiez avant de confirmer.",
};
