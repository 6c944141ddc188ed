import type { Ticket } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "@/lib/clock";
import { Pill } from "../Pill";

const STATUS_TONES = {
  valid: "success",
  used: "warning",
  cancelled: "error",
  transferred: "neutral",
  ended: "neutral",
} as const;

export function TicketStatusPill({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const hasEnded = useCurrentTime() >= ticket.event.endsAt;
  const status = ticket.status === "valid" && hasEnded ? "ended" : ticket.status;
  return <Pill label={t(`wallet.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
