import type { Contestant } from "@tamani/domain";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/IconButton";
import { useShareLink } from "@/lib/shareLink";

interface ShareButtonProps {
  competitionName: string;
  contestant: Contestant;
}

/** Shares the link that opens the contestant's vote sheet. */
export function ShareButton({ competitionName, contestant }: ShareButtonProps) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const { id, competitionId, name } = contestant;

  function shareContestant() {
    shareLink(
      t("voting.share.message", { name, competitionName }),
      `competitions/${competitionId}?contestantId=${id}`,
    );
  }

  return (
    <IconButton icon={Share2} label={t("voting.share.label", { name })} onPress={shareContestant} />
  );
}
