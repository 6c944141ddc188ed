import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Field } from "@/components/Field";
import { FullScreenModal } from "@/components/FullScreenModal";
import { SelectButton } from "@/components/SelectButton";
import { useEvent } from "@/lib/event";
import { LinkedEventPicker } from "./LinkedEventPicker";

interface SelectedEventButtonProps {
  eventId: string;
  label: string;
  onPress: () => void;
}

function SelectedEventButton({ eventId, ...props }: SelectedEventButtonProps) {
  const { t } = useTranslation();
  return <SelectButton text={useEvent(eventId).data?.title ?? t("common.loading")} {...props} />;
}

interface LinkedEventFieldProps {
  value: string | null;
  onChange: (eventId: string | null) => void;
}

/** One of the organizer's own events, or none. */
export function LinkedEventField({ value, onChange }: LinkedEventFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("competitionEditing.fields.eventId");
  const closePicker = () => setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectEvent(eventId: string | null) {
    onChange(eventId);
    closePicker();
  }

  return (
    <Field label={label} hint={t("competitionEditing.linkedEvent.hint")}>
      {value === null ? (
        <SelectButton
          isEmpty
          label={label}
          text={t("competitionEditing.linkedEvent.none")}
          onPress={openPicker}
        />
      ) : (
        <SelectedEventButton eventId={value} label={label} onPress={openPicker} />
      )}
      <FullScreenModal isOpen={isOpen} onClose={closePicker}>
        <LinkedEventPicker selectedEventId={value} onSelect={selectEvent} onClose={closePicker} />
      </FullScreenModal>
    </Field>
  );
}
