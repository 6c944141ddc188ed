import type { ScanErrorCode } from "@tamani/domain";

export const door = {
  title: "Contrôle des billets",
  torchOn: "Allumer la lampe",
  torchOff: "Éteindre la lampe",
  section: { scan: "Scanner les billets · {{date}}" },
  signIn: {
    title: "Connectez-vous pour scanner",
    message: "Utilisez le compte que l’organisateur a ajouté à son équipe.",
    action: "Se connecter",
  },
  refused: {
    title: "Pas d’accès à ce scanner",
    message:
      "Votre compte ne fait pas, ou plus, partie de l’équipe de cet événement. Demandez à l’organisateur de vous ajouter.",
    queued_one:
      "{{count, integer}} entrée reste sur ce téléphone. Elle sera envoyée dès qu’un membre de l’équipe s’y connectera.",
    queued_other:
      "{{count, integer}} entrées restent sur ce téléphone. Elles seront envoyées dès qu’un membre de l’équipe s’y connectera.",
  },
  noList: {
    title: "Liste non téléchargée",
    message:
      "Ouvrez ce scanner une fois avec du réseau. Il télécharge la liste des billets, puis fonctionne hors connexion.",
  },
  camera: {
    allow: "Autoriser l’appareil photo",
    restart: "Relancer l’appareil photo",
    openSettings: "Ouvrir les réglages",
    unasked: {
      title: "Scannez les billets",
      message: "L’appareil photo sert uniquement à lire les codes QR. Aucune image n’est gardée.",
    },
    denied: {
      title: "Appareil photo non autorisé",
      message:
        "Autorisez-le ici ou dans les réglages pour lire les codes QR. Sinon, saisissez le code du billet.",
    },
    blocked: {
      title: "Appareil photo bloqué",
      message:
        "Autorisez-le pour Tamani dans les réglages du téléphone, puis revenez ici. Sinon, saisissez le code du billet.",
    },
    failed: {
      title: "Appareil photo indisponible",
      message:
        "Fermez les autres applications qui l’utilisent. Sinon, saisissez le code du billet.",
    },
  },
  result: {
    ready: "Visez le code QR du billet",
    checking: "Vérification…",
    admitted: "Admis",
    alreadyUsed: "Déjà utilisé à {{time}}",
    firstScan: "Premier passage\u00a0: {{firstScan}}",
    invalid: "Invalide",
    failed: "Billet non vérifié",
    notListed: "Ce code n’est pas dans la liste téléchargée le {{date}} à {{time}}.",
    reasons: {
      unknown: "Ce code ne correspond à aucun billet.",
      otherEvent: "Ce billet est pour un autre événement.",
      transferred: "Ce billet a été transféré à quelqu’un d’autre.",
      cancelled: "Ce billet a été annulé.",
    },
  },
  counters: {
    admitted: "{{admittedCount, integer}} / {{ticketCount, integer}} entrées",
    queued: "{{queuedCount, integer}} à synchroniser",
  },
  list: {
    downloading: "Téléchargement de la liste",
    interrupted: "Liste incomplète",
    progress: "{{rowCount, integer}} / {{soldCount, integer}}",
    ready: "Liste hors connexion mise à jour {{age}}",
    offline:
      "Hors connexion, liste mise à jour {{age}}. Un billet admis ici peut encore passer à une autre porte.",
    cancelled: "Événement annulé\u00a0: tous les billets sont refusés.",
    ended: "Événement terminé\u00a0: le contrôle demande du réseau.",
    age: {
      now: "à l’instant",
      minutes: "il y a {{count}}\u00a0min",
      hours: "il y a {{count}}\u00a0h",
      days_one: "il y a {{count}}\u00a0jour",
      days_other: "il y a {{count}}\u00a0jours",
    },
  },
  code: {
    open: "Saisir le code",
    label: "Code du billet",
    hint: "Les 12 caractères écrits sous le code QR.",
    submit: "Vérifier le billet",
  },
  gate: {
    title: "Nommer la porte",
    rename: "{{gateName}}, renommer la porte",
    label: "Nom de la porte",
    hint: "Il accompagne chaque billet scanné avec ce téléphone.",
    example: "Porte A",
  },
  search: {
    open: "Chercher",
    title: "Trouver un participant",
    label: "Nom ou téléphone",
    hint: "Pour une personne qui ne peut pas montrer son billet. Vérifiez son identité avant de l’admettre.",
    offline: "La recherche demande du réseau. Scannez le code QR ou saisissez le code du billet.",
    empty: "Aucun billet trouvé. Essayez le nom de famille seul, ou le numéro complet.",
    more: "Voir plus",
    admit: "Admettre",
    admitHolder: "Admettre {{holderName}}",
    usedAt: "Entrée à {{time}}",
  },
  conflicts: {
    explanation:
      "Ces billets sont passés pendant qu’une porte était hors connexion. Seul le premier passage d’un billet valide compte.",
    reasons: { duplicate: "Doublon", transferred: "Transféré", cancelled: "Annulé" },
    laterScan: "Nouveau passage\u00a0: {{scan}}",
    scan: "Admis hors connexion\u00a0: {{scan}}",
    emptyTitle: "Aucun conflit",
    emptyMessage:
      "Si une porte hors connexion admet un billet déjà utilisé, transféré ou annulé, il apparaîtra ici après la synchronisation.",
  },
};

export const doorErrors: Record<ScanErrorCode, string> = {
  MALFORMED_ENTRY_CODE: "Un code de billet comporte 12 lettres et chiffres, sans la lettre\u00a0U.",
  DOOR_LIST_INCOMPLETE:
    "La liste de ce téléphone est incomplète. Retrouvez du réseau pour vérifier ce billet.",
  DOOR_LIST_TOO_LARGE:
    "Au-delà de {{maxCount, integer}} billets, le contrôle ne fonctionne qu’avec du réseau.",
};
