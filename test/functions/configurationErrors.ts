// Compares every request of the Admin SDK with firestore.indexes.json, as its RPC client sends it.
import { v1 } from "firebase-admin/firestore";
import { findMissingFieldIndexes } from "../firestoreIndexes";
import { findTtlErrors } from "../firestoreTtl";

const errors: string[] = [];

function inspectRequests(methodName: string, findErrors: (request) => string[]): void {
  const { prototype } = v1.FirestoreClient;
  const sendRequest = prototype[methodName];
  prototype[methodName] = function (request, ...options) {
    errors.push(...findErrors(request));
    return sendRequest.call(this, request, ...options);
  };
}

inspectRequests("runQuery", findMissingFieldIndexes);
inspectRequests("runAggregationQuery", (request) =>
  findMissingFieldIndexes(request.structuredAggregationQuery),
);
inspectRequests("commit", ({ writes = [] }) => writes.flatMap(findTtlErrors));

/** Returns the errors since the last call. */
export function takeConfigurationErrors(): string[] {
  return errors.splice(0);
}
