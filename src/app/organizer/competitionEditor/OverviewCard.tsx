import { COMPETITION_TEXT_LENGTHS, type CompetitionForm } from "@tamani/domain";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ImageField } from "@/components/ImageField";
import { TextField } from "@/components/TextField";
import { LinkedEventField } from "./LinkedEventField";

export function OverviewCard({ control }: { control: Control<CompetitionForm> }) {
  const { t } = useTranslation();
  const { field: cover } = useController({ control, name: "coverImageId" });
  const { field: linkedEvent } = useController({ control, name: "eventId" });
  return (
    <Card title={t("eventEditing.sections.overview")}>
      <ImageField
        label={t("eventEditing.fields.cover")}
        value={cover.value}
        onChange={cover.onChange}
      />
      {(["name", "description"] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`competitionEditing.fields.${name}`)}
          placeholder={t(`competitionEditing.placeholders.${name}`)}
          maxLength={COMPETITION_TEXT_LENGTHS[name]}
          multiline={name === "description"}
        />
      ))}
      <LinkedEventField value={linkedEvent.value} onChange={linkedEvent.onChange} />
    </Card>
  );
}
