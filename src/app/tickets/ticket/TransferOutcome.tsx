import { StackActions, useNavigation } from "@react-navigation/native";
import type { Recipient } from "@tamani/domain";
import Send from "lucide-react-native/icons/send";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { formatRecipient } from "@/lib/transfers/recipientFormat";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";
import { playHaptic } from "@/services/haptics";

export function TransferOutcome({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWallet = useOpenWallet();
  useEffect(() => playHaptic("success"), []);
  const transfersAction = {
    label: t("transfers.list.title"),
    onPress: () => navigation.dispatch(StackActions.replace("Transfers")),
  };

  return (
    <Screen header={<ScreenHeader title={t("wallet.ticket.title")} />}>
      <ScrollContent>
        <StateCard
          icon={Send}
          tone="success"
          borderColor="success"
          title={t("transfers.doneTitle")}
          message={t(`transfers.doneMessages.${recipient.kind}`, {
            recipient: formatRecipient(recipient),
          })}
          action={{ label: t("common.openWallet"), onPress: () => openWallet("upcoming") }}
          secondaryAction={recipient.kind === "phone" ? transfersAction : undefined}
        />
      </ScrollContent>
    </Screen>
  );
}
