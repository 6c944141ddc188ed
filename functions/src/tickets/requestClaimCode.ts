import type { requestClaimCodeContract } from "@tamani/domain";
import type { Handler } from "../runtime/triggers";
import { readClaimableTickets } from "./claimableTickets";
import { consumeClaimCodeLimits, sendClaimCode } from "./sendClaimCode";

export const requestClaimCode: Handler<typeof requestClaimCodeContract> = async (
  context,
  caller,
  request,
) => {
  const { firestore } = context;
  // Every request counts, so that a refusal says nothing about the phone's tickets.
  await consumeClaimCodeLimits(context, caller, request.phone, "TOO_MANY_CLAIM_CODES");
  const tickets = await firestore.runTransaction(
    (transaction) => readClaimableTickets(firestore, transaction, request),
    { readOnly: true },
  );
  if (tickets.length > 0) await sendClaimCode(context, request);
  return {};
};
