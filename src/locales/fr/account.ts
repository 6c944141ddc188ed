import type { AccountErrorCode } from "@tamani/domain";

export const account = {
  tagline: "Vos sorties, vos billets, vos\u00a0votes.",
  continueAsGuest: "Continuer en invité",
  continueWith: { google: "Continuer avec Google", apple: "Continuer avec Apple" },
  guestHint: "Achetez et votez même sans compte.",
  signIn: {
    action: "Se connecter",
    title: "Connectez-vous",
    pending: "Connexion en cours…",
    benefits: {
      tickets: "Retrouvez vos billets et favoris partout",
      transfer: "Envoyez un billet à un proche",
      organizer: "Organisez vos propres événements",
    },
  },
  sessionLost: {
    title: "Reconnectez-vous",
    message: "Votre session a expiré. Vos billets restent disponibles sur ce téléphone.",
    toast: "Session expirée. Reconnectez-vous dans Profil.",
    action: "Me reconnecter",
    later: "Plus tard",
  },
  guestData: {
    title: "Garder vos données d’invité\u00a0?",
    message:
      "Elles ont été enregistrées sur ce téléphone en mode invité. Ne les ajoutez à votre compte que si elles sont à vous.",
    tickets_one: "{{count, integer}} billet",
    tickets_other: "{{count, integer}} billets",
    orders_one: "{{count, integer}} achat",
    orders_other: "{{count, integer}} achats",
    favorites_one: "{{count, integer}} favori",
    favorites_other: "{{count, integer}} favoris",
    accept: "Ajouter à mon compte",
    decline: "Pas maintenant",
    moved: "Tout a été ajouté à votre compte.",
  },
  profile: {
    guestTitle: "Vous êtes en mode invité",
    guestMessage: "Connectez-vous pour retrouver vos billets sur un autre téléphone.",
    unnamed: "Ajoutez votre nom",
    providers: { google: "Compte Google", apple: "Compte Apple" },
    editName: "Modifier mon nom",
    name: "Nom",
    nameHint: "Il est proposé sur vos prochains billets.",
    favorites: "Mes favoris",
    recover: "Retrouver mes billets",
    recoverHint: "Par SMS, avec votre numéro",
    help: "Contacter l’assistance",
    helpMessage: "Bonjour, j’ai besoin d’aide avec Tamani (version {{version}}).",
    helpUnavailable: "Aucune application de ce téléphone ne peut envoyer ce message.",
    deleteAccount: "Supprimer mon compte",
    version: "Tamani, version {{version}}",
  },
  settings: {
    title: "Réglages",
    language: "Langue",
    theme: "Thème",
    themes: { system: "Système", light: "Clair", dark: "Sombre" },
    notifications: "Notifications",
    notificationsHint: "Un rappel 24\u00a0h et 2\u00a0h avant vos événements",
  },
  signOut: {
    action: "Se déconnecter",
    title: "Se déconnecter\u00a0?",
    message:
      "Vos billets et favoris seront retirés de ce téléphone. Ils restent dans votre compte et reviennent à votre prochaine connexion.",
    offlineWarning: "Sans réseau, vous ne pourrez pas vous reconnecter pour montrer un billet.",
    confirm: "Me déconnecter",
  },
};

export const accountErrors: Record<AccountErrorCode, string> = {
  SIGN_IN_FAILED: "La connexion n’a pas abouti. Réessayez, ou continuez sans vous connecter.",
  ACCOUNT_DISABLED: "Ce compte est suspendu. Contactez l’assistance depuis Profil.",
  ACCOUNT_MISMATCH:
    "Ce téléphone garde les billets d’un autre compte. Utilisez ce compte-là, ou déconnectez-le d’abord dans Profil.",
  ACCOUNT_USES_OTHER_PROVIDER:
    "Cette adresse a déjà un compte Tamani. Utilisez le même mode de connexion que la première fois.",
  PLAY_SERVICES_MISSING:
    "La connexion Google demande les services Google Play. Mettez-les à jour, ou continuez en invité.",
};
