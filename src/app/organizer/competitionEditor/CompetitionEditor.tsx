import { StackActions } from "@react-navigation/native";
import { competitionFormSchema, type CompetitionForm } from "@tamani/domain";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { EditorScreen } from "@/components/EditorScreen";
import { Notice } from "@/components/Notice";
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
  const isLocked = status === "locked";
  const form = useCompetitionForm(storedForm, isLocked);
  return (
    <EditorScreen
      section="competitionEditing"
      status={isLocked ? "published" : status}
      form={form}
      draftSchema={competitionFormSchema}
      invalidFieldLabels={getInvalidFieldLabels(t, form.formState.errors, form.getValues())}
      requestKey={{ competitionId }}
      saveDraft={useSaveCompetitionDraft()}
      publish={usePublishCompetition()}
      deleteDraft={useDeleteCompetitionDraft()}
      workspaceAction={StackActions.popTo("CompetitionWorkspace", { competitionId })}
    >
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
    </EditorScreen>
  );
}
