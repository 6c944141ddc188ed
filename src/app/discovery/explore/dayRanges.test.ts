import { getShortcutRanges, selectDay } from "./dayRanges";

test.each([
  ["Monday", "2027-03-01", "2027-03-05"],
  ["Saturday", "2027-03-06", "2027-03-06"],
  ["Sunday", "2027-03-07", "2027-03-07"],
])("on a %s, the weekend is what remains of Friday to Sunday", (_weekday, today, firstDay) => {
  const { weekend } = getShortcutRanges(new Date(`${today}T23:30`).getTime());

  expect(weekend).toEqual({ firstDay, lastDay: "2027-03-07" });
});

test("two days make the same range in either order", () => {
  const range = selectDay(selectDay(null, "2027-03-09"), "2027-03-02");

  expect(range).toEqual({ firstDay: "2027-03-02", lastDay: "2027-03-09" });
});

test("a third day starts a new range", () => {
  const range = selectDay({ firstDay: "2027-03-02", lastDay: "2027-03-09" }, "2027-03-05");

  expect(range).toEqual({ firstDay: "2027-03-05", lastDay: "2027-03-05" });
});
