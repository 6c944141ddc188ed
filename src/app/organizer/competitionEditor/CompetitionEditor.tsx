import { StackActions, type NavigationAction } from "@react-navigation/native";
import { competitionFormSchema, type CompetitionForm } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDraftButton } from "@/components/DeleteDraftButton";
import { EditorFooter } from "@/components/EditorFooter";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useToast } from "@/contexts/toast";
import {
  useDeleteCompetitionDraft,
  usePublishCompetition,
  useSaveCompetitionDraft,
} from "@/lib/competitionEditing/editing";
import { ContestantsCard } from "./ContestantsCard";
import { getInvalidFieldLabels, useCompetitionForm } from "./form";
import { LockedCards } from "./LockedCards";
import { OverviewCard } from "./OverviewCard";
import { ScheduleCard } from "./ScheduleCard";
import { VotePacksCard } from "./VotePacksCard";

interface CompetitionEditorProps {
  competitionId: string;
  status: "new" | "draft" | "published" | "locked";
  /** What the server holds. Its first value fills the fields. */
  storedForm: CompetitionForm;
}

export function CompetitionEditor({ competitionId, status, storedForm }: CompetitionEditorProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isLocked = status === "locked";
  const isPublished = isLocked || status === "published";
  const form = useCompetitionForm(storedForm, isLocked);
  const saveDraft = useSaveCompetitionDraft();
  const deleteDraft = useDeleteCompetitionDraft();
  const publish = usePublishCompetition();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const [hasSavedDraft, setHasSavedDraft] = useState(false);
  const currentStatus = status === "new" && hasSavedDraft ? "draft" : status;

  function finishDraft(savedValues: CompetitionForm) {
    form.reset(savedValues, { keepValues: true });
    setHasSavedDraft(true);
    showToast(t("eventEditing.toasts.draftSaved"));
  }

  function submitDraft() {
    // A copy, because the form keeps changing its own values while the request is under way.
    const values = competitionFormSchema.parse(form.getValues());
    publish.reset();
    saveDraft.mutate({ competitionId, form: values }, { onSuccess: () => finishDraft(values) });
  }

  function openWorkspace() {
    showToast(t(isPublished ? "eventEditing.toasts.updated" : "competitionEditing.published"));
    setExitAction(StackActions.popTo("CompetitionWorkspace", { competitionId }));
  }

  function submitCompetition(values: CompetitionForm) {
    saveDraft.reset();
    publish.mutate({ competitionId, form: values }, { onSuccess: openWorkspace });
  }

  const deleteButton = currentStatus === "draft" && (
    <DeleteDraftButton
      mutation={deleteDraft}
      request={{ competitionId }}
      onDeleted={() => setExitAction(StackActions.popTo("Dashboard"))}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`competitionEditing.titles.${currentStatus}`)}
          accessory={deleteButton}
        />
      }
      footer={
        <EditorFooter
          invalidFieldLabels={getInvalidFieldLabels(t, form.formState.errors, form.getValues())}
          error={saveDraft.error ?? publish.error}
          publish={{
            label: t(`eventEditing.footer.${isPublished ? "saveChanges" : "publish"}`),
            isLoading: publish.isPending,
            onPress: form.handleSubmit(submitCompetition),
          }}
          saveDraft={
            isPublished ? undefined : { onPress: submitDraft, isLoading: saveDraft.isPending }
          }
        />
      }
    >
      <ScrollContent>
        {isLocked && (
          <Notice
            tone="warning"
            icon={Lock}
            title={t("competitionEditing.lock.title")}
            message={t("competitionEditing.lock.message")}
          />
        )}
        <OverviewCard control={form.control} />
        {isLocked ? (
          <LockedCards form={storedForm} />
        ) : (
          <>
            <ScheduleCard form={form} />
            <ContestantsCard control={form.control} />
            <VotePacksCard control={form.control} />
          </>
        )}
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} exitAction={exitAction} />
    </Screen>
  );
}
