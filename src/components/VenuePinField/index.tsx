import type { Coordinates } from "@tamani/domain";

interface VenuePinFieldProps {
  label: string;
  /** Where the map opens while there is no pin: the event's city. */
  defaultCenter: Coordinates;
  value: Coordinates | null;
  onChange: (value: Coordinates) => void;
  errorCode?: string;
}

export function VenuePinField(_props: VenuePinFieldProps) {
  return null;
}
