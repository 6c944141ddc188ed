import * as domain from "@tamani/domain";
import { hashKey, type DehydratedState, type QueryKey } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { z } from "zod";

export const CACHE_LIFETIME_MS = 14 * domain.DAY_MS;

/**
 * At most 1.2 MB of UTF-8, and about 0.4 MB of Latin text. Android's AsyncStorage holds 6 MB in
 * all, which tickets and door lists need, and cannot read back an entry above 2 MB.
 */
export const MAX_CACHE_LENGTH = 400_000;

type DehydratedQuery = DehydratedState["queries"][number];

const entrySchema = z.object({
  queryKey: z.array(z.unknown()),
  queryType: z.literal("infinite").optional(),
  updatedAt: domain.timeSchema,
  data: z.unknown(),
});
type Entry = z.infer<typeof entrySchema>;

const contractSchema = z.object({ name: z.string(), response: z.instanceof(z.ZodType) });
const CONTRACTS = Object.values(domain).flatMap(
  (value) => contractSchema.safeParse(value).data ?? [],
);

/** The schema of each persisted listener, by path. One that is not listed is restored unchecked. */
const LIVE_SCHEMAS: [RegExp, z.ZodType][] = [
  [/^events\/[^/]+$/, domain.eventSchema.nullable()],
  [/^events\/[^/]+\/ticketTypes$/, z.array(domain.ticketTypeSchema)],
  [/^competitions\/[^/]+$/, domain.competitionSchema.nullable()],
  [/^competitions\/[^/]+\/contestants$/, z.array(domain.contestantSchema)],
  [/^competitions\/[^/]+\/votePacks$/, z.array(domain.votePackSchema)],
];

/** A key starts with a contract's name, or with "live" and a Firestore path. */
function getDataSchema([name, path]: QueryKey, queryType: Entry["queryType"]): z.ZodType {
  if (name === "live")
    return LIVE_SCHEMAS.find(([pattern]) => pattern.test(String(path)))?.[1] ?? z.json();
  const response = CONTRACTS.find((contract) => contract.name === name)?.response ?? z.json();
  if (queryType !== "infinite") return response;
  return z.object({ pages: z.array(response).min(1), pageParams: z.array(domain.cursorSchema) });
}

function createDehydratedQuery({ queryKey, queryType, updatedAt, data }: Entry): DehydratedQuery {
  return {
    queryKey,
    queryType,
    queryHash: hashKey(queryKey),
    dehydratedAt: updatedAt,
    meta: { isPersisted: true },
    state: {
      data,
      dataUpdatedAt: updatedAt,
      dataUpdateCount: 1,
      status: "success",
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchStatus: "idle",
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

/** Returns null for a line that is corrupt, expired, or in the format of another app version. */
function parseEntry(line: string): Entry | null {
  try {
    const entry = entrySchema.parse(JSON.parse(line));
    if (Date.now() - entry.updatedAt > CACHE_LIFETIME_MS) return null;
    return { ...entry, data: getDataSchema(entry.queryKey, entry.queryType).parse(entry.data) };
  } catch {
    return null;
  }
}

/** Writes one query per line, newest first, and leaves out those that exceed `MAX_CACHE_LENGTH`. */
export function serializeCache({ clientState }: PersistedClient): string {
  const entries: Entry[] = clientState.queries
    .map(({ queryKey, queryType, state }) => ({
      queryKey: [...queryKey],
      queryType,
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    }))
    .sort((left, right) => right.updatedAt - left.updatedAt);
  let text = "";
  for (const entry of entries) {
    const line = `${JSON.stringify(entry)}\n`;
    if (text.length + line.length <= MAX_CACHE_LENGTH) text += line;
  }
  return text;
}

/** Never throws: an unreadable line costs only its own query. */
export function deserializeCache(text: string): PersistedClient {
  const entries = text.split("\n").flatMap((line) => parseEntry(line) ?? []);
  return {
    timestamp: Date.now(),
    buster: "",
    clientState: { mutations: [], queries: entries.map(createDehydratedQuery) },
  };
}
