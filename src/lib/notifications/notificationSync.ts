import {
  listNotificationsContract,
  listOrdersContract,
  listTicketsContract,
  REMINDER_LEAD_TIMES_MS,
  type Notification,
} from "@tamani/domain";
import { useMutation, useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { doc, setDoc } from "firebase/firestore";
import { useEffect, useRef } from "react";
import { useRuntime } from "@/contexts/runtime";
import { useMemberId } from "@/contexts/session";
import { useSettings } from "@/contexts/settings";
import { useSessionUserId } from "../account/sessionState";
import { createContent, createPushMessage } from "./content";
import { useInboxListener } from "./inboxListener";
import { useOpenSubject } from "./openSubject";
import { usePushPermission } from "./permission";
import { useReminderSync } from "./reminderSync";
import { useLocalization } from "./localization";

/** After a long absence, the rest wait in the inbox. */
const MAX_DISPLAYED_COUNT = 3;

function refreshMemberData(queryClient: QueryClient): void {
  for (const { name } of [listNotificationsContract, listTicketsContract, listOrdersContract])
    void queryClient.invalidateQueries({ queryKey: [name] });
}

function useTokenRegistration(userId: string | null, isAllowed: boolean): void {
  const { push, firebase } = useRuntime();
  useQuery({
    queryKey: ["pushToken", userId],
    async queryFn() {
      const { platform } = push;
      const token = await push.register();
      const reference = doc(firebase.firestore, "pushTokens", `${userId}_${platform}`);
      if (token !== null) await setDoc(reference, { userId, token, platform });
      return token;
    },
    enabled: userId !== null && isAllowed,
    // Once per launch, and again at each return to the app while there is no token.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}

/** The device schedules its own reminders, so those of the outbox only fill the inbox. */
function useEntryDisplay() {
  const { push } = useRuntime();
  const localization = useLocalization();
  return useMutation({
    async mutationFn(entries: Notification[]) {
      const announcements = entries.filter(({ kind }) => !(kind in REMINDER_LEAD_TIMES_MS));
      for (const entry of announcements.slice(0, MAX_DISPLAYED_COUNT).reverse())
        await push.display(createPushMessage(entry.id, createContent(localization, entry)));
    },
  }).mutate;
}

function useDismissalOnSignOut(memberId: string | null): void {
  const { push } = useRuntime();
  const { mutate: dismissAll } = useMutation({ mutationFn: () => push.dismissAll() });
  const previousMemberId = useRef(memberId);
  useEffect(() => {
    if (previousMemberId.current !== null && previousMemberId.current !== memberId) dismissAll();
    previousMemberId.current = memberId;
  }, [dismissAll, memberId]);
}

/** Connects the outbox, the wallet and the favorites to the system's notifications. Mount it once. */
export function useNotificationSync(): void {
  const { push } = useRuntime();
  const queryClient = useQueryClient();
  const memberId = useMemberId();
  const userId = useSessionUserId();
  const { notificationsEnabled } = useSettings();
  const { permission } = usePushPermission();
  const isAllowed = notificationsEnabled && permission === "granted";
  const displayEntries = useEntryDisplay();
  const openSubject = useOpenSubject();

  useReminderSync();
  useTokenRegistration(userId, isAllowed);
  useDismissalOnSignOut(memberId);
  useInboxListener(userId, (entries) => {
    refreshMemberData(queryClient);
    if (isAllowed) displayEntries(entries);
  });
  useEffect(() => push.onReceive(() => refreshMemberData(queryClient)), [push, queryClient]);
  useEffect(() => push.onOpen(openSubject), [openSubject, push]);
}
