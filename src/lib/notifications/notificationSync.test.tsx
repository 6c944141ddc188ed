import { DAY_MS, listTicketsContract } from "@tamani/domain";
import { MEMBER } from "@test/app/account";
import { backend, mockFunction } from "@test/app/backend";
import { insertNotification } from "@test/app/notifications";
import { createPushDouble } from "@test/app/pushDouble";
import { renderScreen } from "@test/app/renderScreen";
import { buildTicket } from "@test/builders";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { STORED_SETTINGS } from "@/contexts/settings";
import { readWallet, updateWallet } from "../wallet/walletStore";
import { defineLatestEntries } from "./inbox";

const ticket = buildTicket();

/** Starts the app with `tickets` on the device. The server lists none until a test mocks it. */
async function startApp({ push = createPushDouble(), tickets = [], ...options } = {}) {
  const userId = options.member?.id ?? null;
  const { runtime, navigation } = await renderScreen("Profile", {
    services: { push },
    prepare: ({ deviceStore }) =>
      updateWallet(deviceStore, userId, {
        baseline: readWallet(deviceStore, userId),
        saved: tickets,
      }),
    ...options,
  });
  const { deviceStore } = runtime;
  if (userId)
    await waitFor(() => expect(deviceStore.get(defineLatestEntries(userId))).not.toBeNull());
  const updateSettings = (changes) =>
    act(() => deviceStore.update(STORED_SETTINGS, (settings) => ({ ...settings, ...changes })));
  return { push, navigation, updateSettings };
}

function waitForScheduledCount(push, count) {
  return waitFor(() => expect(push.state.scheduled).toHaveLength(count));
}

/** Adds an entry and waits until the app has stored it and acted on it. */
async function receiveEntry(overrides) {
  await act(async () => void insertNotification(overrides));
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

describe("local reminders", () => {
  test("a guest's ticket is reminded without a network", async () => {
    const { push } = await startApp({ tickets: [ticket], isOnline: false });
    await waitForScheduledCount(push, 2);
  });

  test("the Settings switch cancels them", async () => {
    const { push } = await startApp({ tickets: [ticket] });
    await waitForScheduledCount(push, 2);
    fireEvent.press(screen.getByRole("switch", { name: /Notifications/ }));
    await waitForScheduledCount(push, 0);
  });

  test("they follow the language", async () => {
    const { push, updateSettings } = await startApp({ tickets: [ticket] });
    await updateSettings({ locale: "fr" });
    await waitFor(() => expect(push.state.scheduled[0]?.title).toBe("C’est demain"));
  });

  test("they follow a postponed event once its entry arrives", async () => {
    const { push } = await startApp({ member: MEMBER, tickets: [ticket] });
    const event = { ...ticket.event, startsAt: ticket.event.startsAt + DAY_MS };
    mockFunction(listTicketsContract, () => ({
      tickets: [{ ...ticket, event }],
      nextCursor: null,
    }));
    await receiveEntry({ kind: "event_changed" });
    await waitFor(() => expect(push.state.scheduled[0]?.displayAt).toBe(event.startsAt - DAY_MS));
  });
});

describe("the permission prompt", () => {
  test("it waits until there is something to remind of", async () => {
    const { push } = await startApp({ member: MEMBER, push: createPushDouble("requestable") });
    await receiveEntry();
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test("the first ticket raises it, and is reminded once it is granted", async () => {
    const { push } = await startApp({ tickets: [ticket], push: createPushDouble("requestable") });
    await waitForScheduledCount(push, 2);
    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("it is not repeated after a refusal", async () => {
    const push = createPushDouble("requestable");
    push.state.promptAnswer = "requestable";
    const { updateSettings } = await startApp({ tickets: [ticket], push });
    await waitFor(() => expect(push.requestPermission).toHaveBeenCalled());
    await updateSettings({ locale: "fr" });
    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe("a member's entries", () => {
  test("a new entry is displayed, and earlier ones are not", async () => {
    insertNotification({ kind: "order_paid" });
    const { push } = await startApp({ member: MEMBER });
    await receiveEntry({ kind: "ticket_received" });
    expect(push.state.displayed).toMatchObject([{ title: "You received a ticket" }]);
  });

  test("a reminder from the outbox is not displayed", async () => {
    const { push } = await startApp({ member: MEMBER });
    await receiveEntry({ kind: "reminder_2h" });
    await receiveEntry({ kind: "refund_done" });
    expect(push.state.displayed).toMatchObject([{ title: "Refund sent" }]);
  });

  test("nothing is displayed while notifications are off", async () => {
    const { push } = await startApp({ member: MEMBER, settings: { notificationsEnabled: false } });
    await receiveEntry();
    expect(push.state.displayed).toEqual([]);
  });
});

test("a member's token is registered under the platform", async () => {
  const push = createPushDouble();
  push.register.mockResolvedValue("token");
  await startApp({ member: MEMBER, push });
  const { platform } = push;
  await waitFor(() =>
    expect(backend.documents.get(`pushTokens/${MEMBER.id}_${platform}`)).toEqual({
      userId: MEMBER.id,
      token: "token",
      platform,
    }),
  );
});

test("a remote push refreshes the wallet", async () => {
  const { push } = await startApp({ member: MEMBER });
  mockFunction(listTicketsContract, () => ({ tickets: [ticket], nextCursor: null }));
  await act(async () => push.emitMessage({ id: "test" }));
  await waitForScheduledCount(push, 2);
});

test("a tap opens the notification's subject", async () => {
  const { push, navigation } = await startApp({ tickets: [ticket] });
  await waitForScheduledCount(push, 2);
  await act(async () => push.tapMessage(push.state.scheduled[0]));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "Ticket",
    params: { ticketId: ticket.id },
  });
});

test("a tap that launched the app opens its subject", async () => {
  const push = createPushDouble();
  push.onOpen = jest.fn(push.onOpen).mockImplementationOnce((handler) => {
    handler({ type: "order", id: "order" });
    return () => {};
  });
  const { navigation } = await startApp({ push });
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe("Receipt"));
});

test("signing out removes the member's scheduled and displayed notifications", async () => {
  const { push } = await startApp({ member: MEMBER, tickets: [ticket] });
  await receiveEntry();
  await waitForScheduledCount(push, 2);
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
  fireEvent.press(await screen.findByRole("button", { name: "Yes, sign out" }));
  await waitFor(() => expect(push.state).toMatchObject({ scheduled: [], displayed: [] }));
});
