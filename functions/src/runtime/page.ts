import { DomainError, idSchema } from "@tamani/domain";
import { FieldPath, type OrderByDirection, type Query } from "firebase-admin/firestore";
import { z } from "zod";

const cursorValuesSchema = z.tuple([z.union([z.number(), z.string()]), idSchema]);

interface PageOptions {
  sortField: string;
  direction: OrderByDirection;
  pageSize: number;
  cursor: string | null;
}

function parseCursor(cursor: string) {
  try {
    return cursorValuesSchema.parse(JSON.parse(cursor));
  } catch {
    throw new DomainError("INVALID_REQUEST", { fields: "cursor" });
  }
}

/** Reads one page of `query`, ordered by `sortField` and then by document id. */
export async function readPage<T>(
  query: Query<T>,
  { sortField, direction, pageSize, cursor }: PageOptions,
) {
  const sortedQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize);
  const { docs } = await (
    cursor ? sortedQuery.startAfter(...parseCursor(cursor)) : sortedQuery
  ).get();
  const lastDocument = docs[pageSize - 1];
  return {
    items: docs.map((document) => document.data()),
    nextCursor: lastDocument
      ? JSON.stringify([lastDocument.get(sortField), lastDocument.id])
      : null,
  };
}
