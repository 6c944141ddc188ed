import type { EventEditingErrorCode } from "@tamani/domain";

export const eventEditing = {
  titles: {
    new: "Nouvel événement",
    draft: "Brouillon",
    published: "Modifier l’événement",
  },
  sections: {
    overview: "Présentation",
    artists: "Artistes",
    location: "Lieu",
    schedule: "Date et heure",
    tickets: "Billets",
  },
  fields: {
    cover: "Photo de couverture (facultative)",
    title: "Titre",
    category: "Catégorie",
    description: "Description",
    cityId: "Ville",
    venue: "Nom du lieu",
    address: "Adresse",
    position: "Repère sur la carte",
    onlineUrl: "Lien de l’événement",
    startsAt: "Début",
    endsAt: "Fin",
  },
  placeholders: {
    title: "Le nom de votre événement",
    description: "Programme, ambiance, infos pratiques…",
    city: "Choisir une ville",
    venue: "Salle, stade, plage…",
    address: "Quartier, rue, point de repère",
    ticketTypeName: "Standard, VIP, prévente…",
    salesEndAt: "À la fin de l’événement",
  },
  hints: {
    onlineCity: "Elle fixe le fuseau horaire de l’événement.",
    onlineUrl: "Seules les personnes qui ont un billet le verront.",
    timeZone: "Heure locale\u00a0: {{city}} ({{timeZone}})",
    unknownTimeZone: "Heure locale de la ville de l’événement",
    price: "Saisissez 0 pour un billet gratuit.",
    priceAfterSales: "Un nouveau prix ne vaut que pour les prochaines ventes.",
  },
  restored: "Nous avons retrouvé votre dernière saisie. Elle n’est pas encore enregistrée.",
  inPerson: "Sur place",
  salesNotice:
    "Des billets sont déjà vendus. Si vous changez l’heure, la ville, le nom du lieu ou l’adresse, leurs titulaires recevront un SMS.",
  artists: {
    hint: "Facultatif. Le public peut trouver votre événement en cherchant leur nom.",
    label: "Artiste {{number}}",
    add: "Ajouter un artiste",
    remove: "Retirer l’artiste {{number}}",
  },
  ticketType: {
    title: "Type de billet {{number}}",
    name: "Nom du billet",
    price: "Prix",
    capacity: "Nombre de places",
    salesEndAt: "Fin de la vente",
    clearSalesEnd: "Vendre jusqu’à la fin",
    allocated_one: "{{count, integer}} pris",
    allocated_other: "{{count, integer}} pris",
    add: "Ajouter un type de billet",
    remove: "Supprimer le type de billet {{number}}",
    restore: "Le rétablir",
  },
  toasts: {
    draftSaved: "Brouillon enregistré",
    published: "Votre événement est publié",
    updated: "Modifications enregistrées",
  },
  deleteDraft: {
    open: "Supprimer le brouillon",
    title: "Supprimer ce brouillon\u00a0?",
    message: "Tout ce que vous y avez saisi sera effacé.",
    confirm: "Supprimer",
  },
  closed: {
    title: "Modification impossible",
    action: "Voir les statistiques",
  },
  notOrganizer: {
    title: "Réservé aux organisateurs",
    message: "Activez l’espace organisateur dans votre profil pour créer un événement.",
    action: "Ouvrir mon profil",
  },
  details: {
    status: {
      published: "Publié",
      cancelled: "Annulé",
      ended: "Terminé",
    },
    edit: "Modifier l’événement",
    viewPage: "Voir la page publique",
    stock_one: "{{count, integer}} place prise sur {{capacity, integer}}",
    stock_other: "{{count, integer}} places prises sur {{capacity, integer}}",
    salesEnd: "Jusqu’au {{time}}",
  },
  cancel: {
    open: "Annuler l’événement",
    title: "Annuler l’événement\u00a0?",
    message:
      "Les ventes et les entrées s’arrêtent tout de suite. Tous les billets sont annulés, leurs titulaires prévenus et les paiements remboursés. C’est définitif.",
    holders: "Participants concernés",
    refunds: "Montant à rembourser",
    pending_one:
      "{{count, integer}} autre billet est en cours de paiement. Si le paiement aboutit, il sera aussi remboursé.",
    pending_other:
      "{{count, integer}} autres billets sont en cours de paiement. Tout paiement qui aboutit sera aussi remboursé.",
    confirm: "Annuler définitivement",
    keep: "Maintenir l’événement",
  },
  progress: {
    title: "Annulation en cours",
    doneTitle: "Annulation terminée",
    orders:
      "Les ventes sont arrêtées et nous lançons les remboursements. Vous pouvez quitter cet écran.",
    tickets:
      "Nous annulons les billets et prévenons leurs titulaires. Vous pouvez quitter cet écran.",
    done: "Tous les billets sont annulés et les messages à leurs titulaires sont en route. Chaque paiement sera remboursé sur le compte qui a payé.",
  },
  image: {
    choose: "Choisir une photo",
    change: "Changer la photo",
    remove: "Retirer la photo",
    preparing: "Préparation de la photo…",
    uploading: "Envoi de la photo…",
  },
  dateTime: {
    placeholder: "Choisir la date et l’heure",
    timeZone: "Heure locale ({{timeZone}})",
    confirm: "Valider",
  },
  unsaved: {
    title: "Quitter sans enregistrer\u00a0?",
    message: "Vos dernières modifications seront perdues.",
    discard: "Quitter sans enregistrer",
    stay: "Continuer à modifier",
  },
  footer: {
    saveDraft: "Enregistrer",
    publish: "Publier",
    saveChanges: "Enregistrer",
    offline: "Hors connexion. Vous pourrez enregistrer au retour du réseau.",
    waitingForPhoto: "Vous pourrez enregistrer après l’envoi de la photo.",
    invalidFields_one: "{{count}} champ à revoir",
    invalidFields_other: "{{count}} champs à revoir",
  },
};

