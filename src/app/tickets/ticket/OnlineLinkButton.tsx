import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { useOpenOnlineLink } from "@/lib/wallet/onlineLink";

export function OnlineLinkButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useOpenOnlineLink();
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={Video}
        label={t("wallet.ticket.joinOnline")}
        isLoading={isPending}
        onPress={() => mutate({ ticketId })}
      />
    </>
  );
}
