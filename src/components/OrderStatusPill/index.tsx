import type { Order } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { getDisplayStatus } from "@/lib/history/orderDisplay";
import { Pill } from "../Pill";

const STATUS_TONES = {
  pending: "warning",
  paid: "success",
  free: "success",
  failed: "error",
  expired: "neutral",
  cancelled: "neutral",
  refund_pending: "warning",
  refunded: "info",
  under_review: "warning",
} as const;

export function OrderStatusPill({ order }: { order: Order }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  return <Pill label={t(`history.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
