import type * as french from "../fr/eventEditing";

export const eventEditing: typeof french.eventEditing = {
  image: {
    choose: "Choose a photo",
    change: "Change photo",
    remove: "Remove",
    preparing: "Preparing the photo…",
    uploading: "Uploading the photo…",
  },
  dateTime: {
    placeholder: "Choose date and time",
    timeZone: "Local time ({{timeZone}})",
    confirm: "Confirm",
  },
  unsaved: {
    title: "Leave without saving?",
    message: "Your latest changes will be lost.",
    discard: "Leave without saving",
    stay: "Keep editing",
  },
  footer: {
    saveDraft: "Save draft",
    publish: "Publish",
    invalidFields_one: "{{count}} field to check",
    invalidFields_other: "{{count}} fields to check",
  },
};

export const eventEditingErrors: typeof french.eventEditingErrors = {};
