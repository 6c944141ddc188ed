import { DAY_MS } from "@tamani/domain";
import { START_TIME } from "@test/builders";
import { buildCompetitionForm } from "@test/competitionForm";
import { createCompetitionEditingHarness } from "@test/functions/competitionEditing";
import { insertCompetition } from "@test/functions/insertCompetition";
import { saveCompetitionDraft } from "./drafts";
import { listOrganizerCompetitions } from "./listOrganizerCompetitions";

let harness;

const listPage = (cursor) =>
  listOrganizerCompetitions(harness.context, harness.organizer, { cursor });

beforeEach(async () => {
  harness = await createCompetitionEditingHarness();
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
