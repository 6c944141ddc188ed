import { useNavigation } from "@react-navigation/native";
import type { DashboardCompetition } from "@tamani/domain";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { DashboardList } from "@/components/DashboardList";
import { DashboardDraftRow, DashboardRow } from "@/components/DashboardRow";
import { useOrganizerCompetitions } from "@/lib/competitionEditing/dashboard";
import { useFormat } from "@/lib/format";
import { useCompetitionPhase } from "@/lib/voting/phase";

const PHASE_TONES = {
  upcoming: "brand",
  open: "success",
  provisional: "warning",
  final: "neutral",
  cancelled: "error",
} as const;

function CompetitionRow({ competition }: { competition: DashboardCompetition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const phase = useCompetitionPhase(competition);
  const { id: competitionId, startsAt, endsAt, timeZone } = competition;

  function formatDate(): string {
    if (phase === "upcoming")
      return t("competitionEditing.dashboard.opensOn", {
        time: formatTime(startsAt, timeZone, "shortDateTime"),
      });
    if (phase === "open")
      return t("competitionEditing.dashboard.closesOn", {
        time: formatTime(endsAt, timeZone, "shortDateTime"),
      });
    return `${formatTime(startsAt, timeZone, "dayAndMonth")} – ${formatTime(endsAt, timeZone, "dateWithYear")}`;
  }

  return (
    <DashboardRow
      imageId={competition.coverImageId}
      title={competition.name}
      dateText={formatDate()}
      status={{ tone: PHASE_TONES[phase], label: t(`voting.phases.${phase}`) }}
      soldText={t("voting.voteCount", { count: competition.soldCount })}
      netXof={competition.netXof}
      onPress={() => navigation.navigate("CompetitionWorkspace", { competitionId })}
    />
  );
}

export function OrganizerCompetitions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DashboardList
      query={useOrganizerCompetitions()}
      createLabel={t("competitionEditing.dashboard.create")}
      onCreate={() => navigation.navigate("CompetitionEditor", {})}
      emptyState={{
        icon: Trophy,
        title: t("competitionEditing.dashboard.emptyTitle"),
        message: t("competitionEditing.dashboard.emptyMessage"),
      }}
      renderEntry={(entry) =>
        entry.status === "draft" ? (
          <DashboardDraftRow
            imageId={entry.coverImageId}
            title={entry.name || t("competitionEditing.dashboard.untitled")}
            onPress={() => navigation.navigate("CompetitionEditor", { competitionId: entry.id })}
          />
        ) : (
          <CompetitionRow competition={entry} />
        )
      }
    />
  );
}
