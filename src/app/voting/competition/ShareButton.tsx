import type { Contestant } from "@tamani/domain";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useToast } from "@/contexts/toast";

interface ShareButtonProps {
  competitionName: string;
  contestant: Contestant;
}

/** Shares the link that opens the contestant's vote sheet. */
export function ShareButton({ competitionName, contestant }: ShareButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id, competitionId, name } = contestant;

  function shareLink() {
    // Android shares only `message`, so the link is part of it.
    const link = `tamani://competitions/${competitionId}?contestantId=${id}`;
    const message = `${t("voting.share.message", { name, competitionName })}\n${link}`;
    Share.share({ message }).catch(() => showToast(t("voting.share.failed")));
  }

  return <IconButton icon={Share2} label={t("voting.share.label", { name })} onPress={shareLink} />;
}
