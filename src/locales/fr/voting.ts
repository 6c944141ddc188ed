import type { CompetitionErrorCode } from "@tamani/domain";

export const voting = {
  title: "Concours",
  featuredTitle: "Votez maintenant",
  seeAll: "Voir tous les concours",
  notFoundTitle: "Concours introuvable",
  notFoundMessage: "Ce lien est incorrect, ou le concours n’est pas encore publié.",
  list: {
    title: "Concours",
    open: {
      label: "En cours",
      emptyTitle: "Aucun vote en cours",
      emptyMessage: "Les concours ouverts au vote s’afficheront ici.",
    },
    upcoming: {
      label: "À venir",
      emptyTitle: "Aucun concours annoncé",
      emptyMessage: "Vous découvrirez ici les candidats avant l’ouverture des votes.",
    },
    closed: {
      label: "Terminés",
      emptyTitle: "Pas encore de résultats",
      emptyMessage: "Les classements restent consultables ici après la clôture.",
    },
    show: {
      open: "Voir les concours en cours",
      upcoming: "Voir les concours à venir",
    },
  },
  live: "En direct",
  phases: {
    upcoming: "À venir",
    open: "En cours",
    provisional: "Clos · provisoire",
    final: "Résultat final",
    cancelled: "Annulé",
  },
  duration: {
    days: "{{major}}\u00a0j\u00a0{{minor}}\u00a0h",
    hours: "{{major}}\u00a0h\u00a0{{minor}}\u00a0min",
    minutes: "{{major}}\u00a0min\u00a0{{minor}}\u00a0s",
  },
  opensIn: "Ouverture dans {{duration}}",
  closesIn: "Clôture dans {{duration}}",
  closedOn: "Clos le {{date}}",
  voteCount_one: "{{count, integer}} vote",
  voteCount_other: "{{count, integer}} votes",
  voteCount_many: "{{count, integer}} de votes",
  wonBy: "Remporté par {{name}}",
  winner: "Vainqueur",
  ranking: "Classement",
  rowLabel: "N°\u00a0{{rank}}, {{name}}, {{voteText}}",
  standing: "N°\u00a0{{rank}} · {{voteText}}",
  vote: "Voter",
  voteFor: "Voter pour {{name}}",
  closed: "Votes clos",
  notOpen: "Votes bientôt ouverts",
  offline: "Le vote nécessite une connexion. Le classement affiché peut avoir changé.",
  notices: {
    upcoming: {
      title: "Les votes ne sont pas encore ouverts",
      message:
        "Rendez-vous {{date}} à {{time}}. En attendant, touchez un nom pour partager son lien.",
    },
    provisional: {
      title: "Classement provisoire",
      message:
        "Les paiements lancés avant la clôture comptent encore. Le résultat sera définitif au plus tard 24\u00a0h après la clôture.",
    },
    final: {
      title: "Résultat définitif",
      message: "Ce classement ne changera plus.",
    },
    cancelled: {
      title: "Concours annulé",
      message: "Chaque vote est remboursé sur le compte qui l’a payé.",
    },
  },
  about: {
    title: "À propos",
    organizer: "Organisé par",
    start: "Ouverture",
    end: "Clôture",
    openEvent: "Voir l’événement",
  },
  share: {
    label: "Partager le lien de {{name}}",
    message: "Votez pour {{name}} dans «\u00a0{{competitionName}}\u00a0» sur Tamani\u00a0:",
  },
  sheet: {
    title: "Votre vote",
    packs: "Nombre de votes",
    editPayment: "Modifier",
    pay: "Payer {{amountXof, amount}}",
  },
  pending: {
    note_one: "Votre vote comptera dès la confirmation.",
    note_other: "Vos {{count, integer}} votes compteront dès la confirmation.",
    lastInstruction: "Le nouveau classement s’affiche ici",
  },
  counted: {
    title_one: "Vote comptabilisé\u00a0!",
    title_other: "{{count, integer}} votes comptabilisés\u00a0!",
    message: "Merci de soutenir {{name}}.",
    rank: "N°\u00a0{{rank}} sur {{contestantCount}}",
    verify: "Votre code de reçu, à vérifier dans le registre public",
    voteAgain: "Voter à nouveau",
    openRanking: "Voir le classement",
  },
  ledger: {
    title: "Registre public des votes",
    shortTitle: "Registre public",
    subtitle: "Vérifiez votre reçu et le décompte",
    lookup: {
      title: "Vérifier un reçu",
      label: "Code du reçu",
      hint: "Il figure sur votre reçu, dans Billets › Historique.",
      submit: "Vérifier",
      found: "Ce reçu figure bien au registre.",
      notFound: "Aucun vote ne porte le code {{code}} dans ce concours. Vérifiez chaque caractère.",
    },
    recount: {
      title: "Recompter les votes",
      message: "Additionne les lignes du registre et les compare au total de chaque candidat.",
      start: "Recompter",
      match: "Tous les totaux correspondent au registre.",
      mismatch:
        "Un total ne correspond pas au registre. Exportez le registre et prévenez l’organisateur.",
      line: "Classement\u00a0: {{votes, integer}} · Registre\u00a0:\u00a0{{recountedVotes, integer}}",
    },
    rules: {
      title: "Les règles",
      paid: "Seuls les votes payés comptent. Chaque paiement confirmé ajoute une ligne à ce registre.",
      ties: "Le plus grand nombre de votes l’emporte. À égalité, la première personne à atteindre ce total passe devant.",
      end: "Un vote commandé avant la clôture compte, même confirmé après. Une fois le résultat définitif, tout paiement tardif est remboursé.",
      locked:
        "Dès l’ouverture, l’organisateur ne peut plus changer les candidats, les prix ni l’heure de clôture.",
      privacy: "Le registre ne contient ni le nom ni le numéro des votants.",
    },
    latest: {
      title: "Derniers votes",
      refresh: "Actualiser les derniers votes",
      empty: "Personne n’a encore voté. Le premier vote s’affichera ici.",
    },
    export: {
      title: "Refaire le calcul vous-même",
      message:
        "Le fichier contient toutes les lignes, dans l’ordre. Additionnez les votes par candidat\u00a0; à égalité, celui dont la dernière ligne vient en premier l’emporte.",
      start: "Exporter en CSV",
      fileName: "Votes {{name}}",
    },
  },
};

export const votingErrors: Record<CompetitionErrorCode, string> = {
  VOTING_NOT_OPEN: "Les votes ne sont pas encore ouverts. Rien n’a été débité.",
  VOTING_CLOSED: "Les votes sont clos. Rien n’a été débité.",
  COMPETITION_CANCELLED: "Ce concours est annulé.",
  INVALID_RECEIPT_CODE: "Un code de reçu compte 12 lettres et chiffres, comme 7KQ2-M9XD-41TB.",
};
