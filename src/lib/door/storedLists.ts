import { countSchema, doorEventSchema, isDoorOver, timeSchema } from "@tamani/domain";
import { z } from "zod";
import { listKeys, readValues, removeKeys, type DoorStorage } from "./storage";

const KEY_PREFIX = "tamani.door.list.v1/";
const HEADER_NAME = "header";

/** In all lists together: about 3.5 MB of Android's 6 MB, which also hold the user's tickets. */
export const MAX_ROW_COUNT = 75_000;

export const listHeaderSchema = z.object({
  event: doorEventSchema,
  soldCount: countSchema,
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
  /** Where the next download continues. */
  cursor: z.string().nullable(),
  /** The start of the last complete download, on the server's clock. */
  downloadedAt: timeSchema.nullable(),
  labels: z.array(z.string()),
  rowCount: countSchema,
});
export type ListHeader = z.infer<typeof listHeaderSchema>;

function getMemberPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}/`;
}

export function getListPrefix(userId: string, eventId: string): string {
  return `${getMemberPrefix(userId)}${eventId}/`;
}

export function getHeaderKey(listPrefix: string): string {
  return listPrefix + HEADER_NAME;
}

export async function readListHeaders(storage: DoorStorage, userId: string) {
  const keys = await listKeys(storage, getMemberPrefix(userId));
  const headerKeys = keys.filter((key) => key.endsWith(`/${HEADER_NAME}`));
  return (await readValues(storage, headerKeys, listHeaderSchema)).flatMap(
    (header) => header ?? [],
  );
}

export async function removeList(storage: DoorStorage, listPrefix: string): Promise<void> {
  await removeKeys(storage, await listKeys(storage, listPrefix));
}

/** Removes the lists of ended events, and those of everyone but the signed-in member. */
export async function removeStaleLists(
  storage: DoorStorage,
  userId: string | null,
  deviceTime: number,
): Promise<void> {
  const keys = await listKeys(storage, KEY_PREFIX);
  const foreignKeys = keys.filter((key) => !userId || !key.startsWith(getMemberPrefix(userId)));
  await removeKeys(storage, foreignKeys);
  if (!userId) return;
  for (const { event, clockOffsetMs } of await readListHeaders(storage, userId)) {
    if (isDoorOver(event, deviceTime + clockOffsetMs))
      await removeList(storage, getListPrefix(userId, event.id));
  }
}

/** Removes other lists, those of the latest events first, until `rowCount` rows of `eventId` fit. */
export async function evictLists(
  storage: DoorStorage,
  userId: string,
  eventId: string,
  rowCount: number,
): Promise<void> {
  const otherHeaders = (await readListHeaders(storage, userId))
    .filter(({ event }) => event.id !== eventId)
    .sort((left, right) => left.event.startsAt - right.event.startsAt);
  let totalRowCount = rowCount;
  for (const header of otherHeaders) {
    if (totalRowCount + header.rowCount <= MAX_ROW_COUNT) totalRowCount += header.rowCount;
    else await removeList(storage, getListPrefix(userId, header.event.id));
  }
}
