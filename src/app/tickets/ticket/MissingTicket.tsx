import { useNavigation } from "@react-navigation/native";
import TicketX from "lucide-react-native/icons/ticket-x";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Skeleton } from "@/components/Skeleton";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";
import { useWalletSync } from "@/lib/wallet/walletSync";

function TicketSkeleton() {
  return (
    <Card>
      <Skeleton height={96} />
      <Skeleton width="70%" height={22} />
      <Skeleton width="50%" />
      <Skeleton width="60%" />
      <Stack align="center">
        <Skeleton width={200} height={200} />
        <Skeleton width={160} />
      </Stack>
    </Card>
  );
}

/** A link can name a ticket that is not stored yet, so only a fresh sync can say "not found". */
export function MissingTicket() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWallet = useOpenWallet();
  const { isFetchedAfterMount, error, refetch } = useWalletSync();
  const isMissing = isFetchedAfterMount && !error;
  return (
    <Screen header={<ScreenHeader title={t("wallet.ticket.title")} />}>
      <ScrollContent>
        {isMissing ? (
          <StateCard
            icon={TicketX}
            tone="neutral"
            title={t("wallet.ticket.notFoundTitle")}
            message={t("wallet.ticket.notFoundMessage")}
            action={{ label: t("common.openWallet"), onPress: () => openWallet("upcoming") }}
            secondaryAction={{
              label: t("wallet.recover"),
              onPress: () => navigation.navigate("Claim", { purpose: "recovery" }),
            }}
          />
        ) : (
          <QueryView query={{ data: undefined, error, refetch }} skeleton={<TicketSkeleton />}>
            {() => null}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
