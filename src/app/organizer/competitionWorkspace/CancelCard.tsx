import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CancellationForm } from "@/components/CancellationForm";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import {
  useCancelCompetition,
  useCompetitionCancellationPreview,
} from "@/lib/competitionEditing/editing";

/** Mounted while the sheet is open, so that each opening loads fresh figures. */
function CancelForm({ competitionId, onClose }: { competitionId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useCompetitionCancellationPreview(competitionId);
  const figures = data && {
    count: data.paidOrderCount,
    pendingCount: data.pendingOrderCount,
    refundXof: data.refundXof,
  };
  return (
    <CancellationForm
      section="competitionEditing"
      countLabel={t("competitionEditing.cancel.orders")}
      preview={{ data: figures, error, refetch }}
      mutation={useCancelCompetition()}
      request={{ competitionId }}
      onClose={onClose}
    />
  );
}

export function CancelCard({ competitionId }: { competitionId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <Card isFlush>
      <ListRow
        icon={Ban}
        tone="error"
        title={t("competitionEditing.cancel.open")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t("competitionEditing.cancel.title")} isOpen={isOpen} onClose={closeSheet}>
        <CancelForm competitionId={competitionId} onClose={closeSheet} />
      </Sheet>
    </Card>
  );
}
