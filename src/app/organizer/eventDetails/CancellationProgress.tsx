import type { EventJobProgress } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { CancellationProgressCard } from "@/components/CancellationProgressCard";
import { QueryView } from "@/components/QueryView";
import { RowSkeletons } from "@/components/Skeleton";
import { useEventJobProgress } from "@/lib/eventEditing/cancellation";

function ProgressCard({ phase, ticketCount, processedCount }: EventJobProgress) {
  const { t } = useTranslation();
  // The job covers every ticket twice: by its order, then by itself.
  const value = (phase === "tickets" ? ticketCount : 0) + Math.min(processedCount, ticketCount);
  return (
    <CancellationProgressCard
      isDone={phase === "done"}
      value={value}
      maxValue={2 * ticketCount}
      message={t(`eventEditing.progress.${phase}`)}
    />
  );
}

export function CancellationProgress({ eventId }: { eventId: string }) {
  return (
    <QueryView query={useEventJobProgress(eventId)} skeleton={<RowSkeletons rowCount={1} />}>
      {(progress) => <ProgressCard {...progress} />}
    </QueryView>
  );
}
