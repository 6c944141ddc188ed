import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform, StyleSheet } from "react-native";
import type { DateTimePickerService, InlinePickerProps } from ".";

/** Both locales show the day first and a 24-hour clock, as the rest of the app does. */
const IOS_LOCALES = { fr: "fr_FR", en: "en_GB" };

function openAndroidDialog(mode: "date" | "time", time: number, timeZone: string) {
  return new Promise<number | null>((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(time),
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      // Raised when the activity is gone, so that no dialog was shown.
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog. Each of the two keeps the part of `value` that it does not edit. */
async function pickAndroidTime(initialTime: number, timeZone: string): Promise<number | null> {
  const timeOnChosenDay = await openAndroidDialog("date", initialTime, timeZone);
  return timeOnChosenDay === null ? null : openAndroidDialog("time", timeOnChosenDay, timeZone);
}

function IosPicker({ label, time, timeZone, locale, isDark, onChange }: InlinePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="inline"
      value={new Date(time)}
      timeZoneName={timeZone}
      locale={IOS_LOCALES[locale]}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService =
  Platform.OS === "android"
    ? { kind: "dialog", pickTime: pickAndroidTime }
    : { kind: "inline", InlinePicker: IosPicker };

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
