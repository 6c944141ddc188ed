import { rankContestants, type Competition, type TicketType } from "@tamani/domain";
import {
  getCompetitions,
  getContestants,
  getVoteRows,
} from "../../functions/src/competitions/collections";
import type { Context } from "../../functions/src/context";
import { insertCompetition } from "./insertCompetition";
import { createPurchaseHarness, type Selection } from "./purchaseHarness";

/** Adds an open competition, and the helpers of voting tests, to a purchase harness. */
export async function createVoteHarness(
  competitionOverrides: Partial<Competition> = {},
  ticketTypeOverrides: Partial<TicketType> = {},
) {
  const harness = await createPurchaseHarness(ticketTypeOverrides);
  const { firestore } = harness.context;
  const { competition, votePacks } = await insertCompetition(harness.context, competitionOverrides);
  const competitionId = competition.id;
  const reference = getCompetitions(firestore).doc(competitionId);

  function selectVotes({ contestantId = "aicha", votePackId = "ten" } = {}): Selection {
    return {
      item: { kind: "vote", competitionId, contestantId, votePackId },
      displayedAmountXof: votePacks.find(({ id }) => id === votePackId)?.priceXof ?? 1,
    };
  }

  /** Creates an instance that runs `interrupt` between the reads of its first commit and that commit. */
  function createInterruptedInstance(interrupt: () => Promise<unknown>) {
    const attempts = { count: 0 };
    const delayedFirestore: Context["firestore"] = Object.create(firestore);
    delayedFirestore.batch = () => {
      const batch = firestore.batch();
      const commit = batch.commit.bind(batch);
      batch.commit = async () => {
        if (++attempts.count === 1) await interrupt();
        return commit();
      };
      return batch;
    };
    return { instance: harness.createInstance({ firestore: delayedFirestore }), attempts };
  }

  return {
    ...harness,
    competition,
    selectVotes,
    createInterruptedInstance,
    startVote: (choice = {}) => harness.startOrder({ selection: selectVotes(choice) }),
    buyVotes: (choice = {}) => harness.buyTickets({ selection: selectVotes(choice) }),
    async confirmPayment(orderId: string, instance = harness.context) {
      harness.approvePayment(orderId);
      await harness.sendCallback(orderId, instance);
    },
    /** Writes what the first commit of a cancellation writes. */
    markCancelled: () => reference.update({ status: "cancelled" }),
    readCompetition: async () => (await reference.get()).data()!,
    readRanking: async () =>
      rankContestants(
        (await getContestants(firestore, competitionId).get()).docs.map((item) => item.data()),
      ),
    readVoteRows: async () =>
      (await getVoteRows(firestore, competitionId).orderBy("createdAt").get()).docs.map((row) =>
        row.data(),
      ),
  };
}

export type VoteHarness = Awaited<ReturnType<typeof createVoteHarness>>;
