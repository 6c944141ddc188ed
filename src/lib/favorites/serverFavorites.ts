import { favoriteSchema } from "@tamani/domain";
import { useLiveCollection } from "../liveQuery";

/** Listens to a member's favorites. With a null `userId`, `data` stays undefined. */
export function useServerFavorites(userId: string | null) {
  return useLiveCollection(userId === null ? null : `users/${userId}/favorites`, favoriteSchema);
}
