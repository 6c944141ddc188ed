export const payment = {
  title: "Paiement",
  remaining: "restantes",
  toPhone: "au {{phone}}",
  toPayer: "au numéro indiqué",
  phases: {
    starting: {
      title: "Connexion à {{operator}}",
      message: "Nous préparons votre paiement de <strong>{{amount}}</strong>.",
    },
    unstarted: {
      title: "Paiement à lancer",
      message:
        "Rien n’a été débité. Payez <strong>{{amount}}</strong> avec {{operator}}, ou laissez la commande expirer.",
    },
    prompt: {
      title: "Validez sur votre téléphone",
      message: "{{operator}} a envoyé une demande de <strong>{{amount}}</strong> {{recipient}}.",
    },
    page: {
      title: "Payez avec {{operator}}",
      message: "Réglez <strong>{{amount}}</strong> avec {{operator}}, puis revenez ici.",
    },
  },
  instructions: {
    wave: {
      first: "Ouvrez le paiement dans Wave",
      second: "Vérifiez le montant et confirmez",
    },
    mtn: {
      first: "Ouvrez la demande MTN MoMo",
      second: "Saisissez votre code secret",
    },
    orange: {
      first: "Obtenez un code de paiement dans le menu Orange Money",
      second: "Saisissez votre numéro et ce code sur la page d’Orange",
    },
    moov: {
      first: "Attendez le message Moov Money à l’écran",
      second: "Répondez avec votre code secret",
    },
  },
  noPrompt: "Rien reçu\u00a0? Cherchez la demande en attente dans le menu {{operator}}.",
  reserved_one: "Votre place est réservée.",
  reserved_other: "Vos {{count}}\u00a0places sont réservées.",
  ticketsAppear_one: "Votre billet s’affiche ici",
  ticketsAppear_other: "Vos billets s’affichent ici",
  payNow: "Payer maintenant",
  openPage: "Ouvrir {{operator}}",
  pageNotReady:
    "{{operator}} n’a pas encore fourni le lien de paiement. Réessayez dans un instant.",
  alreadyPaid: "J’ai déjà payé",
  notConfirmed: "L’opérateur n’a pas encore confirmé. Ne payez pas une seconde fois.",
  offline:
    "Un paiement validé compte même sans connexion. Le résultat s’affichera au retour du réseau.",
  savingTitle_one: "Votre billet arrive",
  savingTitle_other: "Vos billets arrivent",
  savingMessage:
    "Commande confirmée. Nous l’enregistrons sur ce téléphone\u00a0: vous entrerez même sans réseau.",
  savingOffline: "Le téléchargement reprendra au retour du réseau.",
  ticketsReady_one: "C’est confirmé\u00a0! Votre billet est prêt.",
  ticketsReady_other: "C’est confirmé\u00a0! Vos {{count}} billets sont prêts.",
  confirmedTitle: "Commande confirmée",
  ticketsMoved: "Ses billets ont été transférés, ou récupérés sur un autre téléphone.",
  outcomes: {
    DECLINED: {
      title: "Paiement refusé",
      message: "Le paiement {{operator}} n’a pas été validé. Rien n’a été débité.",
    },
    INSUFFICIENT_FUNDS: {
      title: "Solde insuffisant",
      message:
        "Il faut {{amount}} sur le compte {{operator}}. Rechargez-le, puis réessayez. Rien n’a été débité.",
    },
    LIMIT_REACHED: {
      title: "Plafond atteint",
      message:
        "Ce paiement dépasse le plafond du compte {{operator}}. Utilisez un autre compte. Rien n’a été débité.",
    },
    ACCOUNT_NOT_USABLE: {
      title: "Compte inutilisable",
      message:
        "Ce numéro n’a pas de compte {{operator}} actif. Vérifiez le numéro et l’opérateur. Rien n’a été débité.",
    },
    PROMPT_TIMED_OUT: {
      title: "Demande sans réponse",
      message: "La demande {{operator}} n’a pas été validée à temps. Rien n’a été débité.",
    },
    OPERATOR_UNAVAILABLE: {
      title: "{{operator}} est indisponible",
      message: "Réessayez dans un instant, ou choisissez un autre opérateur. Rien n’a été débité.",
    },
    EXPIRED: {
      title: "Commande expirée",
      message: "Aucun paiement n’a été confirmé à temps.",
    },
    CANCELLED_DURING_PAYMENT: {
      title: "Commande annulée",
      message:
        "L’organisateur a annulé. Si votre compte {{operator}} est débité, {{amount}} y seront reversés.",
    },
    UNDER_REVIEW: {
      title: "Paiement en vérification",
      message:
        "{{operator}} signale un paiement différent de votre commande. Notre équipe le vérifie\u00a0: ne payez pas une seconde fois.",
    },
    REFUND_LATE_PAYMENT: {
      title: "Remboursement en cours",
      message:
        "Le paiement est arrivé trop tard pour cette commande. {{amount}} seront reversés sur le compte {{operator}} qui a payé.",
    },
    REFUND_CANCELLED: {
      title: "Remboursement en cours",
      message:
        "L’organisateur a annulé. {{amount}} seront reversés sur le compte {{operator}} qui a payé.",
    },
    REFUNDED: {
      title: "Commande remboursée",
      message: "{{amount}} ont été reversés sur le compte {{operator}} qui a payé.",
    },
    CANCELLED: {
      title: "Commande annulée",
      message: "L’organisateur a annulé. Vous n’aviez rien payé.",
    },
  },
  latePayment:
    "Déjà débité\u00a0? Ne payez pas à nouveau\u00a0: vous recevrez votre commande ou un remboursement.",
  editOrder: "Modifier la commande",
  openReceipt: "Voir le reçu",
  unknownTitle: "Commande introuvable",
  unknownMessage: "Ouvrez-la sur le téléphone ou avec le compte qui a servi à commander.",
};
