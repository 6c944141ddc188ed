import {
  listNotificationsContract,
  notificationSchema,
  timeSchema,
  type Notification,
  type ResponseOf,
} from "@tamani/domain";
import { useEffect, useState } from "react";
import { z } from "zod";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { getOwnerKeyPrefix, useMemberId } from "@/contexts/session";
import type { StoredValue } from "@/services/deviceStore";
import { useCallablePages } from "../callableHooks";

const latestEntriesSchema = z.array(notificationSchema).nullable();

/** The newest page, newest first, as the listener last saw it. Null before its first snapshot. */
export function defineLatestEntries(userId: string | null): StoredValue<Notification[] | null> {
  return {
    key: `${getOwnerKeyPrefix(userId)}inbox.v1`,
    schema: latestEntriesSchema,
    defaultValue: null,
  };
}

/** The `createdAt` of the newest entry that the inbox has shown on this device. */
function defineReadUntil(userId: string | null): StoredValue<number> {
  return {
    key: `${getOwnerKeyPrefix(userId)}inboxReadUntil.v1`,
    schema: timeSchema,
    defaultValue: 0,
  };
}

export function useHasUnreadEntries(): boolean {
  const userId = useMemberId();
  const latestEntries = useStoredValue(defineLatestEntries(userId));
  const readUntil = useStoredValue(defineReadUntil(userId));
  return latestEntries?.some(({ createdAt }) => createdAt > readUntil) ?? false;
}

function selectEntries({ notifications }: ResponseOf<typeof listNotificationsContract>) {
  return notifications;
}

/** Lists the member's entries and marks them read. `readUntil` keeps its value from before that. */
export function useInbox(userId: string) {
  const { deviceStore } = useRuntime();
  const latestEntries = useStoredValue(defineLatestEntries(userId));
  const [readUntil] = useState(() => deviceStore.get(defineReadUntil(userId)));
  const query = useCallablePages(listNotificationsContract, {}, selectEntries, {
    staleTime: 0,
    // Pages kept from an earlier visit could be older than the stored entries.
    gcTime: 0,
  });
  const entries = query.data ?? (latestEntries?.length ? latestEntries : undefined);
  const newestTime = entries?.[0]?.createdAt;

  useEffect(() => {
    if (newestTime === undefined) return;
    // On a full device the entries only stay unread.
    deviceStore
      .update(defineReadUntil(userId), (time) => Math.max(time, newestTime))
      .catch(() => {});
  }, [deviceStore, newestTime, userId]);

  return { query: { ...query, data: entries }, readUntil };
}
