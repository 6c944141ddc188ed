import { idSchema, listedEventSchema, timeSchema, type ListedEvent } from "@tamani/domain";
import { z } from "zod";
import { getOwnerKeyPrefix } from "@/contexts/session";
import type { StoredValue } from "@/services/deviceStore";

/** The `createdAt` of a favorite by event id, or null for its removal. */
const changesSchema = z.record(idSchema, timeSchema.nullable());
export type FavoriteChanges = z.infer<typeof changesSchema>;

const favoriteStateSchema = z.object({
  /** `createdAt` by event id. For a member, this is the server's last known state. */
  saved: z.record(idSchema, timeSchema),
  /** A member's changes that the server has not acknowledged. */
  pending: changesSchema,
  /** Copies that keep the list readable offline. They can be fetched again, so they may be dropped. */
  events: z.array(listedEventSchema).catch([]),
});
export type FavoriteState = z.infer<typeof favoriteStateSchema>;

const EMPTY_STATE: FavoriteState = { saved: {}, pending: {}, events: [] };

export function getStoredFavorites(userId: string | null): StoredValue<FavoriteState> {
  return {
    key: `${getOwnerKeyPrefix(userId)}favorites.v1`,
    schema: favoriteStateSchema,
    defaultValue: EMPTY_STATE,
  };
}

export function applyChanges(saved: FavoriteState["saved"], changes: FavoriteChanges) {
  const entries = Object.entries({ ...saved, ...changes });
  return Object.fromEntries(
    entries.filter((entry): entry is [string, number] => entry[1] !== null),
  );
}

export function getFavoriteIds({ saved, pending }: FavoriteState): string[] {
  return Object.keys(applyChanges(saved, pending));
}

/** Adds or replaces copies, and drops those of events that are no longer favorites. */
export function mergeEvents(state: FavoriteState, events: ListedEvent[]): FavoriteState {
  const eventsById = new Map([...state.events, ...events].map((event) => [event.id, event]));
  return { ...state, events: getFavoriteIds(state).flatMap((id) => eventsById.get(id) ?? []) };
}

/** A change stays pending if the user toggled the event again while it was being sent. */
export function acknowledgeChanges(state: FavoriteState, changes: FavoriteChanges): FavoriteState {
  const remainingEntries = Object.entries(state.pending).filter(
    ([eventId, createdAt]) => changes[eventId] !== createdAt,
  );
  return {
    ...state,
    saved: applyChanges(state.saved, changes),
    pending: Object.fromEntries(remainingEntries),
  };
}
