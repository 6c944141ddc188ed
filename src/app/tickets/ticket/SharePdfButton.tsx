import type { Ticket } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import FileDown from "lucide-react-native/icons/file-down";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/IconButton";
import { useRuntime } from "@/contexts/runtime";
import { useSettings } from "@/contexts/settings";
import { useToast } from "@/contexts/toast";
import { useFormat } from "@/lib/format";
import { createTicketHtml } from "./ticketHtml";

/** Shares the one ticket on screen, so that a friend does not receive the order's other codes. */
export function SharePdfButton({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const { formatAddress } = useFormat();
  const { fileSharing } = useRuntime();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const html = await createTicketHtml(ticket, {
        t,
        locale,
        venue: formatAddress(ticket.event),
      });
      await fileSharing.sharePdf(`tamani-${ticket.id}.pdf`, html);
    },
    onError: () => showToast(t("wallet.ticket.shareFailed")),
  });
  return (
    <IconButton
      icon={FileDown}
      label={t("wallet.ticket.sharePdf")}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
