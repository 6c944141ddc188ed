import { timingSafeEqual } from "node:crypto";
import type { CallbackTarget } from "./operator";

export function isOrderId(value: string | null | undefined): value is string {
  return /^[A-Za-z0-9]{1,30}$/.test(value ?? "");
}

/** For unsigned callbacks, which name their order in the URL and only trigger a status query. */
export function getOrderTarget(orderId: string | null): CallbackTarget {
  return isOrderId(orderId) ? { kind: "order", orderId } : { kind: "rejected" };
}

export function isEqualInConstantTime(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
