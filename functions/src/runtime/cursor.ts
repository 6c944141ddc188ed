import { DomainError } from "@tamani/domain";
import type { z } from "zod";

/** An id cannot contain it, because it also separates the segments of a document path. */
const SEPARATOR = "/";

/** Encodes a position in a query that sorts by several fields and then by document id. */
export function joinCursor(values: (number | string | null)[]): string {
  return values.join(SEPARATOR);
}

export function splitCursor<Values>(cursor: string, schema: z.ZodType<Values>): Values {
  const result = schema.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw new DomainError("INVALID_REQUEST", { fields: "cursor" });
  return result.data;
}
