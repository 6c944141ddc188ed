import type { Coordinates } from "@tamani/domain";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Field } from "../Field";
import { FullScreenModal } from "../FullScreenModal";
import { SelectButton } from "../SelectButton";
import { PinPicker } from "./PinPicker";

interface VenuePinFieldProps {
  label: string;
  /** Where the map opens while there is no pin: the event's city. */
  defaultCenter: Coordinates;
  value: Coordinates | null;
  onChange: (value: Coordinates) => void;
  errorCode?: string;
}

/** Opens the map full screen, because a map inside a form would compete with its scrolling. */
export function VenuePinField({
  label,
  defaultCenter,
  value,
  onChange,
  errorCode,
}: VenuePinFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmPin(pin: Coordinates) {
    onChange(pin);
    setIsOpen(false);
  }

  return (
    <>
      <Field
        label={label}
        hint={value ? `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}` : undefined}
        errorCode={errorCode}
      >
        <SelectButton
          label={label}
          text={t(value ? "map.pin.placed" : "map.pin.empty")}
          icon={value ? MapPinCheck : MapPin}
          isEmpty={!value}
          isInvalid={errorCode !== undefined}
          onPress={openPicker}
        />
      </Field>
      <FullScreenModal isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PinPicker
          cityCenter={defaultCenter}
          initialPin={value}
          onConfirm={confirmPin}
          onClose={() => setIsOpen(false)}
        />
      </FullScreenModal>
    </>
  );
}
