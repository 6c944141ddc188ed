import type { UseMutationResult } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../ConfirmSheet";
import { IconButton } from "../IconButton";

interface DeleteDraftButtonProps<Request> {
  mutation: UseMutationResult<object, Error, Request>;
  request: Request;
  onDeleted: () => void;
}

/** A header button that asks, then deletes the draft. */
export function DeleteDraftButton<Request>({
  mutation,
  request,
  onDeleted,
}: DeleteDraftButtonProps<Request>) {
  const { t } = useTranslation();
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
        error={mutation.error}
        action={{
          label: t("eventEditing.deleteDraft.confirm"),
          isLoading: mutation.isPending,
          onPress: () => mutation.mutate(request, { onSuccess: finishDeletion }),
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
