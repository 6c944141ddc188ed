import {
  DAY_MS,
  deleteCompetitionDraftContract,
  DomainError,
  getCompetitionFormContract,
  listOrganizerEventsContract,
  publishCompetitionContract,
  saveCompetitionDraftContract,
} from "@tamani/domain";
import { mockFunction } from "@test/app/backend";
import { fillField } from "@test/app/eventEditor";
import { pressButton, pressControl } from "@test/app/press";
import { renderScreen } from "@test/app/renderScreen";
import { buildEvent, buildUser } from "@test/builders";
import { buildCompetitionForm } from "@test/competitionForm";
import { act, screen, waitFor } from "@testing-library/react-native";

const member = buildUser({ isOrganizer: true });
const startsAt = Date.now() + DAY_MS;
const STORED_FORM = buildCompetitionForm({ startsAt, endsAt: startsAt + DAY_MS });

let publish;

function mockStoredForm(status, changes = {}) {
  mockFunction(getCompetitionFormContract, () => ({
    status,
    form: { ...STORED_FORM, ...changes },
  }));
}

/** Opens the editor above another screen, so that it can go back. */
async function renderStoredEditor(status, changes) {
  mockStoredForm(status, changes);
  const { navigation } = await renderScreen("Dashboard", { member });
  await act(async () => navigation.navigate("CompetitionEditor", { competitionId: "voix" }));
  await screen.findByLabelText("Competition name");
  return navigation;
}

function buildDashboardEvent(title) {
  return { ...buildEvent({ title }), soldCount: 0, capacity: 1, netXof: 0 };
}

const getPublishedForm = () => publish.mock.lastCall[0].form;

beforeEach(() => {
  publish = mockFunction(publishCompetitionContract, () => ({}));
});

test("a member who is not an organizer gets no form", async () => {
  await renderScreen("CompetitionEditor", { member: buildUser() });

  expect(screen.getByText("For organizers")).toBeVisible();
});

test("an ended competition gets no form", async () => {
  mockStoredForm("ended");

  await renderScreen("CompetitionEditor", { member, params: { competitionId: "voix" } });

  expect(await screen.findByText("This competition has ended.")).toBeVisible();
});

test("an incomplete form is saved as a draft", async () => {
  const saveDraft = mockFunction(saveCompetitionDraftContract, () => ({}));
  await renderScreen("CompetitionEditor", { member });
  await fillField("Contestant 1 name", "Aïcha");

  await pressButton("Save draft");

  expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
  expect(saveDraft.mock.lastCall[0].form.contestants[0].name).toBe("Aïcha");
});

test("publishing an empty form names each missing field", async () => {
  await renderScreen("CompetitionEditor", { member });

  await pressButton("Publish");

  expect(
    await screen.findByText(
      "Competition name, Description, Opens, Closes, Contestant 1 name, Contestant 2 name, Pack 1 votes, Pack 1 price",
    ),
  ).toBeVisible();
  expect(publish).not.toHaveBeenCalled();
});

test("a retry after a network failure sends the same request", async () => {
  publish.mockRejectedValueOnce(new DomainError("NETWORK"));
  const navigation = await renderStoredEditor("draft");
  await pressButton("Publish");
  await screen.findByText(/Check your connection/);

  await pressButton("Publish");

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("CompetitionWorkspace"));
  expect(publish.mock.calls[1]).toEqual(publish.mock.calls[0]);
});

test("removing a contestant keeps the ids of the others", async () => {
  await renderStoredEditor("draft");
  await pressButton("Add a contestant");
  await fillField("Contestant 3 name", "Fanta Camara");

  await pressButton("Remove contestant 1");
  await pressButton("Publish");

  expect(getPublishedForm().contestants).toMatchObject([
    { id: "moussa", name: "Moussa Diop" },
    { name: "Fanta Camara" },
  ]);
});

test("another time zone keeps the times as they read", async () => {
  await renderStoredEditor("draft");
  await pressButton(/^Time zone,/);

  await pressControl("Benin", "radio");
  await pressButton("Publish");

  expect(getPublishedForm()).toMatchObject({
    timeZone: "Africa/Porto-Novo",
    startsAt: startsAt - 3_600_000,
  });
});

test("one of the organizer's events can be linked", async () => {
  const event = buildDashboardEvent("La finale");
  mockFunction(listOrganizerEventsContract, () => ({ entries: [event], nextCursor: null }));
  await renderStoredEditor("draft");
  await pressButton(/^Linked event/);

  await pressButton(/^La finale,/);
  await pressButton("Publish");

  expect(getPublishedForm().eventId).toBe(event.id);
});

test("the linked event list renders only its visible rows", async () => {
  const entries = Array.from({ length: 1000 }, () => buildDashboardEvent("La finale"));
  mockFunction(listOrganizerEventsContract, () => ({ entries, nextCursor: null }));
  await renderStoredEditor("draft");

  await pressButton(/^Linked event/);

  expect((await screen.findAllByRole("button", { name: /^La finale,/ })).length).toBeLessThan(30);
});

test("a start in the past warns that publishing locks the rules", async () => {
  await renderStoredEditor("draft", { startsAt: Date.now() - DAY_MS });

  expect(screen.getByText(/Voting will open as soon as you publish/)).toBeVisible();
});

test("leaving with changes asks first", async () => {
  await renderStoredEditor("draft");
  await fillField("Pack 1 price", "250");

  await pressButton("Back");

  expect(screen.getByText("Leave without saving?")).toBeVisible();
});

test("a deleted draft returns to the dashboard", async () => {
  mockFunction(deleteCompetitionDraftContract, () => ({}));
  const navigation = await renderStoredEditor("draft");
  await pressButton("Delete draft");

  await pressButton("Delete");

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Dashboard"));
});

test("an open competition shows its rules as text, with the reason", async () => {
  await renderStoredEditor("locked");

  expect(screen.getByText(/To keep the result fair/)).toBeVisible();
  expect(screen.getByText("Aïcha Traoré")).toBeVisible();
  expect(screen.queryByLabelText("Contestant 1 name")).toBeNull();
});

test("voting that opens during an edit drops only the forbidden changes", async () => {
  await renderStoredEditor("published");
  await fillField("Competition name", "Voix d’Argent");
  await fillField("Pack 1 price", "250");
  publish.mockRejectedValueOnce(new DomainError("COMPETITION_LOCKED"));
  mockStoredForm("locked");
  await pressButton("Save changes");
  await screen.findByText("The voting rules are locked");

  await pressButton("Save changes");

  expect(getPublishedForm()).toEqual({ ...STORED_FORM, name: "Voix d’Argent" });
});
