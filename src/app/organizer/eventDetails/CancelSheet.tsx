import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { ErrorNotice } from "@/components/ErrorNotice";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { useCancelEvent, useCancellationPreview } from "@/lib/eventEditing/cancellation";
import { useFormat } from "@/lib/format";

interface CancelSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Mounted while the sheet is open, so that each opening loads fresh figures. */
function CancelForm({ eventId, onClose }: Omit<CancelSheetProps, "isOpen">) {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormat();
  const preview = useCancellationPreview(eventId);
  const cancel = useCancelEvent();
  return (
    <>
      <Text color="secondaryText">{t("eventEditing.cancel.message")}</Text>
      <QueryView query={preview} skeleton={<Skeleton height={86} radius={RADII.card} />}>
        {({ holderCount, refundXof, pendingCount }) => (
          <Card>
            <DetailRow
              label={t("eventEditing.cancel.holders")}
              value={formatInteger(holderCount)}
            />
            <DetailRow label={t("eventEditing.cancel.refunds")} value={formatAmount(refundXof)} />
            {pendingCount > 0 && (
              <Text variant="caption" color="secondaryText">
                {t("eventEditing.cancel.pending", { count: pendingCount })}
              </Text>
            )}
          </Card>
        )}
      </QueryView>
      <ErrorNotice error={cancel.error} />
      <Button
        variant="destructive"
        label={t("eventEditing.cancel.confirm")}
        isDisabled={preview.data === undefined}
        isLoading={cancel.isPending}
        onPress={() => cancel.mutate({ eventId }, { onSuccess: onClose })}
      />
      <Button variant="secondary" label={t("eventEditing.cancel.keep")} onPress={onClose} />
    </>
  );
}

export function CancelSheet({ eventId, isOpen, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("eventEditing.cancel.title")} isOpen={isOpen} onClose={onClose}>
      <CancelForm eventId={eventId} onClose={onClose} />
    </Sheet>
  );
}
