import AsyncStorage from "@react-native-async-storage/async-storage";
import { DomainError, listTicketsContract } from "@tamani/domain";
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { createTestRuntime } from "@test/app/renderScreen";
import { storeTickets } from "@test/app/wallet";
import { buildTicket, buildUser } from "@test/builders";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { RuntimeContext } from "@/contexts/runtime";
import { STORED_MEMBER } from "@/contexts/session";
import { callFunction } from "../callFunction";
import { useOrderTickets } from "./orderTickets";
import { useWalletSync } from "./walletSync";
import { useWalletTickets } from "./walletTickets";

// The shared backend double does not tell a handler which owner is calling.
jest.mock("../callFunction");

const MEMBER = buildUser();
const TICKET = buildTicket();

function createPage(tickets, nextCursor = null) {
  return { tickets, nextCursor };
}

function mockTicketList(handler) {
  callFunction.mockImplementation(async (_runtime, _contract, request, options) =>
    handler({ ...request, ...options }),
  );
}

function failWithNetworkError() {
  throw new DomainError("NETWORK");
}

async function renderWalletHook(useHook, { member, guestTickets = [] } = {}) {
  const runtime = await createTestRuntime({ member });
  await storeTickets(guestTickets)(runtime);
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    ),
  });
  return { result, runtime, queryClient };
}

describe("useWalletSync", () => {
  function useWallet() {
    return { ...useWalletSync(), tickets: useWalletTickets() };
  }

  async function syncWallet(options = {}) {
    const wallet = await renderWalletHook(useWallet, options);
    await waitFor(() => expect(wallet.result.current.isFetchedAfterMount).toBe(true));
    return wallet;
  }

  function invalidateTickets({ queryClient }) {
    void queryClient.invalidateQueries({ queryKey: [listTicketsContract.name] });
  }

  test("stores the tickets of every page", async () => {
    mockTicketList(({ cursor }) => createPage([buildTicket()], cursor ? null : "second"));
    expect((await syncWallet()).result.current.tickets).toHaveLength(2);
  });

  test("removes a ticket that the server no longer lists", async () => {
    mockTicketList(() => createPage([]));
    expect((await syncWallet({ guestTickets: [TICKET] })).result.current.tickets).toEqual([]);
  });

  test("removes nothing and keeps the first page when the second fails", async () => {
    mockTicketList(({ cursor }) =>
      cursor ? failWithNetworkError() : createPage([buildTicket()], "second"),
    );
    expect((await syncWallet({ guestTickets: [TICKET] })).result.current.tickets).toHaveLength(2);
  });

  test("keeps a ticket that moved to the member until the member's list arrives", async () => {
    mockTicketList(({ userId }) => (userId ? failWithNetworkError() : createPage([])));
    const { result } = await syncWallet({ member: MEMBER, guestTickets: [TICKET] });
    expect(result.current.tickets).toEqual([TICKET]);
  });

  test("shows the device's guest tickets beside the member's", async () => {
    mockTicketList(({ userId }) => createPage([buildTicket({ id: userId ? "member" : "guest" })]));
    const { result } = await syncWallet({ member: MEMBER });
    expect(result.current.tickets.map(({ id }) => id)).toEqual(["guest", "member"]);
  });

  test("keeps a ticket that was stored while a slow sync was running", async () => {
    let respond;
    mockTicketList(() => new Promise((resolve) => (respond = resolve)));
    const { result, runtime } = await renderWalletHook(useWallet);
    await waitFor(() => expect(callFunction).toHaveBeenCalled());
    await act(() => storeTickets([TICKET])(runtime));
    respond(createPage([]));
    await waitFor(() => expect(result.current.data.isSynced).toBe(true));
    expect(result.current.tickets).toEqual([TICKET]);
  });

  test("starts again when it is invalidated during the first sync", async () => {
    mockTicketList(() => new Promise(() => {}));
    const wallet = await renderWalletHook(useWallet);
    await waitFor(() => expect(callFunction).toHaveBeenCalled());
    mockTicketList(() => createPage([TICKET]));
    await act(async () => invalidateTickets(wallet));
    await waitFor(() => expect(wallet.result.current.tickets).toEqual([TICKET]));
  });

  test.each([
    ["invalidation", invalidateTickets],
    ["reconnection", () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline))],
    [
      "return to the app",
      () => [false, true].forEach((isActive) => focusManager.setFocused(isActive)),
    ],
    ["sign-in", ({ runtime }) => runtime.deviceStore.set(STORED_MEMBER, MEMBER)],
  ])("syncs again on %s", async (_trigger, raiseTrigger) => {
    mockTicketList(() => createPage([]));
    const wallet = await syncWallet();
    mockTicketList(() => createPage([TICKET]));
    await act(async () => raiseTrigger(wallet));
    await waitFor(() => expect(wallet.result.current.tickets).toEqual([TICKET]));
  });
});

describe("useOrderTickets", () => {
  const useTickets = () => useOrderTickets(TICKET.orderId);

  test("retries after a network failure", async () => {
    mockTicketList(() => createPage([TICKET]));
    callFunction.mockRejectedValueOnce(new DomainError("NETWORK"));
    const { result } = await renderWalletHook(useTickets);
    await waitFor(() => expect(result.current.data).toEqual([TICKET]));
  });

  test("finds the tickets of a guest who signed in during the payment", async () => {
    mockTicketList(({ userId }) => createPage(userId ? [] : [TICKET]));
    const { result } = await renderWalletHook(useTickets, { member: MEMBER });
    await waitFor(() => expect(result.current.data).toEqual([TICKET]));
  });

  test("has no data when the tickets cannot be stored", async () => {
    mockTicketList(() => {
      AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
      return createPage([TICKET]);
    });
    const { result } = await renderWalletHook(useTickets);
    await waitFor(() => expect(result.current.error).toMatchObject({ code: "STORAGE_FAILED" }));
    expect(result.current.data).toBeUndefined();
  });
});
