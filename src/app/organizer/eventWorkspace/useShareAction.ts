import { getEventStatus, type Event } from "@tamani/domain";
import Share from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/Button";
import { useCurrentTime } from "@/lib/clock";
import { useShareEvent } from "@/lib/shareEvent";

/** The next action of a tab that has no sales to show; none once the event is over or cancelled. */
export function useShareAction(event: Event): ButtonProps | undefined {
  const { t } = useTranslation();
  const shareEvent = useShareEvent(event);
  if (getEventStatus(event, useCurrentTime()) !== "published") return undefined;
  return { icon: Share, label: t("workspace.share"), onPress: shareEvent };
}
