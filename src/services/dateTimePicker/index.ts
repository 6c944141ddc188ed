import type { Locale } from "@tamani/domain";
import type { ComponentType } from "react";

export interface InlinePickerProps {
  label: string;
  time: number;
  timeZone: string;
  locale: Locale;
  isDark: boolean;
  onChange: (time: number) => void;
}

/**
 * Chooses a date and a time in a given time zone, whatever the device's. Android has system
 * dialogs, which resolve with null when dismissed; iOS has a view, which the app puts in a sheet.
 */
export type DateTimePickerService =
  | { kind: "dialog"; pickTime: (initialTime: number, timeZone: string) => Promise<number | null> }
  | { kind: "inline"; InlinePicker: ComponentType<InlinePickerProps> };
