import {
  DAY_MS,
  DomainError,
  exportVotesContract,
  getServerTimeContract,
  listCompetitionsContract,
  SECOND_MS,
} from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { firestoreDouble } from "@test/app/firebaseDoubles";
import { buildAttempt, mockOrderFunctions, setOrder, storeAttempt } from "@test/app/orders";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildOrder } from "@test/builders";
import { buildCompetition, buildContestant, buildVotePack } from "@test/competitionBuilders";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { getStoredAttempts } from "@/lib/orders/attempts";

const PATH = "competitions/competition";
const PARAMS = { competitionId: "competition" };
const ITEM = { kind: "vote", ...PARAMS, contestantId: "aicha", votePackId: "ten" };
const PAYMENT = { operator: "mtn", payerPhone: "+2250501234567" };
const VOTE_ATTEMPT = buildAttempt({
  values: { item: ITEM, displayedAmountXof: 1000, payment: PAYMENT },
});
const NAMES = { aicha: "Aïcha Traoré", moussa: "Moussa Diop" };

let functions;

function setCompetition(overrides) {
  setDocument(PATH, buildCompetition({ id: "competition", ...overrides }));
}

function setVotes(id, votes, voteCountReachedAt) {
  const contestant = buildContestant({ id, name: NAMES[id], votes, voteCountReachedAt });
  setDocument(`${PATH}/contestants/${id}`, contestant);
}

function setVoteRow(id, contestantId, count, createdAt) {
  setDocument(`${PATH}/votes/${id}`, { id, contestantId, count, createdAt });
}

function setVoteOrder(overrides) {
  const fields = { id: "order", itemName: NAMES.aicha, quantity: 10, amountXof: 1000 };
  setOrder(buildOrder({ ...ITEM, ...fields, receiptCode: null, ...overrides }));
}

function renderCompetition(params, options) {
  return renderScreen("Competition", { params: { ...PARAMS, ...params }, ...options });
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

beforeEach(() => {
  functions = mockOrderFunctions();
  setCompetition();
  setVotes("aicha", 10, 1000);
  setVotes("moussa", 15, 2000);
  setVoteRow("7KQ2M9XD410B", "aicha", 10, 1000);
  setVoteRow("3HD8W5TN62ZC", "moussa", 15, 2000);
  setDocument(`${PATH}/votePacks/one`, buildVotePack({ id: "one", votes: 1, priceXof: 200 }));
  setDocument(`${PATH}/votePacks/ten`, buildVotePack());
});

describe("the list", () => {
  test("follows the cursor past an empty page", async () => {
    mockFunction(listCompetitionsContract, ({ cursor }) =>
      cursor
        ? { competitions: [buildCompetition()], nextCursor: null }
        : { competitions: [], nextCursor: "next" },
    );
    await renderScreen("Competitions");
    expect(await findButton("Voix d’Or, Open")).toBeOnTheScreen();
  });

  test("offers the upcoming competitions when none is open", async () => {
    const upcoming = buildCompetition({ startsAt: Date.now() + DAY_MS });
    mockFunction(listCompetitionsContract, ({ period }) => ({
      competitions: period === "upcoming" ? [upcoming] : [],
      nextCursor: null,
    }));
    await renderScreen("Competitions");
    await pressButton("See upcoming competitions");
    expect(await findButton("Voix d’Or, Upcoming")).toBeOnTheScreen();
  });
});

describe("the ranking", () => {
  test("reorders when votes arrive", async () => {
    await renderCompetition();
    await findButton("No. 2, Aïcha Traoré, 10 votes");
    act(() => setVotes("aicha", 20, 3000));
    expect(await findButton("No. 1, Aïcha Traoré, 20 votes")).toBeOnTheScreen();
  });

  test("closes at the server's end time, although the device's clock is a day behind", async () => {
    const getServerTime = () => Date.now() + DAY_MS;
    mockFunction(getServerTimeContract, () => ({ serverTime: getServerTime() }));
    await renderCompetition();
    await findButton("Vote for Aïcha Traoré");
    act(() => setCompetition({ endsAt: getServerTime() + SECOND_MS }));
    expect(await findButton("Voting closed")).toBeDisabled();
    expect(screen.queryByRole("button", { name: /^Vote for/ })).toBeNull();
  });

  test("names no winner while it is provisional", async () => {
    setCompetition({ status: "closed" });
    await renderCompetition();
    await screen.findByText("Provisional ranking");
    expect(screen.queryByText("Winner")).toBeNull();
  });

  test("disables voting offline", async () => {
    await renderCompetition({}, { isOnline: false });
    expect(await findButton("Vote for Aïcha Traoré")).toBeDisabled();
  });

  test("a malformed link reads as not found", async () => {
    await renderCompetition({ competitionId: "a/b" });
    expect(await screen.findByText("Competition not found")).toBeOnTheScreen();
  });
});

describe("the vote sheet", () => {
  const lastVote = { prepare: storeAttempt({ ...VOTE_ATTEMPT, isOutcomeShown: true }) };

  test("a second vote takes two taps, with the last pack, operator and phone", async () => {
    await renderCompetition({}, lastVote);
    await pressButton("Vote for Moussa Diop");
    await pressButton("Pay 1,000 F CFA");
    await waitFor(() => expect(functions.startPayment).toHaveBeenCalledTimes(1));
    expect(functions.createOrder.mock.calls).toMatchObject([
      [{ item: { ...ITEM, contestantId: "moussa" }, displayedAmountXof: 1000, payment: PAYMENT }],
    ]);
  });

  test("a first vote without an operator creates no order", async () => {
    await renderCompetition({ contestantId: "aicha" });
    await pressButton("Pay 200 F CFA");
    await screen.findByText("Choose an operator.");
    expect(functions.createOrder).not.toHaveBeenCalled();
  });

  test("keeps a typed number when it is closed and reopened", async () => {
    await renderCompetition({ contestantId: "aicha" }, lastVote);
    await pressButton("Change");
    fireEvent.changeText(await screen.findByLabelText("MTN MoMo number"), "05 99");
    await pressButton("Close");
    await pressButton("Vote for Moussa Diop");
    expect(await screen.findByLabelText("MTN MoMo number")).toHaveDisplayValue("05 99");
  });

  test("shows the server's refusal", async () => {
    functions.createOrder.mockRejectedValue(new DomainError("VOTING_CLOSED"));
    await renderCompetition({ contestantId: "aicha" }, lastVote);
    await pressButton("Pay 1,000 F CFA");
    expect(await screen.findByText("Voting has closed. Nothing was charged.")).toBeOnTheScreen();
  });

  test("warns about a payment that is still pending", async () => {
    setVoteOrder();
    await renderCompetition({ contestantId: "aicha" }, { prepare: storeAttempt(VOTE_ATTEMPT) });
    expect(await screen.findByText("A payment is already pending")).toBeOnTheScreen();
  });

  test("shares the link that opens it", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderCompetition({ contestantId: "aicha" });
    await pressButton("Share the link of Aïcha Traoré");
    expect(share.mock.calls[0][0].message).toContain(
      `https://functions.test/openLink/${PATH}?contestantId=aicha`,
    );
  });
});

