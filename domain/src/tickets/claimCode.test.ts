import { claimCodeSchema } from "./claimCode";

test.each([
  "01234567",
  " 0123 4567 ",
  "01-23-45-67",
  "01.23.45.67",
  "\u202a0123\u00a04567\u202c",
  "０１２３４５６７",
  "Tamani : votre code pour retrouver vos billets est 01234567. Il est valable 15 min.",
])("reads the code in %j", (codeInput) => {
  expect(claimCodeSchema.parse(codeInput)).toBe("01234567");
});

test.each([
  { condition: "an empty field", codeInput: "", errorCode: "REQUIRED" },
  { condition: "7 digits", codeInput: "1234567", errorCode: "MALFORMED_CLAIM_CODE" },
  { condition: "9 digits", codeInput: "123456789", errorCode: "MALFORMED_CLAIM_CODE" },
  { condition: "two codes", codeInput: "12345678 or 87654321", errorCode: "MALFORMED_CLAIM_CODE" },
  { condition: "501 characters", codeInput: "1".repeat(501), errorCode: "TOO_LONG" },
])("refuses $condition", ({ codeInput, errorCode }) => {
  expect(claimCodeSchema.safeParse(codeInput).error?.issues[0].message).toBe(errorCode);
});
