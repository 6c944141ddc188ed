import type { WorkspaceErrorCode } from "@tamani/domain";

export const workspace = {
  scan: "Scanner les billets",
  share: "Partager",
  percentage: "{{value}}\u00a0%",
  soldOfCapacity_one: "{{count, integer}} vendu sur {{capacity, integer}}",
  soldOfCapacity_other: "{{count, integer}} vendus sur {{capacity, integer}}",
  unavailableTitle: "Événement indisponible",
  unavailableMessage: "Cet événement n’existe pas, ou un autre compte l’organise.",
  tabs: {
    statistics: "Statistiques",
    attendees: "Participants",
    staff: "Équipe",
    conflicts: "Conflits",
    details: "Détails",
  },
  become: {
    title: "Devenir organisateur",
    subtitle: "Vendez vos billets et lancez vos concours",
    guestSubtitle: "Connectez-vous pour vendre vos billets",
    sell: {
      title: "Publiez et vendez",
      message: "Votre public paie ses billets et ses votes par mobile money.",
    },
    scan: {
      title: "Contrôlez les entrées",
      message: "Votre équipe scanne les billets, même sans réseau.",
    },
    payout: {
      title: "Recevez vos recettes",
      message: "Elles vous sont versées après l’événement, en dehors de l’application.",
    },
    name: "Nom d’organisateur",
    nameHint: "Il s’affiche sur vos événements et devient le nom de votre profil.",
    confirm: "Ouvrir mon espace",
  },
  dashboard: {
    title: "Espace organisateur",
    subtitle: "Vos événements, concours et recettes",
    events: "Événements",
    competitions: "Concours",
    create: "Créer un événement",
    emptyTitle: "Votre premier événement",
    emptyMessage: "Ajoutez une date, un lieu et vos billets. Vous publiez quand tout est prêt.",
    untitled: "Événement sans titre",
    draftHint: "Visible par vous uniquement",
    statuses: { draft: "Brouillon", published: "Publié", ended: "Terminé", cancelled: "Annulé" },
  },
  statistics: {
    revenue: "Recettes",
    byDay: "Billets vendus par jour",
    byType: "Recettes par billet",
    sold_one: "{{count, integer}} vendu",
    sold_other: "{{count, integer}} vendus",
    checkIns: "Entrées",
    checkInCount: "{{admittedCount, integer}} sur {{soldCount, integer}}",
    votes: "Votes",
    votesHint: "Concours liés",
    noCompetition: "Aucun concours lié",
    empty: {
      onSale: {
        title: "Pas encore de vente",
        message:
          "Faites connaître votre événement. Les graphiques s’affichent dès le premier billet.",
      },
      closed: {
        title: "Aucune vente",
        message: "La billetterie a fermé sans qu’aucun billet soit vendu.",
      },
    },
    cancelled: "Cet événement est annulé. Chaque paiement est remboursé.",
    stale: "Ces chiffres ne sont pas à jour",
  },
  attendees: {
    search: "Nom ou téléphone",
    export: "Exporter tous les participants",
    filters: { all: "Tous", used: "Entrés", valid: "Attendus" },
    statuses: { valid: "Attendu", used: "Entré", cancelled: "Annulé" },
    scannedAt: "Scanné le {{time}}",
    emptyTitle: "Aucun participant",
    emptyMessage: "Chaque billet s’affiche ici dès qu’il est payé.",
    noMatchTitle: "Aucun résultat",
    noMatchMessage: "Saisissez le début d’un nom ou un numéro de téléphone complet.",
    noStatusMessage: "Aucun billet n’a ce statut pour l’instant.",
    showAll: "Voir tous les participants",
  },
  staff: {
    title: "Ajouter un contrôleur",
    explanation:
      "Un contrôleur scanne les billets de cet événement. Il ne voit pas vos recettes et ne peut rien exporter.",
    email: "E-mail de son compte",
    emailHint: "Il figure dans son onglet Profil.",
    grant: "Donner l’accès",
    granted: "{{name}} peut scanner les billets",
    unnamed: "Contrôleur",
    emptyTitle: "Aucun contrôleur",
    emptyMessage: "Pour l’instant, personne d’autre que vous ne peut scanner.",
    revokeLabel: "Retirer {{name}}",
    revokeTitle: "Retirer l’accès\u00a0?",
    revokeMessage:
      "{{name}} ne pourra plus scanner en ligne ni envoyer ses scans hors connexion. Vérifiez d’abord que son téléphone est synchronisé.",
    revoke: "Retirer l’accès",
  },
  export: {
    running: "Export en cours",
    preparing: "Préparation du fichier…",
    progress: "{{rowCount, integer}} sur {{totalRowCount, integer}}",
    failed: "Export interrompu",
    resume: "Reprendre l’export",
  },
  sales: {
    previousWeek: "Semaine précédente",
    nextWeek: "Semaine suivante",
    byOperator: "Recettes par opérateur",
    statement: "Relevé",
    gross: "Ventes brutes",
    refunds: "Remboursements",
    net: "Net",
    payout:
      "Vos recettes vous sont versées en dehors de l’application, une fois l’événement ou le concours terminé.",
  },
};

export const workspaceErrors: Record<WorkspaceErrorCode, string> = {
  STAFF_EMAIL_INVALID: "Saisissez une adresse complète, par exemple awa@exemple.com.",
  STAFF_ACCOUNT_NOT_FOUND:
    "Aucun compte Tamani n’utilise cette adresse. Demandez à la personne de se connecter une première fois.",
  STAFF_IS_ORGANIZER: "C’est votre compte. Vous pouvez déjà scanner les billets.",
  STAFF_LIMIT_REACHED:
    "Un événement compte au plus {{maxCount}} contrôleurs. Retirez-en un d’abord.",
};
