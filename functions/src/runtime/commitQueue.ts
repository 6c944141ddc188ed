import { GrpcStatus, type Firestore } from "firebase-admin/firestore";
import pRetry from "p-retry";
import { createBatcher, type BatchLimits } from "./batcher";
import { OptimisticTransaction } from "./optimisticTransaction";

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];
const MAX_RETRY_COUNT = 50;
/** Jitter multiplies it by 1 to 2. */
const RETRY_DELAY_MS = 30;

/**
 * Loads its documents, then returns the synchronous step that decides and writes. Both parts run
 * again after a conflict, so neither may have another side effect. If either throws, the operation
 * writes nothing and the rest of its batch proceeds.
 */
export type Operation<Result> = (transaction: OptimisticTransaction) => Promise<() => Result>;

/** Commits `operation` together with the concurrent operations that have the same `key`. */
export type CommitQueue = <Result>(
  key: string,
  operation: Operation<Result>,
  size?: number,
) => Promise<Result>;

async function attemptCommit(firestore: Firestore, operations: Operation<unknown>[]) {
  const transaction = new OptimisticTransaction(firestore);
  const steps = await Promise.allSettled(operations.map((operation) => operation(transaction)));
  const outcomes = steps.map((step): PromiseSettledResult<unknown> => {
    if (step.status === "rejected") return step;
    try {
      return { status: "fulfilled", value: transaction.runStep(step.value) };
    } catch (reason) {
      return { status: "rejected", reason };
    }
  });
  await transaction.commit();
  return outcomes;
}

export function createCommitQueue(firestore: Firestore, limits: BatchLimits): CommitQueue {
  const enqueue = createBatcher(limits, (getOperations: () => Operation<unknown>[]) =>
    pRetry(() => attemptCommit(firestore, getOperations()), {
      retries: MAX_RETRY_COUNT,
      minTimeout: RETRY_DELAY_MS,
      factor: 1,
      randomize: true,
      shouldRetry: (error) => "code" in error && CONFLICT_CODES.includes(error.code),
    }),
  );
  return async <Result>(key: string, operation: Operation<Result>, size?: number) => {
    const outcome = await enqueue(key, operation, size);
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value as Result;
  };
}
