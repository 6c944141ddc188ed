import { getDayKey } from "@tamani/domain";
import { START_TIME } from "@test/builders";
import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { getCompetitionStatistics } from "./getCompetitionStatistics";

test("the statistics split paid votes by contestant, day and operator", async () => {
  const harness = await createCompetitionEditingHarness();
  await harness.buyVotes();
  await harness.buyVotes({ contestantId: "moussa", votePackId: "one" });
  await harness.startVote();

  const { totals } = await getCompetitionStatistics(
    harness.context,
    harness.organizer,
    harness.request,
  );

  const total = { soldCount: 11, grossXof: 1200 };
  expect(totals).toMatchObject({
    ...total,
    byItem: { aicha: { soldCount: 10, grossXof: 1000 }, moussa: { soldCount: 1, grossXof: 200 } },
    byDay: { [getDayKey(START_TIME, "Africa/Abidjan")]: total },
    byOperator: { mtn: total },
  });
});
