import { HOUR_MS, SECOND_MS } from "@tamani/domain";
import { insertCompetition } from "../test/functions/insertCompetition";
import { signInAsNewMember } from "./support/account";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { runScheduledJobs, serverContext } from "./support/backend";
import { holdFirestore } from "./support/firestore";
import { waitForCachedText } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { captureState } from "./support/screenshots";
import { approvePayment, createPayerPhone } from "./support/simulator";
import {
  expectRank,
  fillVoteSheet,
  listVoteOrders,
  openCompetition,
  payForVotes,
  publishCompetition,
  updateCompetition,
  waitForCountedVotes,
} from "./support/voting";

test("a guest's 10 votes appear on a second device without a refresh @check-06", async ({
  page,
  openDevice,
}) => {
  const { competition } = await publishCompetition();
  const secondDevice = await openDevice();
  await openCompetition(secondDevice, competition);
  await expectRank(secondDevice, 2, "Moussa Diop", "12,475");

  await openCompetition(page, competition);
  await expectRank(page, 1, "Aïcha Traoré", "12,480");
  await captureState(page, "voting-open");
  await pressButton(page, "Vote for Moussa Diop");
  await fillVoteSheet(page, createPayerPhone());
  await captureState(page, "voting-sheet");
  await payForVotes(page);
  await waitForCountedVotes(page);
  await expect(getVisibleText(page, /No.\s1 of 5/)).toBeVisible();
  await captureState(page, "voting-counted");
  await expectRank(secondDevice, 1, "Moussa Diop", "12,485");

  await pressButton(page, /Your receipt code/);
  await expect(getVisibleText(page, "This receipt is in the ledger.")).toBeVisible();
  await captureState(page, "voting-ledger-receipt");
});

test("a member's second vote takes two taps, and both appear in History", async ({ page }) => {
  await signInAsNewMember(page);
  const { competition } = await publishCompetition();
  await openCompetition(page, competition, "?contestantId=fanta");
  await fillVoteSheet(page, createPayerPhone());
  await payForVotes(page);
  await waitForCountedVotes(page);

  await pressButton(page, "Vote again");
  await expect(page.getByRole("button", { name: "Change" })).toBeVisible();
  await captureState(page, "voting-sheet-repeat");
  await payForVotes(page);
  await expect(getVisibleText(page, /^8,122\svotes/)).toBeVisible({ timeout: 90_000 });
  await pressButton(page, "See the ranking");
  await expectRank(page, 3, "Fanta Camara", "8,122");

  await pressButton(page, "Back");
  await openTab(page, "Tickets");
  await page.getByRole("radio", { name: "History" }).click();
  const paidOrders = page.getByRole("button", { name: /^Voix d’Or.*Paid/ });
  await expect(paidOrders.filter({ hasText: "10 votes for Fanta Camara" })).toHaveCount(2);

  await paidOrders.first().click();
  await pressButton(page, "Check my vote");
  await expect(getVisibleText(page, "This receipt is in the ledger.")).toBeVisible();
});

test("a contestant who ties with the leader stays second", async ({ page }) => {
  const { competition } = await insertCompetition(serverContext, {}, [
    { id: "zara", name: "Zara", votes: 10 },
    { id: "ali", name: "Ali" },
  ]);
  await openCompetition(page, competition, "?contestantId=ali");
  await fillVoteSheet(page, createPayerPhone());
  await payForVotes(page);
  await waitForCountedVotes(page);
  await pressButton(page, "See the ranking");
  await expectRank(page, 2, "Ali", "10");
});

test("a pending vote resumes after the app is killed", async ({ page }) => {
  const { competition } = await publishCompetition();
  await openCompetition(page, competition, "?contestantId=koffi");
  await fillVoteSheet(page, createPayerPhone("no_action"));
  await payForVotes(page);
  await expect(getVisibleText(page, /sent a request/)).toBeVisible();

  await page.goto("/");
  await expect(getVisibleText(page, /Your 10 votes count as soon as/)).toBeVisible();
  await captureState(page, "voting-pending");
  const [order] = await listVoteOrders(competition);
  await expect.poll(() => approvePayment(order.id)).toBe(true);
  await waitForCountedVotes(page);
});

test("a declined vote counts nothing, and its sheet reopens for another number", async ({
  page,
}) => {
  const { competition } = await publishCompetition();
  await openCompetition(page, competition, "?contestantId=koffi");
  await pressButton(page, /^Pay 200/);
  await expect(getVisibleText(page, "Choose an operator.")).toBeVisible();
  await captureState(page, "voting-sheet-invalid");
  await fillVoteSheet(page, createPayerPhone("declined"));
  await payForVotes(page);
  await expect(getVisibleText(page, "Payment declined")).toBeVisible({ timeout: 90_000 });
  await captureState(page, "voting-declined");

  await pressButton(page, "Change the order");
  await pressButton(page, "Change");
  await fillVoteSheet(page, createPayerPhone());
  await payForVotes(page);
  await waitForCountedVotes(page);
  await expect(getVisibleText(page, /^4,103\svotes/)).toBeVisible();
});

