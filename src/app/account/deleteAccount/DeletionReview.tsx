import { useFocusEffect } from "@react-navigation/native";
import { getErrorCode } from "@tamani/domain";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import type { Member } from "@/contexts/session";
import { useDeletionPreview, type useDeleteAccount } from "@/lib/account/deleteAccount";
import { useIsOnline } from "@/lib/network";
import { DeletionSkeleton, DeletionSummary } from "./DeletionSummary";
import { OpenSales } from "./OpenSales";

interface DeletionReviewProps {
  member: Member;
  deletion: ReturnType<typeof useDeleteAccount>;
}

export function DeletionReview({ member, deletion }: DeletionReviewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useDeletionPreview();
  const { data: preview, refetch } = query;
  const [isConfirming, setIsConfirming] = useState(false);
  const isAllowed = preview?.openSales.length === 0;
  const ticketCount = preview?.upcomingTicketCount ?? 0;
  const isOutcomeUnknown = getErrorCode(deletion.error) === "NETWORK";

  // The organizer may come back from cancelling an event.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function closeSheet() {
    if (deletion.isPending) return;
    deletion.reset();
    setIsConfirming(false);
  }

  return (
    <Screen header={<ScreenHeader title={t("accountDeletion.title")} />}>
      {preview && !isAllowed ? (
        <OpenSales sales={preview.openSales} onRefresh={refetch} />
      ) : (
        <ScrollContent onRefresh={refetch}>
          <QueryView query={query} skeleton={<DeletionSkeleton />}>
            {(data) => (
              <>
                <DeletionSummary preview={data} isOrganizer={member.isOrganizer} />
                <Button
                  variant="destructive"
                  icon={Trash}
                  label={t("accountDeletion.title")}
                  isDisabled={!isOnline}
                  onPress={() => setIsConfirming(true)}
                />
              </>
            )}
          </QueryView>
        </ScrollContent>
      )}
      <ConfirmSheet
        title={t("accountDeletion.confirmTitle")}
        message={t("accountDeletion.confirmMessage")}
        isOpen={isConfirming}
        onClose={closeSheet}
        closeLabel={t("accountDeletion.keep")}
        error={isOutcomeUnknown ? null : deletion.error}
        action={{
          label: t("accountDeletion.confirm"),
          isLoading: deletion.isPending,
          isDisabled: !isAllowed,
          onPress: () => deletion.mutate({ userId: member.id, displayedTicketCount: ticketCount }),
        }}
      >
        <Text weight="bold">{member.email ?? member.displayName}</Text>
        {ticketCount > 0 && (
          <Text weight="semibold" color="error">
            {t("accountDeletion.tickets", { count: ticketCount })}
          </Text>
        )}
        {deletion.isAppleLinked && (
          <Text variant="metadata" color="secondaryText">
            {t("accountDeletion.applePrompt")}
          </Text>
        )}
        {isOutcomeUnknown && (
          <Notice tone="warning" message={t("accountDeletion.unknownOutcome")} />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
