import { exportVotesContract, type Competition } from "@tamani/domain";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CsvExportStatus } from "@/components/CsvExportStatus";
import { Text } from "@/components/Text";
import { useSettings } from "@/contexts/settings";
import { useCsvExport } from "@/lib/csvExport";
import { useIsOnline } from "@/lib/network";

export function ExportCard({ competition: { id, name } }: { competition: Competition }) {
  const { t } = useTranslation();
  const { locale } = useSettings();
  const isOnline = useIsOnline();
  const csvExport = useCsvExport(
    exportVotesContract,
    { competitionId: id, locale },
    t("voting.ledger.export.fileName", { name }),
  );
  return (
    <Card title={t("voting.ledger.export.title")}>
      <Text variant="metadata" color="secondaryText">
        {t("voting.ledger.export.message")}
      </Text>
      <CsvExportStatus csvExport={csvExport} />
      {!csvExport.isPending && (
        <Button
          variant="secondary"
          icon={Download}
          label={t("voting.ledger.export.start")}
          isDisabled={!isOnline}
          onPress={csvExport.start}
        />
      )}
    </Card>
  );
}
