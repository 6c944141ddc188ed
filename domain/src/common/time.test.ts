import { TIME_ZONES } from "./countries";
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

describe.each(Object.values(TIME_ZONES))("in %s", (timeZone) => {
  test.each([TIME, Date.parse("2027-07-15T12:00:00Z")])("agrees with Intl at %d", (time) => {
    const expected = new Date(time).toLocaleTimeString("en-GB", { timeZone, timeStyle: "short" });
    expect(formatTime(time, timeZone, "time", "en")).toBe(expected);
  });

  test("formats a time without calling Intl", () => {
    const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts");
    formatTime(TIME, timeZone, "time", "en");
    expect(formatToParts).not.toHaveBeenCalled();
  });
});
