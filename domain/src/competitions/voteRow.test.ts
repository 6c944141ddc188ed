import { receiptCodeInputSchema } from "./voteRow";

test.each(["7KQ2-M9XD-410B", " 7kq2 m9xd 4lob\n", "7KQ2–M9XD–4IOB"])(
  "reads the typed receipt code %j",
  (input) => {
    expect(receiptCodeInputSchema.parse(input)).toBe("7KQ2M9XD410B");
  },
);

test.each([
  [" ", "REQUIRED"],
  ["7KQ2-M9XD", "INVALID_RECEIPT_CODE"],
  ["7KQ2/M9XD410", "INVALID_RECEIPT_CODE"],
])("refuses the receipt code %j with %s", (input, code) => {
  expect(receiptCodeInputSchema.safeParse(input).error.issues[0].message).toBe(code);
});
