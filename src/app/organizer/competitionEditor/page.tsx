import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSkeleton, NotOrganizerScreen, StateScreen } from "@/components/EditorStates";
import { QueryView } from "@/components/QueryView";
import { StateCard } from "@/components/StateCard";
import { useMember } from "@/contexts/session";
import { useStoredCompetitionForm } from "@/lib/competitionEditing/editing";
import { CompetitionEditor } from "./CompetitionEditor";
import { createEmptyForm } from "./form";

function NewCompetitionEditor() {
  const [competitionId] = useState(randomUUID);
  const [form] = useState(createEmptyForm);
  return <CompetitionEditor competitionId={competitionId} status="new" storedForm={form} />;
}

function StoredCompetitionEditor({ competitionId }: { competitionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useStoredCompetitionForm(competitionId);
  const { data } = query;
  if (data && data.status !== "ended" && data.status !== "cancelled")
    return (
      <CompetitionEditor
        competitionId={competitionId}
        status={data.status}
        storedForm={data.form}
      />
    );

  const openWorkspace = () =>
    navigation.dispatch(StackActions.popTo("CompetitionWorkspace", { competitionId }));
  return (
    <StateScreen title={t("competitionEditing.titles.published")}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {({ status }) => (
          <StateCard
            icon={Lock}
            title={t("competitionEditing.notEditable")}
            message={t(`errors.COMPETITION_${status === "ended" ? "ALREADY_ENDED" : "CANCELLED"}`)}
            action={{ label: t("eventEditing.closed.action"), onPress: openWorkspace }}
          />
        )}
      </QueryView>
    </StateScreen>
  );
}

/** Without `competitionId` it creates a competition; with it, it edits a draft or a published one. */
export function CompetitionEditorPage({
  route,
}: StaticScreenProps<{ competitionId?: string } | undefined>) {
  const { t } = useTranslation();
  const competitionId = route.params?.competitionId;
  if (!useMember()?.isOrganizer)
    return (
      <NotOrganizerScreen
        title={t("competitionEditing.titles.new")}
        message={t("competitionEditing.notOrganizer")}
      />
    );
  if (!competitionId) return <NewCompetitionEditor />;
  return <StoredCompetitionEditor key={competitionId} competitionId={competitionId} />;
}
