import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { Event } from "@tamani/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { ActionBar } from "@/components/ActionBar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { HeroSkeleton } from "@/components/Hero";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { useCurrentTime } from "@/lib/clock";
import { useSearchAction } from "@/lib/discovery/searchAction";
import { useEvent, useTicketTypes } from "@/lib/event";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { AboutCard } from "./AboutCard";
import { getAvailability, type UnavailableReason } from "./availability";
import { EventHero } from "./EventHero";
import { OnlineAccessCard } from "./OnlineAccessCard";
import { TicketTypesCard } from "./TicketTypesCard";

const NOTICE_TONES = {
  cancelled: "error",
  ended: "neutral",
  soldOut: "warning",
  salesEnded: "neutral",
} as const satisfies Record<UnavailableReason, string>;

interface BuyBarProps {
  eventId: string;
  minPriceXof: number;
  isFree: boolean;
}

function BuyBar({ eventId, minPriceXof, isFree }: BuyBarProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <ActionBar
      caption={t(isFree ? "discovery.event.tickets" : "discovery.event.startingAt")}
      amount={isFree ? t("common.free") : formatAmount(minPriceXof)}
      note={isOnline ? undefined : t("discovery.event.offlineNote")}
      action={{
        icon: Ticket,
        label: t(isFree ? "checkout.reserve" : "discovery.event.buy"),
        isDisabled: !isOnline,
        onPress: () => navigation.navigate("Checkout", { eventId }),
      }}
    />
  );
}

function EventDetail({ event }: { event: Event }) {
  const { t } = useTranslation();
  const ticketTypes = useTicketTypes(event.id);
  const now = useCurrentTime();
  const searchAction = useSearchAction();
  const availability = getAvailability(event, ticketTypes.data, now);
  const { reason } = availability;
  const isOver = reason === "cancelled" || reason === "ended";

  const footer =
    availability.reason === null ? (
      <BuyBar eventId={event.id} {...availability} />
    ) : (
      <Card isRaised isFlush>
        <Notice
          tone={NOTICE_TONES[availability.reason]}
          title={t(`discovery.event.unavailable.${availability.reason}.title`)}
          message={t(`discovery.event.unavailable.${availability.reason}.message`)}
        />
      </Card>
    );

  return (
    <Screen footer={footer}>
      <ScrollContent>
        <EventHero event={event} />
        {!isOver && event.mode === "online" && <OnlineAccessCard eventId={event.id} />}
        {!isOver && (
          <QueryView query={ticketTypes} skeleton={<RowSkeletons rowCount={1} />}>
            {(data) => <TicketTypesCard ticketTypes={data} now={now} />}
          </QueryView>
        )}
        <AboutCard event={event} />
        {reason && <Button {...searchAction} />}
      </ScrollContent>
    </Screen>
  );
}

export function EventPage({ route }: StaticScreenProps<{ eventId: string }>) {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  const searchAction = useSearchAction();
  if (query.data) return <EventDetail event={query.data} />;

  const skeleton = (
    <Stack>
      <HeroSkeleton />
      <RowSkeletons rowCount={2} />
    </Stack>
  );
  return (
    <Screen header={<ScreenHeader title={t("discovery.event.title")} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <StateCard
              icon={CalendarX}
              title={t("discovery.event.notFoundTitle")}
              message={t("discovery.event.notFoundMessage")}
              action={searchAction}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
