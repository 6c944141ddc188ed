import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { getTransferRefusal, type Ticket } from "@tamani/domain";
import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useCurrentTime } from "@/lib/clock";
import { useTransferTicket } from "@/lib/transfers/transfers";
import { useWalletTickets } from "@/lib/wallet/walletTickets";
import { FullBrightness } from "./FullBrightness";
import { MissingTicket } from "./MissingTicket";
import { OnlineLinkButton } from "./OnlineLinkButton";
import { PagerControls } from "./PagerControls";
import { SharePdfButton } from "./SharePdfButton";
import { TicketPager } from "./TicketPager";
import { TransferOutcome } from "./TransferOutcome";
import { TransferSheet } from "./TransferSheet";

/** Reads only the device's store, so a ticket shows without the network or Auth. */
export function TicketPage({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const transfer = useTransferTicket();
  const storedTickets = useWalletTickets();
  // Set while the transfer sheet is open, because the ticket leaves the store before the outcome shows.
  const [ticketsSnapshot, setTicketsSnapshot] = useState<Ticket[] | null>(null);
  const walletTickets = ticketsSnapshot ?? storedTickets;
  const ticket = walletTickets.find(({ id }) => id === route.params.ticketId);
  if (transfer.isSuccess) return <TransferOutcome recipient={transfer.variables.recipient} />;
  if (!ticket) return <MissingTicket />;

  const tickets = walletTickets.filter(({ orderId }) => orderId === ticket.orderId);
  const index = tickets.indexOf(ticket);
  const isValid = ticket.status === "valid";
  const title =
    tickets.length > 1
      ? t("wallet.ticket.position", { number: index + 1, total: tickets.length })
      : t("wallet.ticket.title");

  function selectIndex(nextIndex: number) {
    const nextTicket = tickets[nextIndex];
    if (nextTicket) navigation.dispatch(CommonActions.setParams({ ticketId: nextTicket.id }));
  }

  return (
    <Screen
      // The ticket says that it works offline, and the banner would push its code down.
      hasOfflineBanner={false}
      header={
        <ScreenHeader title={title} accessory={isValid && <SharePdfButton ticket={ticket} />} />
      }
      footer={
        <>
          {tickets.length > 1 && (
            <PagerControls index={index} pageCount={tickets.length} onSelect={selectIndex} />
          )}
          {ticket.event.mode === "online" && ticket.status !== "cancelled" && (
            <OnlineLinkButton eventId={ticket.eventId} />
          )}
          {getTransferRefusal(ticket, now) === null && (
            <Button
              variant={ticket.event.mode === "online" ? "secondary" : "primary"}
              icon={Send}
              label={t("transfers.action")}
              onPress={() => setTicketsSnapshot(storedTickets)}
            />
          )}
        </>
      }
    >
      {isValid && <FullBrightness />}
      <TicketPager tickets={tickets} index={index} onSelect={selectIndex} />
      <TransferSheet
        ticket={ticket}
        transfer={transfer}
        isOpen={ticketsSnapshot !== null}
        onClose={() => setTicketsSnapshot(null)}
      />
    </Screen>
  );
}
