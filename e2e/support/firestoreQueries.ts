import type { Request } from "@playwright/test";
import { findMissingFieldIndexes } from "../../test/firestoreIndexes";

/** The web SDK posts a query as a form field of its Listen channel, and an aggregation as JSON. */
function readQueries(request: Request) {
  const body = request.postData();
  const { pathname } = new URL(request.url());
  if (!body) return [];
  if (pathname.endsWith(":runAggregationQuery"))
    return [JSON.parse(body).structuredAggregationQuery];
  if (!pathname.endsWith("/Listen/channel")) return [];
  return [...new URLSearchParams(body)]
    .filter(([name]) => name.endsWith("___data__"))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.query ?? []);
}

/** Returns the single-field indexes that a request of the app needs and production would lack. */
export function findRequestIndexErrors(request: Request): string[] {
  return readQueries(request).flatMap(findMissingFieldIndexes);
}
