import { z } from "zod";
import { countSchema, cursorSchema } from "../common";

/** The response of an export callable. The pages' `csv` texts concatenate to the file. */
export const csvPageSchema = z.object({
  csv: z.string(),
  /** Excludes the header row, which only the first page has. */
  rowCount: countSchema,
  /** The rows of the whole export; null after the first page. */
  totalRowCount: countSchema.nullable(),
  nextCursor: cursorSchema,
});
export type CsvPage = z.infer<typeof csvPageSchema>;

const BYTE_ORDER_MARK = "\uFEFF";

/**
 * Encodes the file as UTF-16LE with a byte order mark. Excel splits such a file on tabs in every
 * locale, whereas it splits a UTF-8 file on the locale's separator: ";" in French, "," in English.
 */
export function encodeCsvFile(pageTexts: string[]): Uint8Array {
  const text = BYTE_ORDER_MARK + pageTexts.join("");
  const view = new DataView(new ArrayBuffer(text.length * 2));
  for (let index = 0; index < text.length; index++)
    view.setUint16(index * 2, text.charCodeAt(index), true);
  return new Uint8Array(view.buffer);
}
