import { listNotificationsContract } from "@tamani/domain";
import type { Triggers } from "../runtime/triggers";
import { listNotifications } from "./listNotifications";
import { sendQueuedSms } from "./sendQueuedSms";
import { sendReminders } from "./sendReminders";

export function createNotificationFunctions(triggers: Triggers) {
  return {
    listNotifications: triggers.createCallable(listNotificationsContract, listNotifications),
    sendQueuedSms: triggers.createJob("every 1 minutes", sendQueuedSms),
    sendReminders: triggers.createJob("every 1 minutes", sendReminders),
  };
}
