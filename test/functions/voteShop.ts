import { rankContestants, type Competition, type TicketType } from "@tamani/domain";
import {
  getCompetitions,
  getContestants,
  getVoteRows,
} from "../../functions/src/competitions/collections";
import type { Context } from "../../functions/src/context";
import { insertCompetition } from "./insertCompetition";
import { createShop, type Selection } from "./shop";

/** Adds an open competition, and the helpers of voting tests, to a shop. */
export async function createVoteShop(
  competitionOverrides: Partial<Competition> = {},
  ticketTypeOverrides: Partial<TicketType> = {},
) {
  const shop = await createShop(ticketTypeOverrides);
  const { firestore } = shop.context;
  const { competition, votePacks } = await insertCompetition(shop.context, competitionOverrides);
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
    return { instance: shop.createInstance({ firestore: delayedFirestore }), attempts };
  }

  return {
    ...shop,
    competition,
    selectVotes,
    createInterruptedInstance,
    startVote: (choice = {}) => shop.startOrder({ selection: selectVotes(choice) }),
    buyVotes: (choice = {}) => shop.buyTickets({ selection: selectVotes(choice) }),
    async confirmPayment(orderId: string, instance = shop.context) {
      shop.approvePayment(orderId);
      await shop.sendCallback(orderId, instance);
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

export type VoteShop = Awaited<ReturnType<typeof createVoteShop>>;
