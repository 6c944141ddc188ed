import { createTestCaller, createTestContext } from "@test/functions/context";
import { insertCompetition } from "@test/functions/insertCompetition";
import { createVoteHarness } from "@test/functions/voteHarness";
import { exportVotes } from "./exportVotes";

async function exportRows(context, competitionId) {
  const request = { competitionId, locale: "en", cursor: null };
  const { csv } = await exportVotes(context, createTestCaller(), request);
  const lines = csv.trimEnd().split("\r\n").slice(1);
  return lines.map((line) => line.replaceAll('"', "").split("\t"));
}

test("a guest can recompute a tied ranking from the file", async () => {
  const harness = await createVoteHarness();
  await harness.buyVotes({ contestantId: "aicha", votePackId: "ten" });
  await harness.buyVotes({ contestantId: "moussa", votePackId: "one" });
  await harness.buyVotes({ contestantId: "moussa", votePackId: "ten" });
  await harness.buyVotes({ contestantId: "aicha", votePackId: "one" });

  const scores = {};
  for (const [, , id, count, , time] of await exportRows(harness.context, harness.competition.id))
    scores[id] = { id, votes: (scores[id]?.votes ?? 0) + Number(count), time: Number(time) };
  const recomputed = Object.values(scores).sort(
    (left, right) => right.votes - left.votes || left.time - right.time,
  );

  expect(recomputed.map(({ id }) => id)).toEqual(["moussa", "aicha"]);
  expect(await harness.readRanking()).toMatchObject(
    recomputed.map(({ id }) => ({ id, votes: 11 })),
  );
});

test("a contestant's name that looks like a formula stays text", async () => {
  const { context } = createTestContext();
  const { competition } = await insertCompetition(context, {}, [{ name: "=1+1", votes: 5 }]);
  const [[, name]] = await exportRows(context, competition.id);
  expect(name).toBe("'=1+1");
});

test("refuses an unknown competition", async () => {
  const { context } = createTestContext();
  await expect(exportRows(context, "unknown")).rejects.toMatchObject({ code: "NOT_FOUND" });
});
