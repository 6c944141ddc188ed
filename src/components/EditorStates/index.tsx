// What an editor shows in place of its form.
import { StackActions, useNavigation } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONTROL_HEIGHT, RADII } from "@/constants/layout";
import { Card } from "../Card";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { ScrollContent } from "../ScrollContent";
import { Skeleton } from "../Skeleton";
import { StateCard } from "../StateCard";

export function StateScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

export function FormSkeleton() {
  return (
    <Card>
      <Skeleton width="45%" height={20} />
      <Skeleton height={180} radius={RADII.button} />
      <Skeleton width="25%" />
      <Skeleton height={CONTROL_HEIGHT} />
      <Skeleton width="35%" />
      <Skeleton height={120} />
    </Card>
  );
}

export function NotOrganizerScreen({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProfile = () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Profile" }));
  return (
    <StateScreen title={title}>
      <StateCard
        icon={Megaphone}
        title={t("eventEditing.notOrganizer.title")}
        message={message}
        action={{ label: t("eventEditing.notOrganizer.action"), onPress: openProfile }}
      />
    </StateScreen>
  );
}
