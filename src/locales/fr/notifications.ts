export const notifications = {
  title: "Notifications",
  unreadTitle: "Notifications, non lues",
  unread: "Non lue",
  headlines: {
    reminder_24h: "C’est demain",
    reminder_2h: "Ça commence dans 2\u00a0h",
    ticket_received: "Vous avez reçu un billet",
    order_paid: "Commande confirmée",
    refund_pending: "Remboursement en cours",
    refund_done: "Remboursement effectué",
    event_changed: "Horaire ou lieu modifié",
    event_cancelled: "Événement annulé",
  },
  details: {
    ticket_received: "Il vous attend dans vos billets.",
    order_paid: "{{items}} · {{amountXof, amount}}",
    refund_pending: "{{amountXof, amount}} seront renvoyés sur le compte qui a payé.",
    refund_done: "L’argent a été renvoyé sur le compte qui a payé.",
    event_cancelled: "Tout billet payé est remboursé à son acheteur.",
  },
  items: {
    ticket_one: "{{count, integer}} billet",
    ticket_other: "{{count, integer}} billets",
    vote_one: "{{count, integer}} vote",
    vote_other: "{{count, integer}} votes",
  },
  age: {
    now: "À l’instant",
    minutes: "Il y a {{count}}\u00a0min",
    hours: "Il y a {{count}}\u00a0h",
    days_one: "Il y a {{count}} jour",
    days_other: "Il y a {{count}} jours",
  },
  empty: {
    title: "Rien de nouveau",
    message:
      "Prenez un billet ou ajoutez un favori\u00a0: vos rappels et confirmations arriveront ici.",
  },
  guest: {
    title: "Ne manquez rien",
    message:
      "Connectez-vous pour retrouver ici vos billets reçus, vos remboursements et les changements de programme.",
    action: "Se connecter",
  },
  disabled: {
    title: "Rappels désactivés",
    message: "Vous ne recevrez aucun rappel avant vos événements.",
    action: "Activer les notifications",
  },
  requestable: {
    title: "Ne ratez pas le début",
    message: "Recevez un rappel 24\u00a0h et 2\u00a0h avant vos événements, même sans réseau.",
    action: "Autoriser les notifications",
  },
  blocked: {
    title: "Notifications bloquées",
    message: "Autorisez Tamani dans les réglages du téléphone pour recevoir vos rappels.",
    action: "Ouvrir les réglages",
  },
};
