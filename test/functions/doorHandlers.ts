import type { Contract, RequestOf, ResponseOf } from "@tamani/domain";
import type { CallServer } from "@/lib/door/doorServer";
import type { Context } from "../../functions/src/context";
import type { Caller } from "../../functions/src/runtime/caller";
import type { Handler, Triggers } from "../../functions/src/runtime/triggers";
import { createScanFunctions } from "../../functions/src/scans/functions";

const handlers = createScanFunctions({
  createCallable: (_contract: Contract, handler: Handler<Contract>) => handler,
} as unknown as Triggers) as unknown as Record<string, Handler<Contract>>;

/** Calls the door's handlers in this process, through their contracts as the triggers do. */
export function connectToHandlers(context: Context, caller: Caller): CallServer {
  return async <C extends Contract>(contract: C, request: RequestOf<C>) => {
    const response = await handlers[contract.name]?.(
      context,
      caller,
      contract.request.parse(request),
    );
    return contract.response.parse(response) as ResponseOf<C>;
  };
}
