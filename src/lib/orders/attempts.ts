import { createOrderContract, idSchema, timeSchema, type ResponseOf } from "@tamani/domain";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo } from "react";
import { z } from "zod";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { getOwnerKeyPrefix, useMemberId } from "@/contexts/session";
import type { DeviceStore, StoredValue } from "@/services/deviceStore";

const MAX_ATTEMPT_COUNT = 20;

const orderValuesSchema = createOrderContract.request.omit({ idempotencyKey: true, locale: true });
export type OrderValues = z.infer<typeof orderValuesSchema>;

/** One submission of an order form. It is on disk before the server hears of it. */
const attemptSchema = z.object({
  idempotencyKey: z.uuid(),
  values: orderValuesSchema,
  createdAt: timeSchema,
  /** Null until `createOrder` answers. No debit is requested before it is stored. */
  orderId: idSchema.nullable(),
  isOutcomeShown: z.boolean(),
});
export type OrderAttempt = z.infer<typeof attemptSchema>;

export type OrderResponse = ResponseOf<typeof createOrderContract>;

export function getStoredAttempts(userId: string | null): StoredValue<OrderAttempt[]> {
  return {
    key: `${getOwnerKeyPrefix(userId)}orderAttempts.v1`,
    schema: z.array(attemptSchema),
    defaultValue: [],
  };
}

function compareByNewest(left: OrderAttempt, right: OrderAttempt): number {
  return right.createdAt - left.createdAt;
}

/** Parsing fixes the order of the keys. */
function serializeValues(values: OrderValues): string {
  return JSON.stringify(orderValuesSchema.parse(values));
}

function createAttemptStore(deviceStore: DeviceStore, userId: string | null) {
  const definition = getStoredAttempts(userId);
  return {
    /** Returns the key of the unanswered attempt with the same `values`, or stores a new one. */
    async reserveKey(values: OrderValues): Promise<string> {
      let idempotencyKey = randomUUID();
      await deviceStore.update(definition, (attempts) => {
        const unanswered = attempts.find(
          (attempt) =>
            attempt.orderId === null && serializeValues(attempt.values) === serializeValues(values),
        );
        idempotencyKey = unanswered?.idempotencyKey ?? idempotencyKey;
        return [
          { idempotencyKey, values, createdAt: Date.now(), orderId: null, isOutcomeShown: false },
          ...attempts.filter((attempt) => attempt !== unanswered),
        ].slice(0, MAX_ATTEMPT_COUNT);
      });
      return idempotencyKey;
    },

    saveOrderId: (idempotencyKey: string, orderId: string) =>
      deviceStore.update(definition, (attempts) =>
        attempts.map((attempt) =>
          attempt.idempotencyKey === idempotencyKey ? { ...attempt, orderId } : attempt,
        ),
      ),

    removeAttempt: (idempotencyKey: string) =>
      deviceStore.update(definition, (attempts) =>
        attempts.filter((attempt) => attempt.idempotencyKey !== idempotencyKey),
      ),

    /** The order may have been placed as a guest, before signing in. */
    async markOutcomeShown(orderId: string): Promise<void> {
      for (const ownerId of new Set([userId, null])) {
        await deviceStore.update(getStoredAttempts(ownerId), (attempts) =>
          attempts.map((attempt) =>
            attempt.orderId === orderId ? { ...attempt, isOutcomeShown: true } : attempt,
          ),
        );
      }
    },
  };
}

/** The attempts hold a name and phone numbers, which must leave the device with the member. */
export async function moveGuestAttempts(deviceStore: DeviceStore, userId: string): Promise<void> {
  const guestAttempts = deviceStore.get(getStoredAttempts(null));
  const guestKeys = new Set(guestAttempts.map(({ idempotencyKey }) => idempotencyKey));
  await deviceStore.update(getStoredAttempts(userId), (attempts) =>
    // An interrupted move may have copied them already.
    [...guestAttempts, ...attempts.filter(({ idempotencyKey }) => !guestKeys.has(idempotencyKey))]
      .sort(compareByNewest)
      .slice(0, MAX_ATTEMPT_COUNT),
  );
  await deviceStore.set(getStoredAttempts(null), []);
}

export function useAttemptStore() {
  const { deviceStore } = useRuntime();
  const userId = useMemberId();
  return useMemo(() => createAttemptStore(deviceStore, userId), [deviceStore, userId]);
}

/** The recent attempts of the member and of this device's guest, newest first. */
export function useOrderAttempts(): OrderAttempt[] {
  const ownAttempts = useStoredValue(getStoredAttempts(useMemberId()));
  const guestAttempts = useStoredValue(getStoredAttempts(null));
  return useMemo(
    () => [...new Set([...ownAttempts, ...guestAttempts])].sort(compareByNewest),
    [guestAttempts, ownAttempts],
  );
}

/** Whether the attempt made an order whose outcome the buyer has not seen. */
export function isAttemptOpen(
  attempt: OrderAttempt,
): attempt is OrderAttempt & { orderId: string } {
  return attempt.orderId !== null && !attempt.isOutcomeShown;
}

/** Stops `orderId` from resuming at launch once `isShown` is true. */
export function useMarkOutcomeShown(orderId: string, isShown: boolean): void {
  const attemptStore = useAttemptStore();
  useEffect(() => {
    // A failed write only shows the outcome once more.
    if (isShown) attemptStore.markOutcomeShown(orderId).catch(() => {});
  }, [attemptStore, isShown, orderId]);
}
