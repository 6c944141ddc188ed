import {
  cancelEventContract,
  deleteEventDraftContract,
  getEventFormContract,
  getEventJobProgressContract,
  previewEventCancellationContract,
  publishEventContract,
  saveEventDraftContract,
  uploadImageContract,
} from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { cancelEvent, previewEventCancellation } from "./cancelEvent";
import { deleteEventDraft, saveEventDraft } from "./drafts";
import { getEventJobProgress, runEventJobs } from "./eventJobs";
import { getEventForm } from "./getEventForm";
import { publishEvent } from "./publishEvent";
import { uploadImage } from "./uploadImage";

/** Decoding the largest accepted picture takes about 100 MB. */
const UPLOAD_OPTIONS = { memory: "1GiB", concurrency: 4 } as const;

export function createEventEditingFunctions(triggers: Triggers) {
  return {
    cancelEvent: triggers.createCallable(cancelEventContract, cancelEvent),
    deleteEventDraft: triggers.createCallable(deleteEventDraftContract, deleteEventDraft),
    getEventForm: triggers.createCallable(getEventFormContract, getEventForm),
    getEventJobProgress: triggers.createCallable(getEventJobProgressContract, getEventJobProgress),
    previewEventCancellation: triggers.createCallable(
      previewEventCancellationContract,
      previewEventCancellation,
    ),
    publishEvent: triggers.createCallable(publishEventContract, publishEvent),
    runEventJobs: triggers.createJob("every 1 minutes", runEventJobs),
    saveEventDraft: triggers.createCallable(saveEventDraftContract, saveEventDraft),
    uploadImage: triggers.createCallable(uploadImageContract, uploadImage, UPLOAD_OPTIONS),
  };
}
