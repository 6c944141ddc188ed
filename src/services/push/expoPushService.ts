import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { subjectSchema, type PushMessage, type PushPermission, type PushService } from ".";

const CHANNEL_ID = "default";
/** iOS keeps at most 64 pending notifications for an app. */
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it prompts for permission or shows anything. Safe to repeat. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    // The same word in French and English.
    name: "Notifications",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Android 13 reports the status "denied" before the first prompt, and `granted` even when the app's
 * notifications are switched off, so neither field decides alone.
 */
function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "requestable" : "blocked";
}

async function scheduleMessage(
  { id, title, body, subject }: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: subject, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const expoPushService: PushService = {
  platform: Platform.OS === "ios" ? "ios" : "android",

  // The request rejects in an Android build without FCM settings. Local notifications need no token.
  register: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }): string => data,
      () => null,
    ),

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request: { trigger } }) => {
        if (trigger && "type" in trigger && trigger.type === "push") handler();
      },
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // A response that stayed stored would open its subject again at the next subscription.
      Notifications.clearLastNotificationResponse();
      const subject = subjectSchema.safeParse(notification.request.content.data);
      if (subject.success) handler(subject.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async display(message) {
    await createChannel();
    await scheduleMessage(message, Platform.OS === "android" ? { channelId: CHANNEL_ID } : null);
  },

  /** Cancels only what is obsolete, so that an interruption loses no reminder. */
  async replaceScheduled(messages) {
    const nextMessages = [...messages]
      .sort((left, right) => left.displayAt - right.displayAt)
      .slice(0, MAX_SCHEDULED_COUNT);
    const nextIds = new Set(nextMessages.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
      if (!nextIds.has(identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    await createChannel();
    await Promise.all(
      nextMessages.map((message) =>
        scheduleMessage(message, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: message.displayAt,
          channelId: CHANNEL_ID,
        }),
      ),
    );
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
