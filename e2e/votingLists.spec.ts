import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { formatCode, HOUR_MS, MINUTE_MS } from "@tamani/domain";
import { getContestants } from "../functions/src/competitions/collections";
import { insertCompetition } from "../test/functions/insertCompetition";
import { blockBackend, getVisibleText, openApp, openTab, pressButton } from "./support/app";
import { serverContext } from "./support/backend";
import { chooseOption, createUniqueWord, presetCity, waitForCachedText } from "./support/discovery";
import { expect, test } from "./support/fixtures";
import { abortFunctionCalls, holdFunctionCalls } from "./support/functionCalls";
import { captureState } from "./support/screenshots";
import { openCompetition, publishCompetition } from "./support/voting";

function getCard(page: Page, phase: string) {
  return page.getByRole("button", { name: new RegExp(`, (${phase})$`) }).first();
}

async function scrollToText(page: Page, text: string | RegExp) {
  await getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}

test("the tab lists each period, and stays readable without the server", async ({ page }) => {
  const name = `Voix d’Or ${createUniqueWord()}`;
  await publishCompetition({ endsAt: Date.now() + 10 * MINUTE_MS });
  await publishCompetition({ startsAt: Date.now() + HOUR_MS });
  const result = { status: "closed", isRankingFinal: true, winnerName: "Aïcha Traoré" } as const;
  await publishCompetition({ name, endsAt: Date.now(), ...result });

  const releaseList = await holdFunctionCalls(page, "listCompetitions");
  await openApp(page, "/competitions");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureState(page, "voting-list-loading");
  releaseList();
  await expect(getCard(page, "Open")).toBeVisible();
  await captureState(page, "voting-list-open");
  await chooseOption(page, "Upcoming");
  await expect(getCard(page, "Upcoming")).toBeVisible();
  await captureState(page, "voting-list-upcoming");
  await chooseOption(page, "Closed");
  await waitForCachedText(page, name);
  await captureState(page, "voting-list-closed");

  await blockBackend(page);
  await page.reload();
  await chooseOption(page, "Closed");
  await expect(getVisibleText(page, name)).toBeVisible();
});

test("the tab recovers from an error into its empty state", async ({ page }) => {
  const restoreList = await abortFunctionCalls(page, "listCompetitions");
  await openApp(page, "/competitions");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureState(page, "voting-list-error");

  await restoreList();
  // The database is shared, so an empty list needs a prepared answer.
  await page.route("**/listCompetitions", (route) =>
    route.fulfill({ json: { result: { competitions: [], nextCursor: null } } }),
  );
  await pressButton(page, "Try again");
  await expect(getVisibleText(page, "No voting right now")).toBeVisible();
  await captureState(page, "voting-list-empty");
});

test("Home features the open competitions", async ({ page }) => {
  await publishCompetition();
  await presetCity(page, "abidjan");
  await openApp(page);
  await scrollToText(page, "Vote now");
  await captureState(page, "voting-featured");
  await getCard(page, "Open").click();
  await expect(page.getByRole("list", { name: "Ranking" })).toBeVisible();
});

test("the ledger finds a receipt as it is typed, and exports every row", async ({ page }) => {
  const { competition, voteRows } = await publishCompetition();
  await openCompetition(page, competition, "/ledger");
  const input = page.getByRole("textbox", { name: "Receipt code" });
  await expect(getVisibleText(page, formatCode(voteRows[0].id))).toBeVisible();
  await captureState(page, "voting-ledger");
  await input.fill("AAAA BBBB CCCC");
  await pressButton(page, "Check");
  await expect(getVisibleText(page, /No vote in this competition/)).toBeVisible();
  await captureState(page, "voting-ledger-unknown-receipt");
  await input.fill(` ${formatCode(voteRows[0].id).toLowerCase()} `);
  await pressButton(page, "Check");
  await expect(getVisibleText(page, "This receipt is in the ledger.")).toBeVisible();
  await scrollToText(page, "The rules");
  await captureState(page, "voting-ledger-rules");

  const releaseExport = await holdFunctionCalls(page, "exportVotes");
  const download = page.waitForEvent("download", { timeout: 90_000 });
  await pressButton(page, "Export as CSV");
  await scrollToText(page, "Do the count yourself");
  await captureState(page, "voting-ledger-export");
  releaseExport();
  const csv = await readFile(await (await download).path(), "utf16le");
  for (const { id, count } of voteRows)
    expect(csv).toMatch(new RegExp(`${formatCode(id)}.*\t${count}\t`));
});

test("a ledger without votes says so, and cannot be checked offline", async ({ page }) => {
  const { competition } = await insertCompetition(serverContext, {}, [{ id: "ali", name: "Ali" }]);
  await openCompetition(page, competition, "/ledger");
  await scrollToText(page, /The first vote/);
  await captureState(page, "voting-ledger-empty");

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Check", exact: true })).toBeDisabled();
  await scrollToText(page, "Check a receipt");
  await captureState(page, "voting-ledger-offline");
});

test("the recount confirms the totals, and exposes one that was altered", async ({ page }) => {
  const { competition } = await publishCompetition();
  await openCompetition(page, competition, "/ledger");
  await pressButton(page, "Start the recount");
  await expect(getVisibleText(page, "Every total matches the ledger.")).toBeVisible();
  await scrollToText(page, "Recount the votes");
  await captureState(page, "voting-ledger-recount");

  await getContestants(serverContext.firestore, competition.id)
    .doc("koffi")
    .update({ votes: 5000 });
  await pressButton(page, "Start the recount");
  await expect(getVisibleText(page, "Ranking: 5,000 · Ledger: 4,093")).toBeVisible();
  await scrollToText(page, "Recount the votes");
  await captureState(page, "voting-ledger-mismatch");
});

test("competitions that were never loaded need a connection", async ({ page }) => {
  await openApp(page, "/profile");
  await expect(page.getByRole("tab", { name: "Votes" })).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, "Votes");
  await expect(getVisibleText(page, "No connection")).toBeVisible();
  await captureState(page, "voting-list-offline-empty");
});
