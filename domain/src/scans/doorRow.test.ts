import fc from "fast-check";
import { abbreviateName, createCodeDigest, decodeDoorRow, encodeDoorRow } from "./doorRow";
import { entryCodeSchema } from "./scan";

test.each([
  ["Awa Marie Koné", "Awa K."],
  ["Aïcha", "Aïcha"],
  ["Jean-Baptiste-Marie N’Guessan", "Jean-Baptiste-Ma N."],
  ["", ""],
])("abbreviates %j to %j", (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});

test("a row decodes to its ticket, whatever the names contain", () => {
  const text = fc.string({ unit: fc.constantFrom("|", "\n", " ", "a", "É", "𞤀") });
  const tickets = fc.record({
    qrDigest: fc.string().map(createCodeDigest),
    entryCodeDigest: fc.string().map(createCodeDigest),
    status: fc.constantFrom("valid", "used", "transferred", "cancelled"),
    holderName: text,
    ticketTypeName: text,
    usedAt: fc.option(fc.integer({ min: 0, max: 2 ** 42 })),
    gateName: fc.option(text),
  });
  fc.assert(
    fc.property(tickets, (ticket) => {
      const labels = [];
      const row = encodeDoorRow(ticket, labels);
      expect(row).not.toContain("\n");
      expect(decodeDoorRow(row, labels)).toEqual({
        ...ticket,
        holderName: abbreviateName(ticket.holderName),
      });
    }),
    { seed: 1 },
  );
});

test("a typed entry code forgives case, spaces, O and l", () => {
  expect(entryCodeSchema.parse(" 7kq2 m9xo-4ltb ")).toBe("7KQ2M9X041TB");
});

test.each(["7KQ2-M9XD", "7KQ2-M9XD-41TU", "7KQ2-M9XD-41TB-0"])("%j is no entry code", (code) => {
  expect(entryCodeSchema.safeParse(code).error.issues[0].message).toBe("MALFORMED_ENTRY_CODE");
});
