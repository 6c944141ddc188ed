import { getErrorCode, type UnclaimedTransfer } from "@tamani/domain";
import Info from "lucide-react-native/icons/info";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { StateCard } from "@/components/StateCard";
import { useToast } from "@/contexts/toast";
import { useFormat } from "@/lib/format";
import { formatUnbrokenPhone } from "@/lib/phone";
import { useCancelTransfer, useUnclaimedTransfers } from "@/lib/transfers/transfers";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";
import { TransferRow } from "./TransferRow";

export function TransferList() {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const showToast = useToast();
  const openWallet = useOpenWallet();
  const query = useUnclaimedTransfers();
  const cancellation = useCancelTransfer();
  // The selection outlasts the sheet, which still shows its text while it fades out.
  const [selection, setSelection] = useState<UnclaimedTransfer | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function askToCancel(transfer: UnclaimedTransfer) {
    cancellation.reset();
    setSelection(transfer);
    setIsConfirming(true);
  }

  function closeWithToast(message: string) {
    setIsConfirming(false);
    showToast(message);
  }

  function cancelTransfer(transferId: string) {
    cancellation.mutate(
      { transferId },
      {
        onSuccess: () => closeWithToast(t("transfers.list.cancelled")),
        onError(error) {
          if (getErrorCode(error) === "TRANSFER_ALREADY_CLAIMED")
            closeWithToast(formatError(error));
        },
      },
    );
  }

  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TransferRow transfer={item} onCancel={() => askToCancel(item)} />
        )}
        header={
          Boolean(query.data?.length) && (
            <Notice tone="info" icon={Info} message={t("transfers.list.introduction")} />
          )
        }
        emptyState={
          <StateCard
            icon={Send}
            title={t("transfers.list.emptyTitle")}
            message={t("transfers.list.emptyMessage")}
            action={{ label: t("common.openWallet"), onPress: () => openWallet("upcoming") }}
          />
        }
      />
      {selection && (
        <ConfirmSheet
          title={t("transfers.list.cancelTitle")}
          message={t("transfers.list.cancelMessage", {
            phone: formatUnbrokenPhone(selection.recipientPhone),
          })}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          closeLabel={t("transfers.list.keep")}
          error={cancellation.error}
          action={{
            label: t("transfers.list.cancelConfirm"),
            isLoading: cancellation.isPending,
            onPress: () => cancelTransfer(selection.id),
          }}
        />
      )}
    </>
  );
}
