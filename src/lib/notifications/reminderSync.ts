import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { useSettings } from "@/contexts/settings";
import type { ScheduledMessage } from "@/services/push";
import { useFavoriteEvents } from "../favorites/favoriteEvents";
import { useWalletTickets } from "../wallet/walletTickets";
import { STORED_HAS_PROMPTED, usePushPermission } from "./permission";
import { createReminders } from "./reminders";
import { useLocalization } from "./localization";

/**
 * Keeps the system's scheduled reminders equal to the wallet and the favorites. It prompts for
 * permission once, when the first ticket or favorite gives the prompt a reason.
 */
export function useReminderSync(): void {
  const { push } = useRuntime();
  const { notificationsEnabled } = useSettings();
  const localization = useLocalization();
  const tickets = useWalletTickets();
  const { data: favorites } = useFavoriteEvents();
  const hasPrompted = useStoredValue(STORED_HAS_PROMPTED);
  const { permission, checkedAt, requestPermission } = usePushPermission();
  const { mutate: replaceScheduled } = useMutation({
    mutationFn: (reminders: ScheduledMessage[]) => push.replaceScheduled(reminders),
    // Mutations of one scope run in order, so an older list never overwrites a newer one.
    scope: { id: "scheduledReminders" },
  });

  // `checkedAt` repeats this at each return to the app, which retries a failure and schedules the
  // reminders that the system's limit had left out.
  useEffect(() => {
    if (permission === undefined) return;
    const reminders = notificationsEnabled
      ? createReminders(localization, { tickets, favorites: favorites ?? [] }, Date.now())
      : [];
    if (reminders.length > 0 && permission === "requestable" && !hasPrompted) requestPermission();
    replaceScheduled(permission === "granted" ? reminders : []);
  }, [
    checkedAt,
    favorites,
    hasPrompted,
    notificationsEnabled,
    permission,
    replaceScheduled,
    requestPermission,
    tickets,
    localization,
  ]);
}