test("the button turns to a disabled Voting closed at the end time @check-07", async ({ page }) => {
  const { competition } = await publishCompetition();
  await openCompetition(page, competition);
  await expect(page.getByRole("button", { name: "Vote for Moussa Diop" })).toBeEnabled();
  await updateCompetition(competition, { endsAt: Date.now() + 3 * SECOND_MS });

  await expect(page.getByRole("button", { name: "Voting closed" })).toBeDisabled();
  await expect(page.getByRole("button", { name: /^Vote for/ })).toHaveCount(0);
  await expect(getVisibleText(page, "Provisional ranking")).toBeVisible();
  await captureState(page, "voting-provisional");

  await pressButton(page, /Moussa Diop, /);
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("button", { name: "Voting closed" })).toBeDisabled();
  await captureState(page, "voting-sheet-closed");
});

test("the server refuses a device whose clock says that voting is open", async ({ page }) => {
  const { competition } = await publishCompetition({ startsAt: Date.now() + HOUR_MS });
  await page.clock.install({ time: Date.now() + 2 * HOUR_MS });
  await page.route("**/getServerTime", (route) => route.abort());
  await openCompetition(page, competition, "?contestantId=aicha");
  await fillVoteSheet(page, createPayerPhone());
  await payForVotes(page);
  await expect(getVisibleText(page, /Voting has not opened yet. Nothing was/)).toBeVisible();
  await captureState(page, "voting-sheet-refused");
  expect(await listVoteOrders(competition)).toEqual([]);
});

test("the job makes the ranking final and names its winner", async ({ page }) => {
  const { competition } = await publishCompetition({ endsAt: Date.now() - HOUR_MS });
  await openCompetition(page, competition);
  await runScheduledJobs();
  await expect(getVisibleText(page, /^Winner$/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Voting closed" })).toBeDisabled();
  await captureState(page, "voting-final");
});

test("an upcoming competition takes no votes, and shows its cancellation", async ({ page }) => {
  const { competition } = await publishCompetition({ startsAt: Date.now() + 5 * HOUR_MS });
  await openCompetition(page, competition);
  await expect(page.getByRole("button", { name: "Voting opens soon" })).toBeDisabled();
  await expect(page.getByRole("listitem")).toHaveCount(5);
  await captureState(page, "voting-upcoming");

  await updateCompetition(competition, { status: "cancelled" });
  await expect(getVisibleText(page, "Competition cancelled")).toBeVisible();
  await captureState(page, "voting-cancelled");
});

test("long names without pictures stay readable offline, with voting disabled", async ({
  page,
  context,
}) => {
  const name =
    "Grand concours panafricain des jeunes talents de la chanson traditionnelle et urbaine 2027";
  const { competition } = await insertCompetition(serverContext, { name }, [
    { id: "marie", name: "Marie-Joséphine N’Guessan Kouadio Akissi", votes: 1_204_500 },
    { id: "ali", name: "Ali" },
  ]);
  await openCompetition(page, competition);
  await expect(page.getByRole("listitem")).toHaveCount(2);
  await captureState(page, "voting-long-names");

  await waitForCachedText(page, "/votePacks");
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Vote for Ali" })).toBeDisabled();
  await captureState(page, "voting-offline");
  await pressButton(page, /Ali, /);
  await expect(page.getByRole("button", { name: /^Pay / })).toBeDisabled();
  await captureState(page, "voting-sheet-offline");
});

test("a link to an unknown competition leads to the list", async ({ page }) => {
  await openApp(page, "/competitions/unknown");
  await expect(getVisibleText(page, "Competition not found")).toBeVisible();
  await captureState(page, "voting-not-found");
  await pressButton(page, "See all competitions");
  await expect(page.getByRole("heading", { name: "Competitions" })).toBeVisible();
});

test("a competition that cannot load says so, then appears by itself", async ({ page }) => {
  const { competition } = await publishCompetition();
  const releaseFirestore = await holdFirestore(page);
  await openCompetition(page, competition);
  await expect(page.getByRole("heading", { name: "Competition", exact: true })).toBeVisible();
  await captureState(page, "voting-loading");

  await releaseFirestore();
  const restoreBackend = await blockBackend(page);
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "voting-error");
  await restoreBackend();
  await expect(page.getByRole("listitem")).toHaveCount(5, { timeout: 90_000 });
});
