import { expect, type Page } from "@playwright/test";
import type { Competition } from "@tamani/domain";
import { storeArtwork } from "../../dev/seed/storeArtwork";
import { getCompetitions } from "../../functions/src/competitions/collections";
import { getOrders } from "../../functions/src/orders/orderDocument";
import { insertCompetition } from "../../test/functions/insertCompetition";
import { openApp, pressButton } from "./app";
import { serverContext } from "./backend";

/** A pack of 10 votes takes Moussa past Aïcha. */
const CONTESTANTS = [
  { id: "aicha", name: "Aïcha Traoré", votes: 12_480 },
  { id: "moussa", name: "Moussa Diop", votes: 12_475 },
  { id: "fanta", name: "Fanta Camara", votes: 8102 },
  { id: "adjoa", name: "Adjoa Kouassi", votes: 5640 },
  { id: "koffi", name: "Koffi Mensah", votes: 4093 },
];
const VOTE_PACKS = [
  { id: "one", votes: 1, priceXof: 200 },
  { id: "ten", votes: 10, priceXof: 1000 },
  { id: "fifty", votes: 50, priceXof: 4500 },
];

let artworkIds: Promise<string[]> | undefined;

/** Publishes an open competition of the test's own, with pictures. */
export async function publishCompetition(overrides: Partial<Competition> = {}) {
  const names = ["competition-trophy", ...CONTESTANTS.map((_, index) => `contestant-${index + 1}`)];
  artworkIds ??= Promise.all(names.map((name) => storeArtwork(serverContext, name)));
  const [coverImageId, ...photoIds] = await artworkIds;
  const contestants = CONTESTANTS.map((contestant, index) => ({
    ...contestant,
    photoImageId: photoIds[index],
  }));
  return insertCompetition(serverContext, { coverImageId, ...overrides }, contestants, VOTE_PACKS);
}

export async function updateCompetition({ id }: Competition, fields: Partial<Competition>) {
  await getCompetitions(serverContext.firestore).doc(id).update(fields);
}

export async function openCompetition(page: Page, { id }: Competition, suffix = "") {
  await openApp(page, `/competitions/${id}${suffix}`);
}

export async function expectRank(page: Page, rank: number, name: string, votes: string) {
  const row = page.getByRole("listitem").nth(rank - 1);
  await expect(row).toContainText(new RegExp(`^${rank}${name}${votes}\\svotes`));
}

/** Fills the open vote sheet for 10 votes by MTN. */
export async function fillVoteSheet(page: Page, phone: string): Promise<void> {
  await page.getByRole("radio", { name: /^10\svotes/ }).click();
  await page.getByRole("textbox", { name: / number$/ }).fill(phone);
  await page.getByRole("radio", { name: "MTN MoMo" }).click();
}

export async function payForVotes(page: Page): Promise<void> {
  await pressButton(page, /^Pay 1,000/);
}

export async function waitForCountedVotes(page: Page): Promise<void> {
  const heading = page.getByRole("heading", { name: "10 votes counted!" });
  await expect(heading).toBeVisible({ timeout: 90_000 });
}

export async function listVoteOrders({ id }: Competition) {
  const { docs } = await getOrders(serverContext.firestore).where("competitionId", "==", id).get();
  return docs.map((document) => document.data());
}
