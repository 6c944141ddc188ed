import { useNavigation } from "@react-navigation/native";
import type { OpenSale } from "@tamani/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/Icon";
import { StateCard } from "@/components/StateCard";
import { SummaryCard } from "@/components/SummaryCard";
import { useFormat } from "@/lib/format";

/** Lists what the organizer must cancel or wait for. Each row opens its workspace. */
export function OpenSales({ sales }: { sales: OpenSale[] }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();

  function openWorkspace({ kind, id }: OpenSale) {
    if (kind === "event") navigation.navigate("EventWorkspace", { eventId: id });
    else navigation.navigate("CompetitionWorkspace", { competitionId: id });
  }

  return (
    <>
      <StateCard
        icon={CalendarClock}
        tone="warning"
        title={t("accountDeletion.blockedTitle")}
        message={t("accountDeletion.blockedMessage")}
      />
      {sales.map((sale) => (
        <SummaryCard
          key={sale.id}
          imageId={sale.coverImageId}
          title={sale.title}
          subtitle={t(`accountDeletion.saleEnds.${sale.kind}`, {
            time: formatTime(sale.endsAt, sale.timeZone, "dateWithYear"),
          })}
          accessory={<Icon icon={ChevronRight} color="secondaryText" />}
          onPress={() => openWorkspace(sale)}
        />
      ))}
    </>
  );
}
