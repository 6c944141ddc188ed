import type { DeletionPreview } from "@tamani/domain";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Heart from "lucide-react-native/icons/heart";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScanLine from "lucide-react-native/icons/scan-line";
import Smartphone from "lucide-react-native/icons/smartphone";
import TicketIcon from "lucide-react-native/icons/ticket";
import TicketX from "lucide-react-native/icons/ticket-x";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { useOpenWallet } from "@/lib/wallet/walletNavigation";

const DELETED_ITEMS = [
  { name: "profile", icon: UserRound },
  { name: "tickets", icon: TicketIcon },
  { name: "favorites", icon: Heart },
  { name: "organizer", icon: ScanLine },
] as const;

function UpcomingTicketsCard({ count }: { count: number }) {
  const { t } = useTranslation();
  const openWallet = useOpenWallet();
  return (
    <Card borderColor="error">
      <Row gap="md">
        <IconBadge icon={TicketX} tone="error" size={48} />
        <Text role="heading" variant="cardTitle">
          {t("accountDeletion.tickets", { count })}
        </Text>
      </Row>
      <Text variant="metadata" color="secondaryText">
        {t("accountDeletion.ticketsMessage")}
      </Text>
      <Button
        variant="secondary"
        isCompact
        label={t("common.openWallet")}
        onPress={() => openWallet("upcoming")}
      />
    </Card>
  );
}

interface DeletionSummaryProps {
  preview: DeletionPreview;
  isOrganizer: boolean;
}

export function DeletionSummary({ preview, isOrganizer }: DeletionSummaryProps) {
  const { t } = useTranslation();
  return (
    <>
      {preview.upcomingTicketCount > 0 && (
        <UpcomingTicketsCard count={preview.upcomingTicketCount} />
      )}
      {preview.hasPendingTicketOrder && (
        <Notice tone="warning" message={t("accountDeletion.pendingOrder")} />
      )}
      <Card title={t("accountDeletion.deletedTitle")}>
        {DELETED_ITEMS.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <IconBadge icon={icon} size={36} />
            <Text>{t(`accountDeletion.deleted.${name}`)}</Text>
          </Row>
        ))}
      </Card>
      <Card title={t("accountDeletion.keptTitle")}>
        <InfoRow icon={ReceiptText} text={t("accountDeletion.kept.orders")} />
        <InfoRow icon={Smartphone} text={t("accountDeletion.kept.phone")} />
        {isOrganizer && (
          <InfoRow icon={CalendarCheck} text={t("accountDeletion.kept.publications")} />
        )}
      </Card>
    </>
  );
}

export function DeletionSkeleton() {
  return (
    <Stack>
      <Card>
        <Skeleton width="50%" height={20} />
        {DELETED_ITEMS.map(({ name }) => (
          <Row key={name} gap="md">
            <Skeleton width={36} height={36} radius={RADII.pill} />
            <Skeleton width="65%" />
          </Row>
        ))}
      </Card>
      <Card>
        <Skeleton width="50%" height={20} />
        <Skeleton />
        <Skeleton width="80%" />
      </Card>
    </Stack>
  );
}
