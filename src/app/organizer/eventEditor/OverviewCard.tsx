import { categorySchema, EVENT_TEXT_LENGTHS, type EventForm } from "@tamani/domain";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { CATEGORY_ICONS } from "@/components/EventCard/categoryIcons";
import { Field } from "@/components/Field";
import { ImageField } from "@/components/ImageField";
import { TextField } from "@/components/TextField";

export function OverviewCard({ control }: { control: Control<EventForm> }) {
  const { t } = useTranslation();
  const cover = useController({ control, name: "coverImageId" });
  const category = useController({ control, name: "category" });
  const categoryOptions = categorySchema.options.map((value) => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <Card title={t("eventEditing.sections.overview")}>
      <ImageField
        label={t("eventEditing.fields.cover")}
        value={cover.field.value}
        onChange={cover.field.onChange}
      />
      <TextField
        control={control}
        name="title"
        label={t("eventEditing.fields.title")}
        placeholder={t("eventEditing.placeholders.title")}
        maxLength={EVENT_TEXT_LENGTHS.title}
      />
      <Field
        label={t("eventEditing.fields.category")}
        errorCode={category.fieldState.error?.message}
      >
        <ChipGroup
          layout="fill"
          options={categoryOptions}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <TextField
        control={control}
        name="description"
        label={t("eventEditing.fields.description")}
        placeholder={t("eventEditing.placeholders.description")}
        maxLength={EVENT_TEXT_LENGTHS.description}
        multiline
      />
    </Card>
  );
}
