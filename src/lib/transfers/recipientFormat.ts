import type { Recipient } from "@tamani/domain";
import { formatUnbrokenPhone } from "../phone";

export function formatRecipient({ kind, identifier }: Recipient): string {
  return kind === "phone" ? formatUnbrokenPhone(identifier) : identifier;
}
