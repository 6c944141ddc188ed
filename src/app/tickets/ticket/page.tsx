import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useWalletTickets } from "@/lib/wallet/walletTickets";
import { FullBrightness } from "./FullBrightness";
import { MissingTicket } from "./MissingTicket";
import { OnlineLinkButton } from "./OnlineLinkButton";
import { PagerControls } from "./PagerControls";
import { SharePdfButton } from "./SharePdfButton";
import { TicketPager } from "./TicketPager";

/** Reads only the device's store, so a ticket shows without the network or Auth. */
export function TicketPage({ route }: StaticScreenProps<{ ticketId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walletTickets = useWalletTickets();
  const ticket = walletTickets.find(({ id }) => id === route.params.ticketId);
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
            <OnlineLinkButton key={ticket.id} ticketId={ticket.id} />
          )}
        </>
      }
    >
      {isValid && <FullBrightness />}
      <TicketPager tickets={tickets} index={index} onSelect={selectIndex} />
    </Screen>
  );
}
