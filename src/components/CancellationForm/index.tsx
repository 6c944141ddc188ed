import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { RADII } from "@/constants/layout";
import { useFormat } from "@/lib/format";
import { Button } from "../Button";
import { Card } from "../Card";
import { DetailRow } from "../DetailRow";
import { ErrorNotice } from "../ErrorNotice";
import { QueryView, type QueryState } from "../QueryView";
import { Skeleton } from "../Skeleton";
import { Text } from "../Text";

interface CancellationFormProps<Request> {
  /** The locale section whose `cancel` texts are shown. */
  section: "eventEditing" | "competitionEditing";
  countLabel: string;
  preview: QueryState<{ count: number; pendingCount: number; refundXof: number }>;
  mutation: UseMutationResult<object, Error, Request>;
  request: Request;
  onClose: () => void;
}

/** The content of a cancellation sheet. It cannot be confirmed until its figures have loaded. */
export function CancellationForm<Request>({
  section,
  countLabel,
  preview,
  mutation,
  request,
  onClose,
}: CancellationFormProps<Request>) {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormat();
  return (
    <>
      <Text color="secondaryText">{t(`${section}.cancel.message`)}</Text>
      <QueryView query={preview} skeleton={<Skeleton height={86} radius={RADII.card} />}>
        {({ count, refundXof, pendingCount }) => (
          <Card>
            <DetailRow label={countLabel} value={formatInteger(count)} />
            <DetailRow label={t("eventEditing.cancel.refunds")} value={formatAmount(refundXof)} />
            {pendingCount > 0 && (
              <Text variant="caption" color="secondaryText">
                {t(`${section}.cancel.pending`, { count: pendingCount })}
              </Text>
            )}
          </Card>
        )}
      </QueryView>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="destructive"
        label={t("eventEditing.cancel.confirm")}
        isDisabled={preview.data === undefined}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(request, { onSuccess: onClose })}
      />
      <Button variant="secondary" label={t(`${section}.cancel.keep`)} onPress={onClose} />
    </>
  );
}
