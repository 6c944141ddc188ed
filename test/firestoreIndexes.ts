// The emulator runs a query whose index is missing, whereas production rejects it. So the test
// suites compare the indexes that their queries need with the declared ones.
import { readFileSync } from "node:fs";
import { PORTS } from "../dev/addresses";

const { indexes, fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));

/** What Firestore creates for a field that has no override. */
const AUTOMATIC_INDEXES = [
  { queryScope: "COLLECTION", order: "ASCENDING" },
  { queryScope: "COLLECTION", order: "DESCENDING" },
  { queryScope: "COLLECTION", arrayConfig: "CONTAINS" },
];

function getIndexKey({ collectionGroup, queryScope, fields }): string {
  const fieldKeys = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} ${queryScope}: ${fieldKeys.join(", ")}`;
}

/** A subfield inherits the override of the nearest map that has one. */
function getFieldIndexes(collectionGroup: string, fieldPath: string) {
  if (fieldPath === "") return AUTOMATIC_INDEXES;
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  const parentPath = fieldPath.split(".").slice(0, -1).join(".");
  return override?.indexes ?? getFieldIndexes(collectionGroup, parentPath);
}

function findIndexErrors(index): string[] {
  const { collectionGroup, fields } = index;
  const [{ fieldPath }] = fields;
  const fieldIndexes = getFieldIndexes(collectionGroup, fieldPath).map(
    ({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    }),
  );
  const key = getIndexKey(index);
  const isDeclared = [...indexes, ...fieldIndexes].map(getIndexKey).includes(key);
  return isDeclared ? [] : [`firestore.indexes.json lacks ${key}`];
}

function isDataField(fieldPath: string): boolean {
  return fieldPath !== "__name__";
}

/** Checks the indexes that the emulator reports for the queries of `projectId`. */
export async function findMissingCompositeIndexes(projectId: string): Promise<string[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://127.0.0.1:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  if (!response.ok) throw new Error(`The index report answered ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.flatMap(({ index: { name, queryScope, fields } }) =>
    findIndexErrors({
      collectionGroup: name.split("/").at(-3),
      queryScope,
      fields: fields.filter(({ fieldPath }) => isDataField(fieldPath)),
    }),
  );
}

function flattenFilter(filter) {
  if (!filter) return [];
  const { compositeFilter, fieldFilter, unaryFilter } = filter;
  return compositeFilter?.filters.flatMap(flattenFilter) ?? [fieldFilter ?? unaryFilter];
}

/** Checks a `StructuredQuery` message that uses one field, which the emulator does not report. */
export function findMissingFieldIndexes({ structuredQuery, aggregations = [] }): string[] {
  const { from, where, orderBy = [] } = structuredQuery;
  const filters = flattenFilter(where);
  const operands = aggregations.flatMap(({ sum, avg }) => sum ?? avg ?? []);
  const fieldPaths = [...filters, ...orderBy, ...operands].map(({ field }) => field.fieldPath);
  const [fieldPath, otherFieldPath] = new Set(fieldPaths.filter(isDataField));
  if (!fieldPath || otherFieldPath) return [];

  const [{ collectionId, allDescendants }] = from;
  const mode = filters.some(({ op }) => op.startsWith("ARRAY_CONTAINS"))
    ? { arrayConfig: "CONTAINS" }
    : { order: orderBy[0]?.direction ?? "ASCENDING" };
  return findIndexErrors({
    collectionGroup: collectionId,
    queryScope: allDescendants ? "COLLECTION_GROUP" : "COLLECTION",
    fields: [{ fieldPath, ...mode }],
  });
}

export function assertNoConfigurationErrors(errors: string[]): void {
  if (errors.length > 0) throw new Error([...new Set(errors)].join("\n"));
}
