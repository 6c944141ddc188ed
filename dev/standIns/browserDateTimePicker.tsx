import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/contexts/theme";
import type { DateTimePickerService, InlinePickerProps } from "@/services/dateTimePicker";

function BrowserPicker({ label, time, timeZone, isDark, onChange }: InlinePickerProps) {
  const { colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-30T23:59"
      defaultValue={formatInTimeZone(time, timeZone, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => {
        if (target.value) onChange(fromZonedTime(target.value, timeZone).getTime());
      }}
      style={{
        height: CONTROL_HEIGHT,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: RADII.input,
        background: colors.input,
        color: colors.text,
        colorScheme: isDark ? "dark" : "light",
        font: `16px ${FONTS.regular}`,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = {
  kind: "inline",
  InlinePicker: BrowserPicker,
};
