import { formatTime, formatTimeZone, getDayKey } from "./time";

const TIME = Date.parse("2027-03-05T23:30:00Z");

test("formats a time in the given time zone and language", () => {
  expect(formatTime(TIME, "Africa/Porto-Novo", "shortDateTime", "fr")).toBe("sam. 6 mars · 00:30");
});

test.each([
  ["Africa/Abidjan", "GMT"],
  ["Africa/Niamey", "GMT+1"],
])("labels %s as %s", (timeZone, expected) => {
  expect(formatTimeZone(TIME, timeZone)).toBe(expected);
});

test("takes the calendar day from the given time zone", () => {
  expect(getDayKey(TIME, "Africa/Porto-Novo")).toBe("2027-03-06");
});
