import { useTranslation } from "react-i18next";
import type { CsvExport } from "@/lib/csvExport";
import { useFormat } from "@/lib/format";
import { Button } from "../Button";
import { Card } from "../Card";
import { Notice } from "../Notice";
import { ProgressBar } from "../ProgressBar";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

/** The progress or the failure of an export; nothing while it is idle. */
export function CsvExportStatus({ csvExport }: { csvExport: CsvExport }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { progress, isPending, error, start, cancel } = csvExport;

  if (error) {
    return (
      <Notice
        tone="error"
        title={t("workspace.export.failed")}
        message={formatError(error)}
        action={{ label: t("workspace.export.resume"), onPress: start }}
      />
    );
  }
  if (!isPending) return null;
  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <Text weight="semibold">{t("workspace.export.running")}</Text>
          <Text variant="metadata" color="secondaryText" isTabular aria-live="polite">
            {progress.rowCount === 0
              ? t("workspace.export.preparing")
              : t("workspace.export.progress", progress)}
          </Text>
        </Stack>
        <Button variant="link" isCompact label={t("common.cancel")} onPress={cancel} />
      </Row>
      <ProgressBar
        label={t("workspace.export.running")}
        value={progress.rowCount}
        maxValue={progress.totalRowCount}
      />
    </Card>
  );
}
