import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconButton } from "@/components/IconButton";
import { useDeleteEventDraft } from "@/lib/eventEditing/eventForm";

interface DeleteDraftButtonProps {
  eventId: string;
  onDeleted: () => void;
}

export function DeleteDraftButton({ eventId, onDeleted }: DeleteDraftButtonProps) {
  const { t } = useTranslation();
  const deleteDraft = useDeleteEventDraft();
  const [isOpen, setIsOpen] = useState(false);

  function finishDeletion() {
    setIsOpen(false);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="error"
        label={t("eventEditing.deleteDraft.open")}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        title={t("eventEditing.deleteDraft.title")}
        message={t("eventEditing.deleteDraft.message")}
        isOpen={isOpen}
        error={deleteDraft.error}
        action={{
          label: t("eventEditing.deleteDraft.confirm"),
          isLoading: deleteDraft.isPending,
          onPress: () => deleteDraft.mutate({ eventId }, { onSuccess: finishDeletion }),
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
