import { useTranslation } from "react-i18next";
import { AppearancePicker } from "@/components/AppearancePicker";
import { Card } from "@/components/Card";
import { DeliveryNotice, useDeliveryProblem } from "@/components/DeliveryNotice";
import { Divider } from "@/components/Divider";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Toggle } from "@/components/Toggle";
import { useSettings } from "@/contexts/settings";
import { useUpdateProfile } from "@/lib/account/profile";

export function SettingsCard() {
  const { t } = useTranslation();
  const settings = useSettings();
  const problem = useDeliveryProblem();
  const { mutate: updateProfile, error } = useUpdateProfile();
  return (
    <Card title={t("account.settings.title")}>
      <AppearancePicker hasLabels />
      <Divider />
      <Toggle
        label={t("account.settings.notifications")}
        hint={t("account.settings.notificationsHint")}
        value={settings.notificationsEnabled}
        onChange={(notificationsEnabled) => updateProfile({ notificationsEnabled })}
      />
      {problem === "blocked" && <DeliveryNotice problem={problem} />}
      <ErrorNotice error={error} />
    </Card>
  );
}
