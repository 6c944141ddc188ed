import { StackActions, type NavigationAction } from "@react-navigation/native";
import { eventFormSchema, type EventForm, type TicketTypeStock } from "@tamani/domain";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useWatch } from "react-hook-form";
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
  useDeleteEventDraft,
  usePublishEvent,
  useSaveEventDraft,
} from "@/lib/eventEditing/eventForm";
import { ArtistsCard } from "./ArtistsCard";
import { useEventForm } from "./form";
import { getInvalidFieldLabels } from "./invalidFields";
import { LocationCard } from "./LocationCard";
import { OverviewCard } from "./OverviewCard";
import { ScheduleCard } from "./ScheduleCard";
import { TicketTypeList } from "./TicketTypeList";

interface EventEditorProps {
  eventId: string;
  status: "new" | "draft" | "published";
  /** What the server holds. Only its first value fills the fields. */
  storedForm: EventForm;
  stocks: TicketTypeStock[];
}

export function EventEditor({ eventId, status, storedForm, stocks }: EventEditorProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useEventForm(storedForm, stocks);
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const ticketTypeCount = useWatch({
    control,
    name: "ticketTypes",
    compute: ({ length }) => length,
  });
  const saveDraft = useSaveEventDraft();
  const deleteDraft = useDeleteEventDraft();
  const publish = usePublishEvent();
  const [hasSavedDraft, setHasSavedDraft] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const currentStatus = status === "new" && hasSavedDraft ? "draft" : status;
  const isPublished = status === "published";

  function submitDraft() {
    // A copy, because the form keeps changing its own values while the request is under way.
    const values = eventFormSchema.parse(form.getValues());
    publish.reset();
    saveDraft.mutate(
      { eventId, form: values },
      {
        onSuccess() {
          form.reset(values, { keepValues: true });
          setHasSavedDraft(true);
          showToast(t("eventEditing.toasts.draftSaved"));
        },
      },
    );
  }

  function submitEvent(values: EventForm) {
    saveDraft.reset();
    publish.mutate(
      { eventId, form: values },
      {
        onSuccess() {
          showToast(
            t(isPublished ? "eventEditing.toasts.updated" : "eventEditing.toasts.published"),
          );
          setExitAction(StackActions.popTo("EventWorkspace", { eventId }, { merge: true }));
        },
      },
    );
  }

  const invalidFieldLabels = getInvalidFieldLabels(t, errors, ticketTypeCount);
  const deleteButton = currentStatus === "draft" && (
    <DeleteDraftButton
      mutation={deleteDraft}
      request={{ eventId }}
      onDeleted={() => setExitAction(StackActions.popTo("Dashboard"))}
    />
  );
  const footer = (
    <EditorFooter
      invalidFieldLabels={invalidFieldLabels}
      error={saveDraft.error ?? publish.error}
      saveDraft={isPublished ? undefined : { onPress: submitDraft, isLoading: saveDraft.isPending }}
      publish={{
        label: t(isPublished ? "eventEditing.footer.saveChanges" : "eventEditing.footer.publish"),
        onPress: form.handleSubmit(submitEvent),
        isLoading: publish.isPending,
      }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t(`eventEditing.titles.${currentStatus}`)} accessory={deleteButton} />
      }
      footer={footer}
    >
      <ScrollContent>
        {stocks.some(({ allocatedCount }) => allocatedCount > 0) && (
          <Notice tone="warning" icon={MessageSquareText} message={t("eventEditing.salesNotice")} />
        )}
        <OverviewCard control={control} />
        <ArtistsCard control={control} />
        <LocationCard form={form} />
        <ScheduleCard control={control} />
        <TicketTypeList
          control={control}
          stocks={stocks}
          storedTicketTypes={storedForm.ticketTypes}
        />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={isDirty} exitAction={exitAction} />
    </Screen>
  );
}
