import Video from "lucide-react-native/icons/video";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { useOpenOnlineUrl } from "@/lib/wallet/openOnlineUrl";

export function OnlineLinkButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useOpenOnlineUrl(eventId);
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        icon={Video}
        label={t("wallet.ticket.joinOnline")}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
