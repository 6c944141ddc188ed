import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Text } from "@/components/Text";
import { useMember } from "@/contexts/session";
import { OrganizerSection } from "../../organizer/dashboard/OrganizerSection";
import { DoorSection } from "../../organizer/scanner/DoorSection";
import { AccountActionsCard } from "./AccountActionsCard";
import { APP_VERSION } from "./appVersion";
import { GuestCard } from "./GuestCard";
import { GuestDataCard } from "./GuestDataCard";
import { LinksCard } from "./LinksCard";
import { MemberCard } from "./MemberCard";
import { SettingsCard } from "./SettingsCard";

export function ProfilePage() {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen header={<TabHeader title={t("common.tabs.profile")} />}>
      <ScrollContent>
        {member ? <MemberCard member={member} /> : <GuestCard />}
        {member && <GuestDataCard userId={member.id} />}
        <OrganizerSection />
        <DoorSection />
        <SettingsCard />
        <LinksCard />
        {member && <AccountActionsCard userId={member.id} />}
        <Text variant="caption" color="secondaryText" align="center">
          {t("account.profile.version", { version: APP_VERSION })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
