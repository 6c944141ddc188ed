import { encodeCsvFile } from "@tamani/domain";
import { formatCsvRows } from "./csv";

test.each([
  ['Aïcha "Mimi"; Koné', '"Aïcha ""Mimi""; Koné"'],
  ["Koné, Awa", '"Koné, Awa"'],
  ["=1+1", `"'=1+1"`],
  [" \t=1+1", `"'=1+1"`],
  ["@SUM(A1)", `"'@SUM(A1)"`],
  ["+2250700000001", `"'+2250700000001"`],
  ["007", `"'007"`],
  ["1/2", `"'1/2"`],
  ["12E5", `"'12E5"`],
  ["3 jours", '"3 jours"'],
  ["Awa\r\nKoné\tVIP", '"Awa Koné VIP"'],
])("the text %j stays one text cell", (text, expectedCell) => {
  expect(formatCsvRows([[text]])).toBe(`${expectedCell}\r\n`);
});

test("numbers are unquoted, null is empty, and tabs separate cells", () => {
  expect(formatCsvRows([[10, null, -5]])).toBe("10\t\t-5\r\n");
});

test("a time is written in its time zone", () => {
  const cell = { time: Date.UTC(2027, 2, 5, 23, 30), timeZone: "Africa/Porto-Novo" };
  expect(formatCsvRows([[cell]])).toBe('"2027-03-06 00:30"\r\n');
});

test("the file is UTF-16LE with one byte order mark", () => {
  const bytes = Buffer.from(encodeCsvFile(["Aïcha\t", "𞤀 N’Guessan"]));
  expect(bytes).toEqual(Buffer.from("\uFEFFAïcha\t𞤀 N’Guessan", "utf16le"));
});