describe("a vote's payment", () => {
  const PAID = { status: "paid", paidAt: 3000, receiptCode: "7KQ2M9XD410B" };

  function renderPayment(overrides) {
    setVoteOrder(overrides);
    const prepare = storeAttempt(VOTE_ATTEMPT);
    return renderScreen("Payment", { params: { orderId: "order" }, prepare });
  }

  test("shows the rank only once it includes the new votes", async () => {
    await renderPayment(PAID);
    await screen.findByText("7KQ2-M9XD-410B");
    expect(screen.queryByText("No. 2 of 2")).toBeNull();
    act(() => setVotes("aicha", 20, 3000));
    expect(await screen.findByText("No. 1 of 2")).toBeOnTheScreen();
  });

  test("does not resume at launch once its success was shown", async () => {
    const { runtime } = await renderPayment(PAID);
    await waitFor(() =>
      expect(runtime.deviceStore.get(getStoredAttempts(null))[0].isOutcomeShown).toBe(true),
    );
  });

  test("a retry orders the same votes again", async () => {
    await renderPayment({ status: "failed", failureCode: "DECLINED" });
    await pressButton("Try again");
    await waitFor(() => expect(functions.startPayment).toHaveBeenCalledTimes(1));
    expect(functions.createOrder.mock.calls).toMatchObject([[{ item: ITEM, payment: PAYMENT }]]);
  });
});

describe("the ledger", () => {
  async function checkReceipt(code) {
    await renderScreen("Ledger", { params: PARAMS });
    fireEvent.changeText(await screen.findByLabelText("Receipt code"), code);
    await pressButton("Check");
  }

  async function startRecount() {
    await renderScreen("Ledger", { params: PARAMS });
    await pressButton("Start the recount");
  }

  test.each([
    [" 7kq2 m9xd-4lob", "This receipt is in the ledger."],
    ["AAAA-BBBB-CCCC", /No vote in this competition has the code AAAA-BBBB-CCCC/],
    ["7KQ2", /A receipt code has 12 letters and digits/],
  ])("answers the typed code %j", async (code, expectedText) => {
    await checkReceipt(code);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("a recount matches while votes arrive around each of its queries", async () => {
    const aggregate = firestoreDouble.getAggregateFromServer.getMockImplementation();
    let votes = 10;
    async function aggregateBetweenVotes(...values) {
      addVote();
      const result = await aggregate(...values);
      addVote();
      return result;
    }
    function addVote() {
      votes++;
      setVoteRow(`row-${votes}`, "aicha", 1, 3000 + votes);
      setVotes("aicha", votes, 3000 + votes);
    }
    for (let index = 0; index < 3; index++)
      firestoreDouble.getAggregateFromServer.mockImplementationOnce(aggregateBetweenVotes);
    await startRecount();
    await screen.findByText("Every total matches the ledger.");
    expect(screen.getByText("Ranking: 14 · Ledger: 14")).toBeOnTheScreen();
    expect(votes).toBe(16);
  });

  test("a recount reports a total above its rows", async () => {
    setVotes("aicha", 99, 1000);
    await startRecount();
    await screen.findByText(/A total does not match/);
    expect(screen.getByText("Ranking: 99 · Ledger: 10")).toBeOnTheScreen();
  });

  test("a recount reports a row that no total includes", async () => {
    setVoteRow("uncounted", "aicha", 5, 9000);
    await startRecount();
    await screen.findByText(/A total does not match/);
    expect(screen.getByText("Ranking: 10 · Ledger: 15")).toBeOnTheScreen();
  });

  test("exports a file named after the competition", async () => {
    const page = { csv: "rows", rowCount: 2, totalRowCount: 2, nextCursor: null };
    mockFunction(exportVotesContract, () => page);
    const { runtime } = await renderScreen("Ledger", { params: PARAMS });
    await pressButton("Export as CSV");
    await waitFor(() => expect(runtime.fileSharing.shareCsv).toHaveBeenCalledTimes(1));
    expect(runtime.fileSharing.shareCsv.mock.calls[0][0]).toMatch(/^votes-voix-.*\.csv$/);
  });
});
