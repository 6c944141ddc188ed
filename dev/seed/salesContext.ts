import { randomUUID } from "node:crypto";
import { createContext, type Context } from "../../functions/src/context";
import { createCaller } from "../../functions/src/runtime/caller";
import { createScriptedOperator } from "../../test/functions/scriptedOperator";

export function createSeedCaller(userId: string | null) {
  return createCaller(userId, randomUUID(), "127.0.0.1");
}

/** The simulator approves after a delay and at the current time, so past sales use a scripted operator. */
export function createSalesContext(context: Context): Context {
  const { adapter } = createScriptedOperator();
  const operators = { CI: { wave: adapter, mtn: adapter, orange: adapter, moov: adapter } };
  return createContext(
    { ...context, operators, logger: { ...context.logger, info: () => {} } },
    { stockIntervalMs: 0, settlementIntervalMs: 0 },
  );
}
