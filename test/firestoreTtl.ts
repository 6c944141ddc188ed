// The emulator ignores TTL policies, and production ignores a TTL field that is not a Timestamp.
import { fieldOverrides } from "../firestore.indexes.json";

const TTL_FIELD = "deleteAt";

/** Returns why the document of a `Write` message would never expire, if it is meant to. */
export function findTtlErrors({ update, updateMask }): string[] {
  if (!update) return [];
  const collectionId = update.name.split("/").at(-2);
  const fieldName = `${collectionId}.${TTL_FIELD}`;
  const value = update.fields[TTL_FIELD];
  const hasPolicy = fieldOverrides.some(
    ({ collectionGroup, fieldPath, ttl }) =>
      ttl && collectionGroup === collectionId && fieldPath === TTL_FIELD,
  );
  if (!hasPolicy) return value ? [`firestore.indexes.json lacks a TTL policy on ${fieldName}`] : [];
  const isFieldKept = Boolean(updateMask) && !value;
  return isFieldKept || value?.timestampValue ? [] : [`${fieldName} is not a Timestamp`];
}
