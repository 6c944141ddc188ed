import type { PaymentAttempt, PaymentStatus } from "./operator";

/** A payment that the operator reports as paid. A field that it does not return is absent. */
interface ReportedPayment {
  transactionId?: string | null;
  reference?: string | null;
  amount?: string | null;
  currency?: string | null;
}

/** Compares a reported payment with the attempt. `currency` is the one that was requested. */
export function confirmPayment(
  attempt: PaymentAttempt,
  reported: ReportedPayment,
  currency = "XOF",
): Extract<PaymentStatus, { state: "succeeded" | "mismatch" }> {
  const expected = { reference: attempt.orderId, amount: String(attempt.amountXof), currency };
  // "7500.00" equals 7500, whereas "7.500" and "7500.5" do not.
  const normalized = { ...reported, amount: reported.amount?.replace(/\.00?$/, "") };
  for (const field of ["reference", "amount", "currency"] as const) {
    const reportedValue = normalized[field] ?? expected[field];
    if (reportedValue !== expected[field]) return { state: "mismatch", field, reportedValue };
  }
  return { state: "succeeded", transactionId: reported.transactionId || null };
}
