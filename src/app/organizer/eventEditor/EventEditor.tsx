import { StackActions } from "@react-navigation/native";
import { eventFormSchema, type EventForm, type TicketTypeStock } from "@tamani/domain";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EditorScreen } from "@/components/EditorScreen";
import { Notice } from "@/components/Notice";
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
  const form = useEventForm(storedForm, stocks);
  const { control } = form;
  const ticketTypeCount = useWatch({
    control,
    name: "ticketTypes",
    compute: ({ length }) => length,
  });
  return (
    <EditorScreen
      section="eventEditing"
      status={status}
      form={form}
      draftSchema={eventFormSchema}
      invalidFieldLabels={getInvalidFieldLabels(t, form.formState.errors, ticketTypeCount)}
      requestKey={{ eventId }}
      saveDraft={useSaveEventDraft()}
      publish={usePublishEvent()}
      deleteDraft={useDeleteEventDraft()}
      workspaceAction={StackActions.popTo("EventWorkspace", { eventId })}
    >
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
    </EditorScreen>
  );
}
