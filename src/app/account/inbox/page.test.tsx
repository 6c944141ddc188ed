import { DomainError, HOUR_MS, listNotificationsContract } from "@tamani/domain";
import { MEMBER } from "@test/app/account";
import { mockFunction } from "@test/app/backend";
import { buildNotification, insertNotification } from "@test/app/notifications";
import { createPushDouble } from "@test/app/pushDouble";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { act, screen, waitFor } from "@testing-library/react-native";
import { focusManager } from "@tanstack/react-query";
import { Linking } from "react-native";
import { defineLatestEntries } from "@/lib/notifications/inbox";

function mockInbox(notifications) {
  return mockFunction(listNotificationsContract, () => ({ notifications, nextCursor: null }));
}

function renderInbox(options = {}) {
  return renderScreen("Inbox", { member: MEMBER, ...options });
}

test.each([
  [{ kind: "reminder_24h" }, "Sat 6 Mar · 20:00 (GMT) Scène de la Lagune, Treichville"],
  [{ kind: "event_changed", venue: null }, "Sat 6 Mar · 20:00 (GMT) Online"],
  [{ kind: "order_paid" }, "2 tickets · 10,000 F CFA"],
  [{ kind: "order_paid", orderKind: "vote", quantity: 10 }, "10 votes · 10,000 F CFA"],
  [{ kind: "order_paid", quantity: 1, amountXof: 0 }, "1 ticket"],
  [{ kind: "refund_pending" }, "10,000 F CFA will go back to the account that paid."],
  [{ createdAt: Date.now() - 3.5 * HOUR_MS }, "3 h ago"],
])("the row of %j says %s", async (overrides, expectedText) => {
  mockInbox([buildNotification(overrides)]);
  await renderInbox();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["ticket_received", { name: "Ticket", params: { ticketId: "ticket" } }],
  ["refund_done", { name: "Receipt", params: { orderId: "order" } }],
  ["event_cancelled", { name: "Event", params: { eventId: "event" } }],
])("a %s row opens its subject", async (kind, expectedRoute) => {
  mockInbox([buildNotification({ kind })]);
  const { navigation } = await renderInbox();
  await pressButton(/Nuit du Zouglou/);
  await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute));
});

test("the end of the list loads the next page", async () => {
  mockFunction(listNotificationsContract, ({ cursor }) => ({
    notifications: [buildNotification({ title: cursor ?? "First page" })],
    nextCursor: cursor ? null : "Second page",
  }));
  await renderInbox();
  expect(await screen.findByText("Second page")).toBeOnTheScreen();
});

test("an entry is unread during the first visit, which clears the bell's mark", async () => {
  mockInbox([insertNotification()]);
  await renderScreen("Home", { member: MEMBER });
  await pressButton("Notifications, unread");
  expect(await screen.findByRole("button", { name: /^Unread, You received/ })).toBeOnTheScreen();
  await pressButton("Back");
  await pressButton("Notifications");
  expect(await screen.findByRole("button", { name: /^You received/ })).toBeOnTheScreen();
});

test("a guest is led to sign in", async () => {
  const { navigation } = await renderScreen("Inbox");
  await pressButton("Sign in");
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe("SignIn"));
});

test("an empty inbox says what will arrive", async () => {
  mockInbox([]);
  await renderInbox();
  expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  mockInbox([buildNotification()]).mockRejectedValueOnce(new DomainError("INTERNAL"));
  await renderInbox();
  await pressButton("Try again");
  expect(await screen.findByText("You received a ticket")).toBeOnTheScreen();
});

test("the stored entries show offline", async () => {
  await renderInbox({
    isOnline: false,
    prepare: ({ deviceStore }) =>
      deviceStore.set(defineLatestEntries(MEMBER.id), [buildNotification()]),
  });
  expect(await screen.findByText("You received a ticket")).toBeOnTheScreen();
});

describe("when notifications cannot reach the phone", () => {
  test("a permission that was never granted can be requested", async () => {
    await renderInbox({ services: { push: createPushDouble("requestable") } });
    await pressButton("Allow notifications");
    await waitFor(() => expect(screen.queryByText("Be reminded in time")).not.toBeOnTheScreen());
  });

  test("a blocked permission links to the system settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderInbox({ services: { push: createPushDouble("blocked") } });
    await pressButton("Open settings");
    expect(openSettings).toHaveBeenCalled();
  });

  test("the notice goes on return from the system settings", async () => {
    const push = createPushDouble("blocked");
    await renderInbox({ services: { push } });
    await screen.findByText("Notifications are blocked");
    push.state.permission = "granted";
    await act(async () => focusManager.onFocus());
    await waitFor(() =>
      expect(screen.queryByText("Notifications are blocked")).not.toBeOnTheScreen(),
    );
  });

  test("the Settings switch can be turned on again", async () => {
    await renderInbox({ settings: { notificationsEnabled: false } });
    await pressButton("Turn on notifications");
    await waitFor(() => expect(screen.queryByText("Reminders are off")).not.toBeOnTheScreen());
  });
});
