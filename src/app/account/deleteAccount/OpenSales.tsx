import { useNavigation } from "@react-navigation/native";
import type { OpenSale } from "@tamani/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/Icon";
import { PagedList } from "@/components/PagedList";
import { StateCard } from "@/components/StateCard";
import { SummaryCard } from "@/components/SummaryCard";
import { useFormat } from "@/lib/format";

interface OpenSalesProps {
  sales: OpenSale[];
  onRefresh: () => unknown;
}

/** Lists what the organizer must cancel or wait for. Each row opens its workspace. */
export function OpenSales({ sales, onRefresh }: OpenSalesProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();

  function openWorkspace({ kind, id }: OpenSale) {
    if (kind === "event") navigation.navigate("EventWorkspace", { eventId: id });
    else navigation.navigate("CompetitionWorkspace", { competitionId: id });
  }

  return (
    <PagedList
      query={{ data: sales, error: null, refetch: onRefresh }}
      header={
        <StateCard
          icon={CalendarClock}
          tone="warning"
          title={t("accountDeletion.blockedTitle")}
          message={t("accountDeletion.blockedMessage")}
        />
      }
      emptyState={null}
      keyExtractor={({ id }) => id}
      renderItem={({ item: sale }) => (
        <SummaryCard
          imageId={sale.coverImageId}
          title={sale.title}
          subtitle={t(`accountDeletion.saleEnds.${sale.kind}`, {
            time: formatTime(sale.endsAt, sale.timeZone, "dateWithYear"),
          })}
          accessory={<Icon icon={ChevronRight} color="secondaryText" />}
          onPress={() => openWorkspace(sale)}
        />
      )}
    />
  );
}
