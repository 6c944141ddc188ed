import { useNavigation } from "@react-navigation/native";
import { DAY_MS } from "@tamani/domain";
import { useEffect, useEffectEvent } from "react";
import { useWalletTickets } from "../wallet/walletTickets";
import { isAttemptOpen, useOrderAttempts } from "./attempts";

/** The server stops reconciling a payment after this long. */
const RESUME_WINDOW_MS = DAY_MS;

/**
 * At launch, opens the newest order with no shown outcome and no stored ticket, unless a link
 * opened another screen. It never starts a payment: an order left unstarted waits for a press.
 */
export function usePendingOrderResume(): void {
  const navigation = useNavigation();
  const attempts = useOrderAttempts();
  const tickets = useWalletTickets();

  const resumeOrder = useEffectEvent(() => {
    const attempt = attempts
      .filter(isAttemptOpen)
      .find(({ orderId }) => !tickets.some((ticket) => ticket.orderId === orderId));
    if (attempt && Date.now() - attempt.createdAt < RESUME_WINDOW_MS && navigation.isFocused())
      navigation.navigate("Payment", { orderId: attempt.orderId });
  });

  useEffect(() => resumeOrder(), []);
}
