const MAX_PREFIX_LENGTH = 15;
const APOSTROPHES = /['’‘ʼ`´]/g;

/** Letters that Unicode does not decompose, including those of West African alphabets. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ɛ: "e",
  ɔ: "o",
  ŋ: "n",
  ɲ: "ny",
  ɖ: "d",
  ɓ: "b",
  ɗ: "d",
};

/** Counts code points, because a letter of the Adlam alphabet takes two UTF-16 units. */
function getPrefix(word: string, length: number): string {
  return Array.from(word).slice(0, length).join("");
}

/** Splits text into distinct words, ignoring case, accents and apostrophes. */
export function tokenizeSearchText(searchText: string): string[] {
  const words = searchText
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/[^a-z]/g, (character) => LETTER_REPLACEMENTS[character] ?? character)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== "")
    .map((word) => getPrefix(word, MAX_PREFIX_LENGTH));
  return [...new Set(words)];
}

/**
 * Returns every word prefix of `texts`, for storage in a searchable document. A word with an
 * apostrophe is indexed both joined and split, so "d’Ébrié" matches "debrie" and "ebrie".
 */
export function createSearchTokens(texts: string[]): string[] {
  const text = texts.join(" ");
  const words = tokenizeSearchText(`${text} ${text.replace(APOSTROPHES, " ")}`);
  const prefixes = words.flatMap((word) =>
    Array.from(word, (_, index) => getPrefix(word, index + 1)),
  );
  return [...new Set(prefixes)];
}
