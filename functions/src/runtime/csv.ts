import { formatTime, getDayKey, type CsvPage } from "@tamani/domain";
import { stringify } from "csv-stringify/sync";
import type { Query } from "firebase-admin/firestore";
import { readPage } from "./page";

const EXPORT_PAGE_SIZE = 2000;

/** A spreadsheet would read "007", "1/2" or "12E5" as a number or a date, even in quotes. */
const NUMERIC_TEXT = /^[(.,]?\d[\d .,:/%()eE+-]*$/;

/** A string stays text; a number and a time become values that a spreadsheet can sort and add. */
export type CsvCell = string | number | { time: number; timeZone: string } | null;

interface CsvPageOptions<T> extends Omit<Parameters<typeof readPage>[1], "pageSize"> {
  header: string[];
  /** Limits the read to `sortField` and these fields, which must be all that `createRow` uses. */
  fields?: (keyof T & string)[];
  createRow: (item: T) => CsvCell[];
}

function formatCell(cell: CsvCell): string | number | null {
  if (cell === null || typeof cell === "number") return cell;
  if (typeof cell === "object")
    return `${getDayKey(cell.time, cell.timeZone)} ${formatTime(cell.time, cell.timeZone, "time", "en")}`;
  // Excel ends a row of a UTF-16 file at a line break, even in quotes.
  const text = cell.replace(/[\s\p{Cc}]+/gu, " ").trim();
  return NUMERIC_TEXT.test(text) ? `'${text}` : text;
}

/** Writes tab-separated rows, for `encodeCsvFile`. A leading apostrophe keeps a formula as text. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return stringify(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: "\t",
      record_delimiter: "windows",
      // LibreOffice also splits on commas and semicolons by default, except inside quotes.
      quoted_string: true,
      escape_formulas: true,
    },
  );
}

/** Reads one page of an export. The first page also has the header and the total row count. */
export async function readCsvPage<T>(
  query: Query<T>,
  { header, fields, createRow, ...pageOptions }: CsvPageOptions<T>,
): Promise<CsvPage> {
  const isFirstPage = pageOptions.cursor === null;
  const pageQuery = fields ? (query.select(pageOptions.sortField, ...fields) as Query<T>) : query;
  const [{ items, nextCursor }, total] = await Promise.all([
    readPage(pageQuery, { ...pageOptions, pageSize: EXPORT_PAGE_SIZE }),
    isFirstPage ? query.orderBy(pageOptions.sortField, pageOptions.direction).count().get() : null,
  ]);
  const rows = items.map(createRow);
  return {
    csv: formatCsvRows(isFirstPage ? [header, ...rows] : rows),
    rowCount: rows.length,
    totalRowCount: total?.data().count ?? null,
    nextCursor,
  };
}
