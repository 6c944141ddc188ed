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
    .map((word) => word.slice(0, MAX_PREFIX_LENGTH));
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
    Array.from(word, (_, index) => word.slice(0, index + 1)),
  );
  return [...new Set(prefixes)];
}
