import { EVENT_TEXT_LENGTHS, type EventForm } from "@tamani/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import Video from "lucide-react-native/icons/video";
import { useState } from "react";
import { useController, type Control, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/ChipGroup";
import { CityPickerSheet } from "@/components/CityPicker";
import { Field } from "@/components/Field";
import { SelectButton } from "@/components/SelectButton";
import { TextField } from "@/components/TextField";
import { VenuePinField } from "@/components/VenuePinField";
import { changeCity, useEventCity } from "./form";

function CityField({ form, hint }: { form: UseFormReturn<EventForm>; hint?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "cityId" });
  const city = useEventCity(form.control);
  const [isOpen, setIsOpen] = useState(false);
  const label = t("eventEditing.fields.cityId");
  return (
    <Field label={label} hint={hint} errorCode={fieldState.error?.message}>
      <SelectButton
        label={label}
        text={field.value === null ? t("eventEditing.placeholders.city") : city.name}
        isEmpty={field.value === null}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <CityPickerSheet
        isOpen={isOpen}
        selectedCityId={field.value}
        onSelect={(selectedCity) => changeCity(form, selectedCity)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

function VenueFields({ control }: { control: Control<EventForm> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "position" });
  const { lat, lng } = useEventCity(control);
  return (
    <>
      {(["venue", "address"] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`eventEditing.fields.${name}`)}
          placeholder={t(`eventEditing.placeholders.${name}`)}
          maxLength={EVENT_TEXT_LENGTHS[name]}
        />
      ))}
      <VenuePinField
        label={t("eventEditing.fields.position")}
        defaultCenter={{ lat, lng }}
        value={field.value}
        onChange={field.onChange}
        errorCode={fieldState.error?.message}
      />
    </>
  );
}

export function LocationCard({ form }: { form: UseFormReturn<EventForm> }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: mode } = useController({ control, name: "mode" });
  const isOnline = mode.value === "online";
  const modeOptions = [
    { value: "in_person", label: t("eventEditing.inPerson"), icon: MapPin },
    { value: "online", label: t("common.online"), icon: Video },
  ];
  return (
    <Card title={t("eventEditing.sections.location")}>
      <ChipGroup layout="fill" options={modeOptions} value={mode.value} onChange={mode.onChange} />
      <CityField form={form} hint={isOnline ? t("eventEditing.hints.onlineCity") : undefined} />
      {isOnline ? (
        <TextField
          control={control}
          name="onlineUrl"
          label={t("eventEditing.fields.onlineUrl")}
          hint={t("eventEditing.hints.onlineUrl")}
          placeholder="https://"
          maxLength={EVENT_TEXT_LENGTHS.onlineUrl}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <VenueFields control={control} />
      )}
    </Card>
  );
}
