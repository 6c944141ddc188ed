import type { Locale, ThemePreference } from "@tamani/domain";
import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/contexts/settings";
import { useUpdateProfile } from "@/lib/account/profile";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { ChipGroup } from "../ChipGroup";
import { ErrorNotice } from "../ErrorNotice";
import { Stack } from "../Stack";
import { Text } from "../Text";

/** Each language is named in itself, for whoever cannot read the current one. */
const LOCALE_OPTIONS: { value: Locale; label: string }[] = [
  { value: "fr", label: "Français" },
  { value: "en", label: "English" },
];

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };
const THEMES: ThemePreference[] = ["system", "light", "dark"];

/** The language and theme choices, which apply at once. */
export function AppearancePicker({ hasLabels }: { hasLabels?: boolean }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateProfile, error } = useUpdateProfile();
  const hasIcons = !useIsWindowNarrow();
  return (
    <Stack>
      <Stack gap="sm">
        {hasLabels && <Text weight="semibold">{t("account.settings.language")}</Text>}
        <ChipGroup
          layout="fill"
          options={LOCALE_OPTIONS}
          value={settings.locale}
          onChange={(locale) => updateProfile({ locale })}
        />
      </Stack>
      <Stack gap="sm">
        {hasLabels && <Text weight="semibold">{t("account.settings.theme")}</Text>}
        <ChipGroup
          layout="fill"
          options={THEMES.map((value) => ({
            value,
            label: t(`account.settings.themes.${value}`),
            icon: hasIcons ? THEME_ICONS[value] : undefined,
          }))}
          value={settings.theme}
          onChange={(theme) => updateProfile({ theme })}
        />
      </Stack>
      <ErrorNotice error={error} />
    </Stack>
  );
}
