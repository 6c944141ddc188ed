import { setTimeout } from "node:timers/promises";
import { claimCodeSchema, type Recipient } from "@tamani/domain";
import type { Firestore } from "firebase-admin/firestore";
import { claimTickets } from "../../functions/src/tickets/claimTickets";
import { transferTicket } from "../../functions/src/transfers/transferTicket";
import { scanTicket } from "../../functions/src/scans/scanTicket";
import { createId } from "../builders";
import { createTestCaller, insertUser } from "./context";
import { createPurchaseHarness } from "./purchaseHarness";

export const BUYER_PHONE = "+2250501234567";
export const FRIEND_EMAIL: Recipient = { kind: "email", identifier: "moussa@example.com" };
export const FRIEND_PHONE: Recipient = { kind: "phone", identifier: "+2250701020304" };

/** A member has bought every ticket of an event, and a friend has an account. */
export async function createTransferScenario(quantity = 1) {
  const harness = await createPurchaseHarness({ capacity: quantity });
  const { context, event } = harness;
  const sender = await insertUser(context);
  const friend = await insertUser(context, {
    displayName: "Moussa Diop",
    email: FRIEND_EMAIL.identifier,
  });
  const { orderId } = await harness.buyTickets({
    caller: sender.caller,
    payerPhone: BUYER_PHONE,
    quantity,
  });
  const [ticket] = await harness.readTickets();

  return {
    ...harness,
    sender,
    friend,
    orderId,
    ticket,
    sendTransfer: (recipient: Recipient, caller = sender.caller, ticketId = ticket.id) =>
      transferTicket(context, caller, { ticketId, recipient, locale: "en" }),
    /** Claims with the code of the last SMS. */
    claimTransfer: (caller = createTestCaller()) =>
      claimTickets(context, caller, {
        phone: harness.sentSms.at(-1).phone,
        code: claimCodeSchema.parse(harness.sentSms.at(-1).text),
      }),
    scanEntryCode: ({ entryCode }) =>
      scanTicket(context, createTestCaller(event.organizerId), {
        eventId: event.id,
        scanId: createId(),
        code: { kind: "entryCode", value: entryCode },
        gateName: null,
      }),
    readValidTickets: async () =>
      (await harness.readTickets()).filter(({ status }) => status === "valid"),
  };
}

/**
 * Holds the next transaction that writes to `collectionId` between its reads and its commit, and
 * runs `competitor` meanwhile. The returned promise settles like it, and only if both overlapped.
 */
export function raceNextCommit<T>(
  firestore: Firestore,
  collectionId: string,
  competitor: () => Promise<T>,
): Promise<PromiseSettledResult<T>> {
  const HOLD_MS = 500;
  const runTransaction = firestore.runTransaction.bind(firestore);
  let hasStarted = false;
  return new Promise((resolve) => {
    jest.spyOn(firestore, "runTransaction").mockImplementation((body, options) =>
      runTransaction(async (transaction) => {
        const update = jest.spyOn(transaction, "update");
        const result = await body(transaction);
        const isTarget = update.mock.calls.some(([{ parent }]) => parent.id === collectionId);
        if (isTarget && !hasStarted) {
          hasStarted = true;
          const competitorResult = Promise.allSettled([competitor()]).then(([outcome]) =>
            resolve(outcome),
          );
          // `competitor` usually waits for this transaction's locks.
          await Promise.race([competitorResult, setTimeout(HOLD_MS)]);
        }
        return result;
      }, options),
    );
  });
}
