import { createSearchTokens, tokenizeSearchText } from "./searchText";

test("ignores case, accents and ligatures", () => {
  expect(tokenizeSearchText("Fête du Cœur à BOUAKÉ")).toEqual([
    "fete",
    "du",
    "coeur",
    "a",
    "bouake",
  ]);
});

test.each(["n'guessan aicha", "nguessan", "guessan", "Aï"])(
  "the query %j matches a stored name",
  (query) => {
    expect(createSearchTokens(["Aïcha N’Guessan"])).toEqual(
      expect.arrayContaining(tokenizeSearchText(query)),
    );
  },
);

test("indexes whole letters of an alphabet outside the Basic Multilingual Plane", () => {
  expect(createSearchTokens(["𞤨𞤵𞤤"])).toEqual(["𞤨", "𞤨𞤵", "𞤨𞤵𞤤"]);
});
