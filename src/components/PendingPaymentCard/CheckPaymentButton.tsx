import { useMutation } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { useToast } from "@/contexts/toast";
import { useFormat } from "@/lib/format";
import { useIsOnline } from "@/lib/network";
import type { OrderQuery } from "@/lib/orders/order";
import { Button } from "../Button";

/** Has the server ask the operator now, and says so when nothing has changed. */
export function CheckPaymentButton({ query }: { query: OrderQuery }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const check = useMutation({
    mutationFn: async () => {
      const { data } = await query.refetch({ throwOnError: true });
      if (data?.order.status === query.data?.status) showToast(t("payment.notConfirmed"));
    },
    onError: (error) => showToast(formatError(error)),
  });
  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      label={t("payment.alreadyPaid")}
      isLoading={check.isPending}
      isDisabled={!isOnline}
      onPress={() => check.mutate()}
    />
  );
}
