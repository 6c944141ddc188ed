import { START_TIME } from "@test/builders";
import { buildCompetitionForm } from "@test/competitionForm";
import { DAY_MS } from "../common";
import { competitionFormSchema, MAX_CONTESTANT_COUNT } from "./competitionForm";
import { validateCompetitionForm } from "./validateCompetitionForm";

const validateForm = (changes) =>
  validateCompetitionForm(buildCompetitionForm(changes), START_TIME);
const buildContestants = (names) =>
  names.map((name, index) => ({ id: `c${index}`, name, photoImageId: null }));
const buildPacks = (...packs) =>
  packs.map(([votes, price], index) => ({ id: `p${index}`, votes, price }));

test("an empty form has an issue for each required field", () => {
  const { issues } = validateForm({
    name: " ",
    description: "",
    startsAt: null,
    endsAt: null,
    contestants: buildContestants(["", ""]),
    votePacks: buildPacks(["", ""]),
  });

  expect(issues).toEqual(
    [
      "name",
      "description",
      "startsAt",
      "endsAt",
      "contestants.0.name",
      "contestants.1.name",
      "votePacks.0.votes",
      "votePacks.0.price",
    ].map((field) => ({ field, code: "REQUIRED" })),
  );
});

test("numbers with separators parse like plain ones", () => {
  const { input } = validateForm({ votePacks: buildPacks(["1 000", "75.000 F"]) });

  expect(input.votePacks).toEqual([{ id: "p0", votes: 1000, price: 75_000 }]);
});

test.each([
  ["VOTING_ENDS_IN_PAST", "endsAt", { startsAt: START_TIME - DAY_MS, endsAt: START_TIME }],
  ["VOTING_ENDS_BEFORE_START", "endsAt", { endsAt: START_TIME + DAY_MS }],
  ["VOTING_TOO_LONG", "endsAt", { endsAt: START_TIME + 400 * DAY_MS }],
  ["TOO_FEW_CONTESTANTS", "contestants", { contestants: buildContestants(["Awa"]) }],
  [
    "DUPLICATE_CONTESTANT_NAME",
    "contestants.1.name",
    { contestants: buildContestants(["Awa Koné", " awa  koné"]) },
  ],
  ["NO_VOTE_PACK", "votePacks", { votePacks: [] }],
  ["FREE_VOTE_PACK", "votePacks.0.price", { votePacks: buildPacks(["1", "0"]) }],
  ["INVALID_PACK_VOTES", "votePacks.0.votes", { votePacks: buildPacks(["0", "200"]) }],
  ["INVALID_PACK_VOTES", "votePacks.0.votes", { votePacks: buildPacks(["10001", "200"]) }],
  [
    "DUPLICATE_PACK_VOTES",
    "votePacks.1.votes",
    { votePacks: buildPacks(["1000", "200"], ["1 000", "300"]) },
  ],
])("%s is reported on %s", (code, field, changes) => {
  expect(validateForm(changes)).toEqual({ input: null, issues: [{ field, code }] });
});

test.each([
  [
    "too many contestants",
    { contestants: buildContestants(Array(MAX_CONTESTANT_COUNT + 1).fill("")) },
  ],
  ["a repeated id", { contestants: [...buildContestants(["Awa"]), ...buildContestants(["Aya"])] }],
  ["an oversized description", { description: "a".repeat(5001) }],
  ["an unknown time zone", { timeZone: "Africa/Atlantis" }],
])("a form with %s is not even a draft", (_condition, changes) => {
  expect(competitionFormSchema.safeParse(buildCompetitionForm(changes)).success).toBe(false);
});
