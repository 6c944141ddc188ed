import { z } from "zod";

/** By the last four digits of the payer's number. Any other number pays. */
export const SCENARIOS_BY_SUFFIX = {
  "9001": "declined",
  "9002": "insufficient_funds",
  "9003": "no_action",
  "9004": "no_callback",
  "9005": "outage",
  "9006": "duplicate_callback",
  "9007": "early_callback",
  "9008": "forged_callback",
  "9009": "lost_response",
  "9010": "late_success",
  "9011": "amount_mismatch",
  "9012": "expired_token",
  "9013": "throttled",
  "9014": "html_response",
  "9015": "refund_failure",
  "9016": "reordered_callback",
} as const;

export const scenarioSchema = z.enum(["success", ...Object.values(SCENARIOS_BY_SUFFIX)]);
export type Scenario = z.infer<typeof scenarioSchema>;

export function getScenario(payerPhone: string | null): Scenario {
  const entry = Object.entries(SCENARIOS_BY_SUFFIX).find(([suffix]) =>
    payerPhone?.endsWith(suffix),
  );
  return entry?.[1] ?? "success";
}
