import type { EventJobProgress } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { ProgressBar } from "@/components/ProgressBar";
import { QueryView } from "@/components/QueryView";
import { RowSkeletons } from "@/components/Skeleton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useEventJobProgress } from "@/lib/eventEditing/cancellation";

function ProgressCard({ phase, ticketCount, processedCount }: EventJobProgress) {
  const { t } = useTranslation();
  const isDone = phase === "done";
  const title = t(isDone ? "eventEditing.progress.doneTitle" : "eventEditing.progress.title");
  // The job covers every ticket twice: by its order, then by itself.
  const value = (phase === "tickets" ? ticketCount : 0) + Math.min(processedCount, ticketCount);
  return (
    <Card aria-live="polite" borderColor={isDone ? undefined : "warningFill"}>
      <Row gap="md">
        <IconBadge icon={isDone ? CircleCheck : Hourglass} tone={isDone ? "success" : "warning"} />
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      {!isDone && <ProgressBar label={title} value={value} maxValue={2 * ticketCount} />}
      <Text variant="metadata" color="secondaryText">
        {t(`eventEditing.progress.${phase}`)}
      </Text>
    </Card>
  );
}

export function CancellationProgress({ eventId }: { eventId: string }) {
  return (
    <QueryView query={useEventJobProgress(eventId)} skeleton={<RowSkeletons rowCount={1} />}>
      {(progress) => <ProgressCard {...progress} />}
    </QueryView>
  );
}
