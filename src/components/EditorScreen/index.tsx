import { StackActions, type NavigationAction } from "@react-navigation/native";
import type { UseMutationResult } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useToast } from "@/contexts/toast";
import { playHaptic } from "@/services/haptics";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { ScrollContent } from "../ScrollContent";
import { DeleteDraftButton } from "./DeleteDraftButton";
import { EditorFooter } from "./EditorFooter";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import { useFormBackup } from "./useFormBackup";

interface EditorScreenProps<Values extends FieldValues, Key> {
  /** The locale section of the titles and of the message after publishing. */
  section: "eventEditing" | "competitionEditing";
  status: "new" | "draft" | "published";
  form: UseFormReturn<Values>;
  /** Accepts an incomplete form. */
  draftSchema: z.ZodType<Values>;
  invalidFieldLabels: string[];
  /** Identifies the event or competition in each request. */
  requestKey: Key;
  saveDraft: UseMutationResult<object, Error, Key & { form: Values }>;
  publish: UseMutationResult<object, Error, Key & { form: Values }>;
  deleteDraft: UseMutationResult<object, Error, Key>;
  /** Dispatched after publishing. */
  workspaceAction: NavigationAction;
  children: ReactNode;
}

const playErrorHaptic = () => playHaptic("error");

/** The frame of an editor: it saves, publishes and deletes the form that `children` fill. */
export function EditorScreen<Values extends FieldValues, Key extends Record<string, string>>({
  section,
  status,
  form,
  draftSchema,
  invalidFieldLabels,
  requestKey,
  saveDraft,
  publish,
  deleteDraft,
  workspaceAction,
  children,
}: EditorScreenProps<Values, Key>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [hasSavedDraft, setHasSavedDraft] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const currentStatus = status === "new" && hasSavedDraft ? "draft" : status;
  const isPublished = status === "published";
  // A form that the server does not hold gets another id each time it opens.
  const formId = currentStatus === "new" ? section : Object.values(requestKey).join("/");
  const isRestored = useFormBackup(formId, form, draftSchema);

  function confirmDraft(savedValues: Values) {
    form.reset(savedValues, { keepValues: true });
    setHasSavedDraft(true);
    playHaptic("success");
    showToast(t("eventEditing.toasts.draftSaved"));
  }

  function submitDraft() {
    // A copy, because the form keeps changing its own values while the request is under way.
    const values = draftSchema.parse(form.getValues());
    publish.reset();
    saveDraft.mutate(
      { ...requestKey, form: values },
      { onSuccess: () => confirmDraft(values), onError: playErrorHaptic },
    );
  }

  function openWorkspace() {
    playHaptic("success");
    showToast(t(isPublished ? "eventEditing.toasts.updated" : `${section}.toasts.published`));
    setExitAction(workspaceAction);
  }

  function submitForm(values: Values) {
    saveDraft.reset();
    publish.mutate(
      { ...requestKey, form: values },
      { onSuccess: openWorkspace, onError: playErrorHaptic },
    );
  }

  const deleteButton = currentStatus === "draft" && (
    <DeleteDraftButton
      mutation={deleteDraft}
      request={requestKey}
      onDeleted={() => setExitAction(StackActions.popTo("Dashboard"))}
    />
  );
  const footer = (
    <EditorFooter
      invalidFieldLabels={invalidFieldLabels}
      error={saveDraft.error ?? publish.error}
      saveDraft={isPublished ? undefined : { onPress: submitDraft, isLoading: saveDraft.isPending }}
      publish={{
        onPress: form.handleSubmit(submitForm, playErrorHaptic),
        isLoading: publish.isPending,
      }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t(`${section}.titles.${currentStatus}`)} accessory={deleteButton} />
      }
      footer={footer}
      hasOfflineBanner={false}
    >
      <ScrollContent>
        {isRestored && !hasSavedDraft && (
          <Notice tone="info" icon={History} message={t("eventEditing.restored")} />
        )}
        {children}
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} exitAction={exitAction} />
    </Screen>
  );
}
