import {
  cancelCompetitionContract,
  DAY_MS,
  getCompetitionStatisticsContract,
  listOrganizerCompetitionsContract,
  previewCompetitionCancellationContract,
  salesTotalsSchema,
} from "@tamani/domain";
import { mockFunction, setDocument } from "@test/app/backend";
import { pressButton } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildUser } from "@test/builders";
import { buildCompetition, buildContestant } from "@test/competitionBuilders";
import { screen, userEvent } from "@testing-library/react-native";

const member = buildUser({ id: "organizer", isOrganizer: true });
const COMPETITION = buildCompetition({
  startsAt: Date.now() - DAY_MS,
  endsAt: Date.now() + DAY_MS,
});
const SALES = { soldCount: 30, grossXof: 3000 };

function renderWorkspace(changes = {}, totals = {}) {
  const competitionId = COMPETITION.id;
  setDocument(`competitions/${competitionId}`, { ...COMPETITION, ...changes });
  mockFunction(getCompetitionStatisticsContract, () => ({
    totals: salesTotalsSchema.parse({ organizerId: member.id, ...totals }),
    contestants: [buildContestant()],
    isCancellationPending: false,
  }));
  return renderScreen("CompetitionWorkspace", { member, params: { competitionId } });
}

async function openCancelSheet() {
  await renderWorkspace();
  await pressButton("Cancel competition");
  return screen.getByRole("button", { name: "Cancel permanently" });
}

test("another organizer's competition is unavailable", async () => {
  await renderWorkspace({ organizerId: "other" });

  expect(await screen.findByText("Competition unavailable")).toBeVisible();
});

test("each contestant has their votes", async () => {
  await renderWorkspace({}, { ...SALES, byItem: { aicha: SALES } });

  expect(await screen.findByText(/Aïcha Traoré · 30\svotes/)).toBeVisible();
});

test("an ended competition can be neither edited nor cancelled", async () => {
  await renderWorkspace({ endsAt: Date.now() - 1 });

  await screen.findByRole("button", { name: "View the public page" });
  expect(screen.queryByRole("button", { name: /(Edit|Cancel) competition/ })).toBeNull();
});

test("a cancellation cannot be confirmed before its figures have loaded", async () => {
  expect(await openCancelSheet()).toBeDisabled();
});

test("a cancellation is confirmed after its figures", async () => {
  const figures = { paidOrderCount: 12, pendingOrderCount: 0, refundXof: 18_000 };
  mockFunction(previewCompetitionCancellationContract, () => figures);
  const cancel = mockFunction(cancelCompetitionContract, () => ({}));
  const confirmButton = await openCancelSheet();
  await screen.findByText(/18,000/);

  await userEvent.press(confirmButton);

  expect(cancel).toHaveBeenCalledWith({ competitionId: COMPETITION.id });
});

test.each([
  ["Cancellation in progress", 1000],
  ["Cancellation complete", 3000],
])("%s shows with %i of 3000 XOF refunded", async (title, refundedXof) => {
  await renderWorkspace({ status: "cancelled" }, { ...SALES, refundedXof });

  expect(await screen.findByText(title)).toBeVisible();
});

test.each([
  [
    "CompetitionEditor",
    /^Untitled competition/,
    { id: "draft", name: "", coverImageId: null, status: "draft" },
  ],
  ["CompetitionWorkspace", /30\svotes, 3,000\sF/, { ...COMPETITION, soldCount: 30, netXof: 3000 }],
])("a dashboard row opens %s", async (name, label, entry) => {
  mockFunction(listOrganizerCompetitionsContract, () => ({ entries: [entry], nextCursor: null }));
  const { navigation } = await renderScreen("Dashboard", { member });
  await userEvent.press(screen.getByText("Competitions"));

  await pressButton(label);

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { competitionId: entry.id } });
});
