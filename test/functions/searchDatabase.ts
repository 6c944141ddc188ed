import type { DocumentReference, Firestore } from "firebase-admin/firestore";

/** Returns "path: field" for every field, in any collection at any depth, that matches `pattern`. */
export async function searchDatabase(
  parent: Firestore | DocumentReference,
  pattern: RegExp,
): Promise<string[]> {
  const collections = await parent.listCollections();
  // `listDocuments` includes deleted documents that still have subcollections.
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const matches = await Promise.all(
    references.flat().map(async (reference) => {
      const fields = Object.entries((await reference.get()).data() ?? {})
        .filter((entry) => pattern.test(JSON.stringify([reference.id, entry])))
        .map(([field]) => `${reference.path}: ${field}`);
      return [...fields, ...(await searchDatabase(reference, pattern))];
    }),
  );
  return matches.flat();
}
