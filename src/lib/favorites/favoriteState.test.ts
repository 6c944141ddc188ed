import { acknowledgeChanges, getFavoriteIds } from "./favoriteState";

test("a pending change overrides the server's state", () => {
  const state = {
    saved: { kept: 1, removed: 2 },
    pending: { removed: null, added: 3 },
    events: [],
  };

  expect(getFavoriteIds(state)).toEqual(["kept", "added"]);
});

test("an acknowledged change is no longer pending", () => {
  const state = { saved: {}, pending: { zouglou: 1 }, events: [] };

  expect(acknowledgeChanges(state, { zouglou: 1 })).toEqual({
    saved: { zouglou: 1 },
    pending: {},
    events: [],
  });
});

test("a removal made while the addition was being sent stays pending", () => {
  const state = { saved: {}, pending: { zouglou: null }, events: [] };

  expect(acknowledgeChanges(state, { zouglou: 1 }).pending).toEqual({ zouglou: null });
});
