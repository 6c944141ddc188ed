import { useNavigation } from "@react-navigation/native";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useMember } from "@/contexts/session";
import { BecomeOrganizerSheet } from "./BecomeOrganizerSheet";

/** The Profile's way into the organizer space. */
export function OrganizerSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openDashboard = () => navigation.navigate("Dashboard");

  return (
    <Card isFlush>
      {member?.isOrganizer ? (
        <ListRow
          icon={LayoutDashboard}
          title={t("workspace.dashboard.title")}
          subtitle={t("workspace.dashboard.subtitle")}
          onPress={openDashboard}
        />
      ) : (
        <ListRow
          icon={Megaphone}
          title={t("workspace.become.title")}
          subtitle={t(member ? "workspace.become.subtitle" : "workspace.become.guestSubtitle")}
          onPress={() => (member ? setIsSheetOpen(true) : navigation.navigate("SignIn"))}
        />
      )}
      {member && (
        <BecomeOrganizerSheet
          displayName={member.displayName}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onActivated={() => {
            setIsSheetOpen(false);
            openDashboard();
          }}
        />
      )}
    </Card>
  );
}
