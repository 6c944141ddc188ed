import { DAY_MS, getDayKey } from "@tamani/domain";
import { START_TIME } from "@test/builders";
import { buildCompetitionForm } from "@test/competitionForm";
import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { insertCompetition } from "@test/functions/insertCompetition";
import { saveCompetitionDraft } from "./drafts";
import { getCompetitionStatistics, listOrganizerCompetitions } from "./statistics";

let harness;

const listPage = (cursor) =>
  listOrganizerCompetitions(harness.context, harness.organizer, { cursor });

beforeEach(async () => {
  harness = await createCompetitionEditingHarness();
});

test("the statistics split paid votes by contestant, day and operator", async () => {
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

test("a listed competition has its votes and revenue", async () => {
  await harness.buyVotes();

  expect((await listPage(null)).entries).toMatchObject([{ soldCount: 10, netXof: 1000 }]);
});

test("the list pages through current competitions, drafts, then past ones", async () => {
  const { context, organizer, competition } = harness;
  const pastIds = Array.from({ length: 11 }, (_, index) => `past-${index}`);
  await Promise.all(
    pastIds.map((id, index) =>
      insertCompetition(context, { id, endsAt: START_TIME - index * DAY_MS }),
    ),
  );
  await saveCompetitionDraft(context, organizer, {
    competitionId: "draft",
    form: buildCompetitionForm(),
  });

  const firstPage = await listPage(null);
  const secondPage = await listPage(firstPage.nextCursor);

  const ids = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
  expect(ids).toEqual([competition.id, "draft", ...pastIds]);
  expect(secondPage.nextCursor).toBeNull();
});

test("a malformed cursor is refused", () =>
  expect(listPage("x")).rejects.toMatchObject({ code: "INVALID_REQUEST" }));
