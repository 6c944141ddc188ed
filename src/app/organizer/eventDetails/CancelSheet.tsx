import { useTranslation } from "react-i18next";
import { CancellationForm } from "@/components/CancellationForm";
import { Sheet } from "@/components/Sheet";
import { useCancelEvent, useCancellationPreview } from "@/lib/eventEditing/cancellation";

interface CancelSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Mounted while the sheet is open, so that each opening loads fresh figures. */
function CancelForm({ eventId, onClose }: Omit<CancelSheetProps, "isOpen">) {
  const { t } = useTranslation();
  const { data, error, refetch } = useCancellationPreview(eventId);
  return (
    <CancellationForm
      section="eventEditing"
      countLabel={t("eventEditing.cancel.holders")}
      preview={{ data: data && { ...data, count: data.holderCount }, error, refetch }}
      mutation={useCancelEvent()}
      request={{ eventId }}
      onClose={onClose}
    />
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
