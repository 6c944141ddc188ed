import path from "node:path";
import type { Page } from "@playwright/test";
import { DAY_MS, type Competition } from "@tamani/domain";
import { getCompetitions } from "../functions/src/competitions/collections";
import { insertCompetition } from "../test/functions/insertCompetition";
import { TEST_LOGINS } from "../dev/testLogins";
import { signInAs, signInAsNewMember } from "./support/account";
import { getVisibleText, openApp, pressButton } from "./support/app";
import { publishEvent, runScheduledJobs, serverContext } from "./support/backend";
import { choosePhoto, getFutureDay, getTextbox, pickDateTime } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";
import { createPayerPhone } from "./support/simulator";
import { recoverFromFailure } from "./support/states";
import {
  fillVoteSheet,
  listVoteOrders,
  openCompetition,
  payForVotes,
  waitForCountedVotes,
} from "./support/voting";

const LONG_NAME =
  "Grand concours international des jeunes voix de la lagune et des savanes, douzième édition";

/** Waits for `text`, scrolls it to the top, and captures the screen. */
async function expectSection(page: Page, text: string | RegExp, name: string): Promise<void> {
  const element = getVisibleText(page, text).first();
  await expect(element).toBeVisible();
  await element.evaluate((node) => {
    node.style.scrollMarginTop = "32px";
    node.scrollIntoView({ block: "start" });
  });
  await captureState(page, `organizer-competition-${name}`);
}

async function openDashboard(page: Page): Promise<void> {
  await openApp(page, "/organizer");
  await page.getByRole("radio", { name: "Competitions" }).click();
}

async function insertOwnCompetition(page: Page, overrides: Partial<Competition> = {}) {
  const { id: organizerId } = await signInAsNewMember(page, { isOrganizer: true });
  const schedule = { startsAt: Date.now() - DAY_MS, endsAt: Date.now() + 30 * DAY_MS };
  return (await insertCompetition(serverContext, { organizerId, ...schedule, ...overrides }))
    .competition;
}

async function uploadArtwork(page: Page, name: string): Promise<void> {
  const uploadedPhotos = page.getByRole("button", { name: "Change photo" });
  const uploadedCount = await uploadedPhotos.count();
  await choosePhoto(page, path.join(__dirname, `../dev/seed/artwork/${name}.webp`));
  await expect(uploadedPhotos).toHaveCount(uploadedCount + 1);
}

async function fillForm(page: Page): Promise<void> {
  await getTextbox(page, "Description").fill("Le public choisit la voix de l’année.");
  await pickDateTime(page, "Opens", `${getFutureDay(20)}T20:00`);
  await pickDateTime(page, "Closes", `${getFutureDay(27)}T20:00`);
  await pressButton(page, "Add a contestant");
  for (const [index, name] of ["Aïcha Traoré", "Moussa Diop", "Fanta Camara"].entries())
    await getTextbox(page, `Contestant ${index + 1} name`).fill(name);
  for (const name of ["competition-trophy", "contestant-1", "contestant-2"])
    await uploadArtwork(page, name);
  await pressButton(page, "Add a pack");
  await getTextbox(page, "Pack 1 votes").fill("1");
  await getTextbox(page, "Pack 1 price").fill("200");
  await getTextbox(page, "Pack 2 votes").fill("10");
  await getTextbox(page, "Pack 2 price").fill("1 500");
}

test("a draft is completed, published and shown to the public", async ({ page }) => {
  const { id: organizerId } = await signInAsNewMember(page, { isOrganizer: true });
  const { event } = await publishEvent({ organizerId, cityId: "bissau" });
  await recoverFromFailure(
    page,
    "listOrganizerCompetitions",
    "organizer-competition-dashboard",
    () => openDashboard(page),
  );
  await expectSection(page, "Your first competition", "dashboard-empty");
  await pressButton(page, "Create a competition");
  await expectSection(page, "New competition", "new");
  await getTextbox(page, "Competition name").fill("Étoiles de demain");
  await pressButton(page, "Publish");
  await expect(getVisibleText(page, "7 fields to check")).toBeVisible();
  await expectSection(page, "Vote packs", "invalid");
  await pressButton(page, "Save draft");
  await expect(getVisibleText(page, "Draft saved")).toBeVisible();
  await pressButton(page, "Back");
  await expectSection(page, "Draft", "dashboard-draft");

  await recoverFromFailure(page, "getCompetitionForm", "organizer-competition-editor", () =>
    pressButton(page, /^Étoiles de demain/),
  );
  await fillForm(page);
  await pressButton(page, /^Linked event/);
  await expectSection(page, event.title, "linked-event");
  await pressButton(page, new RegExp(`^${event.title},`));
  await pressButton(page, /^Time zone/);
  await expectSection(page, "Benin", "time-zone");
  await page.getByRole("radio", { name: "Benin" }).click();
  await expectSection(page, "Overview", "overview");
  await expectSection(page, "Voting period", "schedule");
  await expectSection(page, /^Contestants$/, "contestants");
  await expectSection(page, "Vote packs", "packs");
  await pressButton(page, "Publish");
  await expectSection(page, "No votes", "upcoming");
  await pressButton(page, "View the public page");

  await expect(getVisibleText(page, "Fanta Camara")).toBeVisible();
  const query = getCompetitions(serverContext.firestore).where("organizerId", "==", organizerId);
  expect((await query.get()).docs.map((document) => document.data())).toMatchObject([
    { eventId: event.id, startsAt: Date.parse(`${getFutureDay(20)}T19:00Z`) },
  ]);
});

