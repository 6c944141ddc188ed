import { rankContestants } from "./ranking";

function rankIds(...scores) {
  const contestants = scores.map(([id, votes, voteCountReachedAt]) => ({
    id,
    votes,
    voteCountReachedAt,
  }));
  return rankContestants(contestants).map(({ id }) => id);
}

test("more votes rank higher, whenever they arrived", () => {
  expect(rankIds(["a", 9, 1], ["b", 10, 2])).toEqual(["b", "a"]);
});

test("a tie goes to whoever reached the count first", () => {
  expect(rankIds(["a", 10, 2], ["b", 10, 1])).toEqual(["b", "a"]);
});

test("contestants without votes are ordered by id", () => {
  expect(rankIds(["b", 0, null], ["a", 0, null])).toEqual(["a", "b"]);
});
