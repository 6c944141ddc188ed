import { createFrameFilter } from "./frameFilter";

test("a code that stays in view is accepted once, however long it stays", () => {
  const acceptFrame = createFrameFilter();
  const frames = Array.from({ length: 20 }, (_, index) => acceptFrame("a", index * 1000, false));

  expect(frames.filter(Boolean)).toHaveLength(1);
});

test("a code that left the view is accepted again", () => {
  const acceptFrame = createFrameFilter();
  acceptFrame("a", 0, false);

  expect(acceptFrame("a", 4000, false)).toBe(true);
});

test("a code that appears during another scan is accepted after it", () => {
  const acceptFrame = createFrameFilter();

  expect([acceptFrame("a", 0, true), acceptFrame("a", 100, false)]).toEqual([false, true]);
});

test("a code that stays in view during a slow scan is not accepted again", () => {
  const acceptFrame = createFrameFilter();
  acceptFrame("a", 0, false);
  acceptFrame("a", 2500, true);

  expect(acceptFrame("a", 5000, false)).toBe(false);
});
