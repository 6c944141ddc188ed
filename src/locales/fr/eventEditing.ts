import type { EventEditingErrorCode } from "@tamani/domain";

export const eventEditing = {
  image: {
    choose: "Choisir une photo",
    change: "Changer la photo",
    remove: "Retirer",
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
    saveDraft: "Enregistrer le brouillon",
    publish: "Publier",
    invalidFields_one: "{{count}} champ à revoir",
    invalidFields_other: "{{count}} champs à revoir",
  },
};

export const eventEditingErrors: Record<EventEditingErrorCode, string> = {};
