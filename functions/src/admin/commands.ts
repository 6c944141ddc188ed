import { idSchema } from "@tamani/domain";
import { stringify } from "csv-stringify/sync";
import { z } from "zod";
import type { Context } from "../context";
import type { Purchase } from "../orders/changeOrder";
import { listFlaggedPayments, listManualRefunds, recordRefund, resolvePayment } from "./payments";

const USAGE = `Usage: npm run admin -- <command>
  list-refunds
  list-flagged
  record-refund <orderId> <note>
  resolve-payment <orderId> <paid|unpaid|refunded> <note>`;

const orderIdSchema = z.string().trim().toUpperCase().pipe(idSchema);
const noteSchema = z.string().trim().min(1).max(500);
const outcomeSchema = z.enum(["paid", "unpaid", "refunded"]);

const commandSchema = z.union([
  z.tuple([z.literal("list-refunds")]),
  z.tuple([z.literal("list-flagged")]),
  z.tuple([z.literal("record-refund"), orderIdSchema, noteSchema]),
  z.tuple([z.literal("resolve-payment"), orderIdSchema, outcomeSchema, noteSchema]),
]);

function formatRows(rows: object[]): string {
  if (rows.length === 0) return "No payment is waiting.";
  // A spreadsheet would otherwise evaluate "+225…" and any value that an operator reported.
  return stringify(rows, { header: true, escape_formulas: true }).trimEnd();
}

function formatPurchase({ order, payment }: Purchase): string {
  return `Order ${order.id} is ${order.status}; its payment is ${payment.state}.`;
}

/** Runs the command that `commandArguments` name, and returns its output. */
export async function runCommand(context: Context, commandArguments: string[]): Promise<string> {
  const command = commandSchema.safeParse(commandArguments).data;
  switch (command?.[0]) {
    case "list-refunds":
      return formatRows(await listManualRefunds(context));
    case "list-flagged":
      return formatRows(await listFlaggedPayments(context));
    case "record-refund": {
      const [, orderId, note] = command;
      return formatPurchase(await recordRefund(context, { orderId, note }));
    }
    case "resolve-payment": {
      const [, orderId, outcome, note] = command;
      return formatPurchase(await resolvePayment(context, { orderId, note }, outcome));
    }
    default:
      throw new Error(USAGE);
  }
}
