import { PROJECT_ID } from "../../dev/addresses";
import {
  assertNoConfigurationErrors,
  findMissingCompositeIndexes,
} from "../../test/firestoreIndexes";

/** Covers the queries that the app sends itself. */
export default async function checkIndexes(): Promise<void> {
  assertNoConfigurationErrors(await findMissingCompositeIndexes(PROJECT_ID));
}
