import { countrySchema, idSchema, operatorSchema } from "@tamani/domain";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { z } from "zod";
import type { Context } from "../context";
import type { CallbackRequest, CallbackTarget } from "../operators/operator";
import { readPurchase } from "../orders/changeOrder";
import { checkPayment } from "./checkPayment";
import { getOperatorAccess, getPayments } from "./paymentDocument";

const pathSchema = z.tuple([operatorSchema, countrySchema, idSchema.optional()]);

/** MTN's callbacks are unsigned, and each one costs a status query from the operator's quota. */
const callbackLimiter = new RateLimiterMemory({ points: 10, duration: 60 });

interface HttpRequest extends Omit<CallbackRequest, "orderId"> {
  method: string;
  /** `/{operator}/{country}/{orderId}`, with or without the function's name before it. */
  path: string;
}

function parsePath(path: string) {
  const segments = path.replace(/^\/paymentCallback\//, "/").split("/");
  return pathSchema.safeParse(segments.filter(Boolean)).data;
}

async function findPurchase(context: Context, target: CallbackTarget) {
  if (target.kind === "order") return readPurchase(context, target.orderId);
  if (target.kind !== "session") return undefined;
  const { docs } = await getPayments(context.firestore)
    .where("session.sessionId", "==", target.sessionId)
    .limit(1)
    .get();
  return docs[0] && readPurchase(context, docs[0].id);
}

/**
 * Verifies a callback and returns the HTTP status of the answer. The body is never trusted: it only
 * triggers a status query. If that query fails, reconciliation repeats it.
 */
export async function handlePaymentCallback(
  context: Context,
  { method, path, headers, rawBody }: HttpRequest,
): Promise<number> {
  if (method !== "POST" && method !== "PUT") return 405;
  const [operator, country, orderId = null] = parsePath(path) ?? [];
  const adapter = operator && country && context.operators[country]?.[operator];
  if (!adapter) return 404;

  const request = { orderId, headers, rawBody };
  function rejectCallback(): number {
    context.logger.warn("Callback rejected", { orderId, operator, country });
    return 401;
  }
  const target = adapter.readCallback(request);
  if (target.kind === "rejected") return rejectCallback();

  const purchase = await findPurchase(context, target);
  const access = purchase && getOperatorAccess(context, purchase.payment);
  if (!purchase || !access) return 200;
  const { payment } = purchase;
  if (payment.operator !== operator || payment.country !== country) return rejectCallback();
  if (adapter.hasCallbackToken?.(request, access.attempt) === false) return rejectCallback();

  const { consumedPoints } = await callbackLimiter.penalty(payment.id);
  if (consumedPoints > callbackLimiter.points) return 429;
  await checkPayment(context, purchase);
  return 200;
}
