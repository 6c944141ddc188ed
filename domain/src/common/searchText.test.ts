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