test("a new competition has no event to link, and is not saved offline", async ({
  page,
  context,
}) => {
  await signInAsNewMember(page, { isOrganizer: true });
  await openApp(page, "/organizer/competition-editor");
  await recoverFromFailure(page, "listOrganizerEvents", "organizer-competition-linked-event", () =>
    pressButton(page, /^Linked event/),
  );
  await expectSection(page, "No published event", "linked-event-empty");
  await pressButton(page, "Close");
  await pickDateTime(page, "Opens", `${getFutureDay(-1)}T20:00`);
  await expectSection(page, "Voting period", "immediate");

  await context.setOffline(true);

  await expectSection(page, /You can save once the network is back/, "editor-offline");
  await expect(page.getByRole("button", { name: "Publish" })).toBeDisabled();
});

test("another account cannot open a competition's workspace", async ({ page }) => {
  const { id } = await insertOwnCompetition(page, { organizerId: "other" });
  await openApp(page, `/organizer/competitions/${id}`);
  await expectSection(page, "Competition unavailable", "unavailable");
});

test("an open competition can be renamed while its rules stay locked", async ({ page }) => {
  const { id } = await insertOwnCompetition(page);
  await openApp(page, `/organizer/competitions/${id}`);
  await pressButton(page, "Edit competition");
  await expectSection(page, "The voting rules are locked", "locked");
  await expectSection(page, "Voting period", "locked-rules");

  await getTextbox(page, "Competition name").fill(LONG_NAME);
  await pressButton(page, "Save changes");

  await expect(page.getByRole("heading", { name: LONG_NAME })).toBeVisible();
  await expectSection(page, "Live", "long-name");
});

test("a cancellation refunds a paid vote", async ({ page, openDevice }) => {
  const competition = await insertOwnCompetition(page);
  const voterPage = await openDevice();
  await openCompetition(voterPage, competition, "?contestantId=aicha");
  await fillVoteSheet(voterPage, createPayerPhone());
  await payForVotes(voterPage);
  await waitForCountedVotes(voterPage);
  await openApp(page, `/organizer/competitions/${competition.id}`);

  await recoverFromFailure(
    page,
    "previewCompetitionCancellation",
    "organizer-competition-cancel",
    () => pressButton(page, "Cancel competition"),
  );
  await expectSection(page, "Paid orders", "cancel");
  await pressButton(page, "Cancel permanently");
  await expectSection(page, /^Cancellation (in progress|complete)$/, "cancelling");
  await runScheduledJobs();

  await expectSection(page, "Cancellation complete", "cancelled");
  expect(await listVoteOrders(competition)).toMatchObject([{ refundReason: "CANCELLED" }]);
  await openApp(page, `/organizer/competition-editor?competitionId=${competition.id}`);
  await expectSection(page, "This competition can’t be edited", "not-editable");
});

test("the seeded organizer sees votes and revenue", async ({ page }) => {
  await signInAs(page, TEST_LOGINS.organizer);
  await openDashboard(page);
  await expect(getVisibleText(page, /^(Upcoming|Open|Final result)$/)).toHaveCount(3);
  await captureState(page, "organizer-competition-dashboard");

  await pressButton(page, /^Voix d’Or.*3,325\svotes, 363,000\sF/);

  await expect(getVisibleText(page, /^Aïcha Traoré · 955\svotes/)).toBeVisible();
  await captureState(page, "organizer-competition-workspace");
  await expectSection(page, "Votes per day", "charts");
  await expectSection(page, "Statement", "statement");
});

test("the workspace has a loading, an error and an offline state", async ({ page, context }) => {
  const { id } = await insertOwnCompetition(page, {
    status: "closed",
    isRankingFinal: true,
    endsAt: Date.now(),
  });
  await page.route("**/getCompetitionStatistics", (route) => route.abort());
  const releaseStatistics = await holdFunctionCalls(page, "getCompetitionStatistics");
  await openApp(page, `/organizer/competitions/${id}`);
  await expectSection(page, "Final result", "loading");

  releaseStatistics();
  await expectSection(page, /Check your connection/, "error");
  await context.setOffline(true);

  await expectSection(page, "No connection", "offline");
});
