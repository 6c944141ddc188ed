// The emulator runs a query whose index is missing, whereas production rejects it. It does report
// the indexes that a project's queries needed, so the test suites compare those with the declared ones.
import { readFileSync } from "node:fs";
import { PORTS } from "../dev/addresses";

const { indexes, fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));

function getIndexKey({ collectionGroup, queryScope, fields }): string {
  const fieldKeys = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} ${queryScope}: ${fieldKeys.join(", ")}`;
}

const DECLARED_KEYS = new Set([
  ...indexes.map(getIndexKey),
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, ...mode }) =>
      getIndexKey({ collectionGroup, queryScope, fields: [{ fieldPath, ...mode }] }),
    ),
  ),
]);

/** Returns the indexes that the queries of `projectId` needed and firestore.indexes.json lacks. */
export async function findMissingIndexes(projectId: string): Promise<string[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The index report answered ${response.status}`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index: { name, queryScope, fields } }) =>
      getIndexKey({
        collectionGroup: name.split("/").at(-3),
        queryScope,
        fields: fields.filter(({ fieldPath }) => fieldPath !== "__name__"),
      }),
    )
    .filter((key) => !DECLARED_KEYS.has(key));
}

export function assertNoMissingIndexes(missingIndexes: string[]): void {
  const lines = [...new Set(missingIndexes)].map((key) => `firestore.indexes.json lacks ${key}`);
  if (lines.length > 0) throw new Error(lines.join("\n"));
}
