import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { expoPushService } from "./expoPushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const subject = { type: "event", id: "event" };

function buildMessage(id, displayAt = 1) {
  return { id, title: "Title", body: "Body", subject, displayAt };
}

function launchFromTap(data) {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const handler = jest.fn();
  expoPushService.onOpen(handler);
  return handler;
}

test("a build without FCM settings has no token", async () => {
  library.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("E_REGISTRATION_FAILED"));
  expect(await expoPushService.register()).toBeNull();
});

test.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
  ["requestable", { status: "undetermined", granted: false, canAskAgain: true }],
  ["requestable", { status: "denied", granted: false, canAskAgain: true }],
  ["blocked", { status: "denied", granted: false, canAskAgain: false }],
  ["blocked", { status: "denied", granted: true, canAskAgain: true }],
])("the permission is %s for %j", async (expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await expoPushService.getPermission()).toBe(expectedPermission);
});

test("a message is displayed at once, on the app's channel on Android", async () => {
  await expoPushService.display(buildMessage("entry"));
  const isAndroid = Platform.OS === "android";
  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual(
    isAndroid ? { channelId: "default" } : null,
  );
});

test("only the 64 earliest messages are scheduled", async () => {
  const messages = Array.from({ length: 70 }, (_, index) => buildMessage(`id${index}`, 70 - index));
  await expoPushService.replaceScheduled(messages);
  const times = library.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger.date);
  expect(times).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});

test("only obsolete messages are cancelled", async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "kept" },
    { identifier: "obsolete" },
  ]);
  await expoPushService.replaceScheduled([buildMessage("kept")]);
  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([["obsolete"]]);
});

test("the tap that launched the app is reported and cleared", () => {
  expect(launchFromTap(subject)).toHaveBeenCalledWith(subject);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tap on a notification with no known subject is ignored", () => {
  expect(launchFromTap({ type: "unknown" })).not.toHaveBeenCalled();
});

test("a local notification does not count as received", () => {
  const handler = jest.fn();
  expoPushService.onReceive(handler);
  const [listener] = library.addNotificationReceivedListener.mock.calls[0];
  for (const trigger of [null, { type: "date" }, { type: "push" }])
    listener({ request: { trigger } });
  expect(handler).toHaveBeenCalledTimes(1);
});
