import { formatPhoneNumber, type Recipient } from "@tamani/domain";

/** Formats a phone number so that it stays on one line. */
export function formatUnbrokenPhone(phone: string): string {
  return formatPhoneNumber(phone).replace(/ /g, "\u00a0");
}

export function formatRecipient({ kind, identifier }: Recipient): string {
  return kind === "phone" ? formatUnbrokenPhone(identifier) : identifier;
}
