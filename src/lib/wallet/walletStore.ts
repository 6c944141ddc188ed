import { DomainError, ticketSchema, type Ticket } from "@tamani/domain";
import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";
import { getOwnerKeyPrefix, STORED_MEMBER } from "@/contexts/session";
import type { DeviceStore, StoredValue } from "@/services/deviceStore";

/** Android cannot read an entry above 2 MB, or about 3,000 tickets. Part of the stored format. */
const SHARD_COUNT = 8;

/** Tickets by id. An unreadable ticket becomes null, so that it does not take the others with it. */
const shardSchema = z.record(z.string(), ticketSchema.nullable().catch(null));
type Shard = z.infer<typeof shardSchema>;

const EMPTY_SHARD: Shard = {};

/** One owner's stored tickets at one moment. */
export type WalletSnapshot = Shard[];

interface WalletChanges {
  /** The wallet as it was before the request that produced these changes was sent. */
  baseline: WalletSnapshot;
  saved?: Ticket[];
  removed?: Ticket[];
}

function defineShard(userId: string | null, shardIndex: number): StoredValue<Shard> {
  return {
    key: `${getOwnerKeyPrefix(userId)}wallet.${shardIndex}.v1`,
    schema: shardSchema,
    defaultValue: EMPTY_SHARD,
  };
}

/** An order's tickets share a shard, so that one write stores them all. */
function getShardIndex({ orderId }: Ticket): number {
  return [...orderId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

export function readWallet(deviceStore: DeviceStore, userId: string | null): WalletSnapshot {
  return Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
    deviceStore.get(defineShard(userId, shardIndex)),
  );
}

/** Lists each ticket once, oldest first. Of two copies, the one in the later shard wins. */
export function listWalletTickets(shards: Shard[]): Ticket[] {
  const tickets = shards.flatMap(Object.values<Ticket | null>).filter((ticket) => ticket !== null);
  return [...new Map(tickets.map((ticket) => [ticket.id, ticket])).values()].sort(
    (left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
  );
}

/** Leaves alone any ticket that changed since `baseline`: the response may be older than it. */
function mergeShard(shard: Shard, baseline: Shard, saved: Ticket[], removed: Ticket[]): Shard {
  const isUnchanged = ({ id }: Ticket) => shard[id] === baseline[id];
  const nextShard = { ...shard };
  for (const ticket of saved.filter(isUnchanged)) nextShard[ticket.id] = ticket;
  for (const ticket of removed.filter(isUnchanged)) delete nextShard[ticket.id];
  return replaceEqualDeep(shard, nextShard);
}

/** Resolves once the changes are on disk. Writes only the shards that differ. */
export async function updateWallet(
  deviceStore: DeviceStore,
  userId: string | null,
  { baseline, saved = [], removed = [] }: WalletChanges,
): Promise<void> {
  for (const [shardIndex, baselineShard] of baseline.entries()) {
    const isInShard = (ticket: Ticket) => getShardIndex(ticket) === shardIndex;
    const applyChanges = (shard: Shard) => {
      // A response that arrives after sign-out must not put the member's tickets back.
      if (userId !== null && userId !== deviceStore.get(STORED_MEMBER)?.id)
        throw new DomainError("SIGN_IN_REQUIRED");
      return mergeShard(shard, baselineShard, saved.filter(isInShard), removed.filter(isInShard));
    };
    const definition = defineShard(userId, shardIndex);
    const shard = deviceStore.get(definition);
    if (applyChanges(shard) !== shard) await deviceStore.update(definition, applyChanges);
  }
}
