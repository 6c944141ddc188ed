import { getErrorCode } from "@tamani/domain";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import TicketIcon from "lucide-react-native/icons/ticket";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { useCurrentTime } from "@/lib/clock";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import { useWalletSync } from "@/lib/wallet/walletSync";
import { useWalletTickets } from "@/lib/wallet/walletTickets";
import { EmptyWallet } from "./EmptyWallet";
import { TicketRow, TicketRowSkeletons } from "./TicketRow";
import { createWalletRows, type Period } from "./walletRows";

export function TicketList({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const tickets = useWalletTickets();
  const { data: syncState, error, refetch } = useWalletSync();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const rows = useMemo(() => createWalletRows(tickets, period, now), [now, period, tickets]);
  // An empty store does not mean "no tickets" until the server has said so.
  const isKnown = tickets.length > 0 || syncState.isSynced;

  return (
    <PagedList
      query={{ data: isKnown ? rows : undefined, error, refetch }}
      keyExtractor={({ ticket }) => ticket.orderId}
      getItemType={({ isFirstOfEvent }) => (isFirstOfEvent ? "event" : "order")}
      renderItem={({ item }) => <TicketRow row={item} />}
      skeleton={<TicketRowSkeletons />}
      header={
        isKnown &&
        isOnline &&
        error && (
          <Notice
            tone="warning"
            message={
              getErrorCode(error) === "NETWORK" ? t("wallet.syncFailed") : formatError(error)
            }
            action={{ label: t("common.retry"), onPress: () => void refetch() }}
          />
        )
      }
      emptyState={
        <EmptyWallet
          icon={period === "upcoming" ? TicketIcon : CalendarCheck}
          title={t(`wallet.empty.${period}.title`)}
          message={t(`wallet.empty.${period}.message`)}
        />
      }
    />
  );
}
