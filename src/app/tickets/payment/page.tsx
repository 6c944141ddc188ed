import type { StaticScreenProps } from "@react-navigation/native";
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
import { useOrder } from "@/lib/orders/order";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";
import { OrderStatus } from "./OrderStatus";

function PaymentSkeleton() {
  return (
    <Stack>
      <Card>
        <Stack align="center" gap="lg">
          <Skeleton width={120} height={120} radius={60} />
          <Skeleton width="70%" height={24} />
          <Skeleton />
          <Skeleton width="60%" />
        </Stack>
      </Card>
      <RowSkeletons rowCount={1} />
    </Stack>
  );
}

export function PaymentPage({ route }: StaticScreenProps<{ orderId: string }>) {
  const { t } = useTranslation();
  const openWallet = useOpenWallet();
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      // The banner says that tickets are available, which this order's may not be yet.
      hasOfflineBanner={false}
      header={<ScreenHeader title={t("payment.title")} />}
    >
      <ScrollContent>
        <QueryView query={query} skeleton={<PaymentSkeleton />}>
          {(order) =>
            order ? (
              <OrderStatus key={order.id} order={order} query={query} />
            ) : (
              <StateCard
                icon={SearchX}
                tone="neutral"
                title={t("payment.unknownTitle")}
                message={t("payment.unknownMessage")}
                action={{
                  label: t("common.openWallet"),
                  onPress: () => openWallet("upcoming"),
                }}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
