import type { CompetitionEditingErrorCode } from "@tamani/domain";

export const competitionEditing = {
  titles: {
    new: "Nouveau concours",
    draft: "Brouillon",
    published: "Modifier le concours",
  },
  sections: {
    schedule: "Période de vote",
    contestants: "Candidats",
    votePacks: "Packs de votes",
  },
  fields: {
    name: "Nom du concours",
    description: "Description",
    eventId: "Événement lié (facultatif)",
    timeZone: "Fuseau horaire",
    startsAt: "Ouverture",
    endsAt: "Clôture",
  },
  placeholders: {
    name: "Voix d’Or, meilleur artiste…",
    description: "Le thème, le prix à gagner, le règlement…",
  },
  linkedEvent: {
    hint: "Les votes s’affichent aussi dans ses statistiques.",
    none: "Aucun événement",
    title: "Événement lié",
    emptyTitle: "Aucun événement publié",
    emptyMessage: "Publiez d’abord un événement. Vous pourrez ensuite le lier à ce concours.",
  },
  contestant: {
    name: "Nom du candidat {{number}}",
    photo: "Photo du candidat {{number}}",
    add: "Ajouter un candidat",
    remove: "Retirer le candidat {{number}}",
  },
  votePack: {
    hint: "Le public choisit un pack et le paie par mobile money.",
    votes: "Votes",
    price: "Prix (F\u00a0CFA)",
    votesLabel: "Votes du pack {{number}}",
    priceLabel: "Prix du pack {{number}}",
    add: "Ajouter un pack",
    remove: "Retirer le pack {{number}}",
  },
  lock: {
    hint: "Une minute avant l’ouverture, les dates, les candidats et les packs sont verrouillés.",
    immediate:
      "Les votes ouvriront dès la publication. Les dates, les candidats et les packs ne pourront plus changer.",
    title: "Les règles du vote sont verrouillées",
    message:
      "Pour un résultat équitable, les dates, les candidats et les packs ne changent plus une fois les votes ouverts. La présentation reste modifiable.",
    label: "Verrouillé",
  },
  toasts: { published: "Votre concours est publié" },
  notEditable: "Modification impossible",
  notOrganizer: "Activez l’espace organisateur dans votre profil pour créer un concours.",
  dashboard: {
    create: "Créer un concours",
    untitled: "Concours sans nom",
    emptyTitle: "Votre premier concours",
    emptyMessage: "Présentez vos candidats et laissez le public les départager par mobile money.",
    opensOn: "Dès le {{time}}",
    closesOn: "Jusqu’au {{time}}",
  },
  workspace: {
    edit: "Modifier le concours",
    byDay: "Votes par jour",
    byContestant: "Recettes par candidat",
    emptyTitle: "Aucun vote",
    emptyMessage:
      "Partagez le lien de chaque candidat depuis la page publique. Les graphiques s’affichent dès le premier vote.",
    closedEmptyMessage: "Les votes sont clos, et aucun paiement n’a été confirmé.",
    unavailableTitle: "Concours indisponible",
    unavailableMessage: "Ce concours n’existe pas, ou un autre compte l’organise.",
  },
  cancel: {
    open: "Annuler le concours",
    title: "Annuler le concours\u00a0?",
    message:
      "Les votes s’arrêtent tout de suite. Il n’y aura pas de vainqueur et tous les paiements seront remboursés. C’est définitif.",
    orders: "Commandes payées",
    pending_one:
      "{{count, integer}} autre paiement est en cours. S’il aboutit, il sera aussi remboursé.",
    pending_other:
      "{{count, integer}} autres paiements sont en cours. Ceux qui aboutissent seront aussi remboursés.",
    keep: "Maintenir le concours",
    running:
      "Les votes sont arrêtés et nous lançons les remboursements. Vous pouvez quitter cet écran.",
    done: "Les votes sont arrêtés. Chaque paiement sera remboursé sur le compte qui a payé.",
  },
};

export const competitionEditingErrors: Record<CompetitionEditingErrorCode, string> = {
  VOTING_ENDS_IN_PAST: "L’heure de clôture est déjà passée.",
  VOTING_ENDS_BEFORE_START: "La clôture doit être après l’ouverture.",
  VOTING_TOO_LONG: "Les votes ne peuvent pas durer plus d’un an.",
  TOO_FEW_CONTESTANTS: "Ajoutez au moins deux candidats.",
  DUPLICATE_CONTESTANT_NAME: "Un autre candidat porte déjà ce nom.",
  NO_VOTE_PACK: "Ajoutez au moins un pack de votes.",
  INVALID_PACK_VOTES: "Saisissez un nombre entier entre 1 et 10\u00a0000.",
  DUPLICATE_PACK_VOTES: "Un autre pack a déjà ce nombre de votes.",
  FREE_VOTE_PACK: "Un pack ne peut pas être gratuit.",
  INVALID_LINKED_EVENT: "L’événement lié doit être l’un de vos événements publiés.",
  TOO_MANY_COMPETITION_DRAFTS:
    "Vous avez déjà {{maximum}} brouillons de concours. Publiez-en ou supprimez-en un.",
  COMPETITION_ALREADY_PUBLISHED:
    "Ce concours est déjà publié. Appuyez sur Publier pour enregistrer vos modifications.",
  COMPETITION_LOCKED:
    "Rien n’a été enregistré\u00a0: les dates, les candidats et les packs sont désormais verrouillés.",
  COMPETITION_ALREADY_ENDED: "Ce concours est terminé.",
};
