import type { Context } from "../context";

/** Runs a job's work on one order. A failure is logged, so that it cannot block the other orders. */
export async function runOrderTask(
  { logger }: Context,
  orderId: string,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    logger.error("Order task failed", { orderId, error: String(error) });
  }
}
