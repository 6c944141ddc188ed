import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/**
 * Passes `query` to `erasePage`, one transaction per page. `erasePage` must take every document out
 * of the query, so that an interrupted run resumes without a cursor.
 */
export async function eraseDocuments<T>(
  query: Query<T>,
  erasePage: (transaction: Transaction, documents: QueryDocumentSnapshot<T>[]) => unknown,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.limit(PAGE_SIZE));
      if (docs.length > 0) await erasePage(transaction, docs);
      return docs.length;
    });
  } while (documentCount === PAGE_SIZE);
}

export function deleteDocuments(query: Query): Promise<void> {
  return eraseDocuments(query, (transaction, documents) =>
    documents.forEach(({ ref }) => transaction.delete(ref)),
  );
}

export function overwriteFields(query: Query, getFields: () => DocumentData): Promise<void> {
  return eraseDocuments(query, (transaction, documents) =>
    documents.forEach(({ ref }) => transaction.update(ref, getFields())),
  );
}
