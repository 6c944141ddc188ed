import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

/** A job that runs every minute starts no page after this time, so that runs rarely overlap. */
const JOB_TIME_LIMIT_MS = 45_000;

/** Passes the ordered `query` to `processPage` page by page. The next run takes what remains. */
export async function processPages<T>(
  query: Query<T>,
  pageSize: number,
  processPage: (items: T[]) => Promise<unknown>,
): Promise<void> {
  const deadline = performance.now() + JOB_TIME_LIMIT_MS;
  let lastDocument: QueryDocumentSnapshot<T> | undefined;
  do {
    const pageQuery: Query<T> = lastDocument ? query.startAfter(lastDocument) : query;
    const { docs } = await pageQuery.limit(pageSize).get();
    await processPage(docs.map((document) => document.data()));
    lastDocument = docs[pageSize - 1];
  } while (lastDocument && performance.now() < deadline);
}
