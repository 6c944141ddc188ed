import { z } from "zod";
import { countSchema, cursorSchema, emptySchema, idSchema, timeSchema } from "../common";
import { doorEventSchema } from "./doorEvent";
import {
  doorTicketSchema,
  offlineScanSchema,
  scanConflictSchema,
  scanSchema,
  scanVerdictSchema,
} from "./scan";

export const MAX_UPLOADED_SCAN_COUNT = 100;

/** Admits a ticket at most once. A repeat with the same `scanId` returns the same verdict. */
export const scanTicketContract = {
  name: "scanTicket",
  request: scanSchema.extend({ eventId: idSchema }),
  response: scanVerdictSchema,
};

/** Records offline admissions. Neither the order of uploads nor a repeat changes the result. */
export const uploadScansContract = {
  name: "uploadScans",
  request: z.object({
    eventId: idSchema,
    scans: z.array(offlineScanSchema).max(MAX_UPLOADED_SCAN_COUNT),
  }),
  response: emptySchema,
};

/** The answer is small, so that its arrival time measures the offset of the device's clock. */
export const getDoorEventContract = {
  name: "getDoorEvent",
  request: z.object({ eventId: idSchema }),
  response: z.object({ event: doorEventSchema, soldCount: countSchema, serverTime: timeSchema }),
};

/** One page of the offline list. The cursor of the last page leads to the later changes. */
export const getDoorListContract = {
  name: "getDoorList",
  request: z.object({ eventId: idSchema, cursor: cursorSchema }),
  response: z.object({
    /** See `encodeDoorRow`. */
    rows: z.array(z.string()),
    labels: z.array(z.string()),
    cursor: z.string(),
    isLastPage: z.boolean(),
  }),
};

export const doorAttendeeSchema = doorTicketSchema.extend({
  id: idSchema,
  /** The last digits of the holder's phone, which tell namesakes apart. */
  phoneSuffix: z.string().nullable(),
});
export type DoorAttendee = z.infer<typeof doorAttendeeSchema>;

export const searchDoorAttendeesContract = {
  name: "searchDoorAttendees",
  request: z.object({
    eventId: idSchema,
    searchText: z.string().trim().min(1).max(100),
    cursor: cursorSchema,
  }),
  response: z.object({ attendees: z.array(doorAttendeeSchema), nextCursor: cursorSchema }),
};

/** The events for which the caller holds a staff grant, except those that are over. */
export const listDoorEventsContract = {
  name: "listDoorEvents",
  request: emptySchema,
  response: z.object({ events: z.array(doorEventSchema) }),
};

/** For the organizer, latest first. */
export const listScanConflictsContract = {
  name: "listScanConflicts",
  request: z.object({ eventId: idSchema, cursor: cursorSchema }),
  response: z.object({ conflicts: z.array(scanConflictSchema), nextCursor: cursorSchema }),
};