export const eventEditingErrors: Record<EventEditingErrorCode, string> = {
  INVALID_ONLINE_URL: "Saisissez un lien qui commence par https://.",
  INVALID_CAPACITY: "Saisissez un nombre entier entre 1 et 200\u00a0000.",
  EVENT_ENDS_BEFORE_START: "La fin doit être après le début.",
  EVENT_ENDS_IN_PAST: "La fin de l’événement est déjà passée.",
  EVENT_TOO_LONG: "Un événement ne peut pas durer plus d’un an.",
  SALES_END_AFTER_EVENT: "La vente doit se terminer au plus tard à la fin de l’événement.",
  SALES_END_IN_PAST: "La fin de la vente est déjà passée.",
  NO_TICKET_TYPE: "Ajoutez au moins un type de billet.",
  DUPLICATE_TICKET_TYPE_NAME: "Un autre type de billet porte déjà ce nom.",
  CAPACITY_BELOW_ALLOCATED:
    "Le minimum est de {{minimum, integer}}, soit les places déjà vendues ou en cours de paiement.",
  TICKET_TYPE_HAS_ORDERS:
    "«\u00a0{{name}}\u00a0» a déjà des commandes et ne peut plus être supprimé.",
  TOO_MANY_EVENT_DRAFTS: "Vous avez déjà {{maximum}} brouillons. Publiez-en ou supprimez-en un.",
  TOO_MANY_SCHEDULE_CHANGES:
    "L’heure ou le lieu a déjà changé {{maximum}} fois en 24 heures. Réessayez demain.",
  EVENT_ALREADY_PUBLISHED:
    "Cet événement est déjà publié. Appuyez sur Publier pour enregistrer vos modifications.",
  EVENT_ALREADY_ENDED: "Cet événement est terminé.",
};
