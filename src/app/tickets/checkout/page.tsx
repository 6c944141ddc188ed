import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { getEventStatus, getSalesStatus, type Event, type TicketType } from "@tamani/domain";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import CalendarX from "lucide-react-native/icons/calendar-x";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons, Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { RADII } from "@/constants/layout";
import { useCurrentTime } from "@/lib/clock";
import { useEvent, useTicketTypes } from "@/lib/event";
import { CheckoutFlow } from "./CheckoutFlow";
import type { SelectionParams } from "./selection";

const CLOSED_ICONS = { notFound: SearchX, cancelled: CalendarX, ended: CalendarOff };

type ClosedReason = keyof typeof CLOSED_ICONS;

function getClosedReason(
  event: Event | null,
  ticketTypes: TicketType[],
  now: number,
): ClosedReason | null {
  if (event === null) return "notFound";
  const status = getEventStatus(event, now);
  if (status !== "published") return status;
  return ticketTypes.every((type) => getSalesStatus(type, now) === "ended") ? "ended" : null;
}

function CheckoutSkeleton() {
  return (
    <Stack>
      <Skeleton height={46} radius={RADII.card} />
      <RowSkeletons rowCount={1} />
      <Card>
        <Skeleton width="55%" height={20} />
        <Skeleton height={128} radius={RADII.button} />
        <Skeleton height={64} radius={RADII.button} />
      </Card>
    </Stack>
  );
}

export function CheckoutPage({ route }: StaticScreenProps<{ eventId: string } & SelectionParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { eventId, ...selectionParams } = route.params;
  const eventQuery = useEvent(eventId);
  const ticketTypesQuery = useTicketTypes(eventId);
  const event = eventQuery.data;
  const ticketTypes = event === null ? [] : ticketTypesQuery.data;
  const closedReason =
    event !== undefined && ticketTypes ? getClosedReason(event, ticketTypes, now) : undefined;

  if (event && ticketTypes && !closedReason) {
    return (
      <CheckoutFlow
        key={event.id}
        event={event}
        ticketTypes={ticketTypes}
        selectionParams={selectionParams}
        now={now}
      />
    );
  }

  const closedQuery = {
    data: closedReason ?? undefined,
    error: eventQuery.error ?? ticketTypesQuery.error,
    refetch() {
      eventQuery.refetch();
      ticketTypesQuery.refetch();
    },
  };
  return (
    <Screen header={<ScreenHeader title={t("checkout.title")} />}>
      <ScrollContent>
        <QueryView query={closedQuery} skeleton={<CheckoutSkeleton />}>
          {(reason) => (
            <StateCard
              icon={CLOSED_ICONS[reason]}
              tone={reason === "cancelled" ? "error" : "neutral"}
              title={t(`checkout.closed.${reason}.title`)}
              message={t(`checkout.closed.${reason}.message`)}
              action={{
                label: t("checkout.exploreEvents"),
                onPress: () => navigation.navigate("Tabs", { screen: "Explore" }, { pop: true }),
              }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
