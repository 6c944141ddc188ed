import TicketCheck from "lucide-react-native/icons/ticket-check";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";
import { StateCard } from "@/components/StateCard";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";

export function ClaimOutcome({ ticketCount }: { ticketCount: number }) {
  const { t } = useTranslation();
  const openWallet = useOpenWallet();
  const action = { label: t("common.openWallet"), onPress: () => openWallet("upcoming") };
  return ticketCount === 0 ? (
    <StateCard
      icon={TicketX}
      tone="neutral"
      title={t("wallet.claim.noneTitle")}
      message={t("wallet.claim.noneMessage")}
      action={action}
    />
  ) : (
    <StateCard
      icon={TicketCheck}
      tone="success"
      borderColor="success"
      title={t("wallet.claim.successTitle", { count: ticketCount })}
      message={t("wallet.claim.successMessage")}
      action={action}
    />
  );
}
