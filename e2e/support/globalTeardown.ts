import { PROJECT_ID } from "../../dev/addresses";
import { assertNoMissingIndexes, findMissingIndexes } from "../../test/firestoreIndexes";

/** Covers the queries that the app sends itself. */
export default async function checkIndexes(): Promise<void> {
  assertNoMissingIndexes(await findMissingIndexes(PROJECT_ID));
}
