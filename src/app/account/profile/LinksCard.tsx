import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { useContactSupport } from "@/lib/support";
import { APP_VERSION } from "./appVersion";

export function LinksCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();

  return (
    <Card isFlush>
      <ListRow
        icon={Heart}
        title={t("account.profile.favorites")}
        onPress={() => navigation.navigate("Favorites")}
      />
      <Divider />
      <ListRow
        icon={MessageSquareText}
        title={t("account.profile.recover")}
        subtitle={t("account.profile.recoverHint")}
        onPress={() => navigation.navigate("Claim", { purpose: "recovery" })}
      />
      <Divider />
      <ListRow
        icon={LifeBuoy}
        title={t("account.profile.help")}
        onPress={() => contactSupport(t("account.profile.helpMessage", { version: APP_VERSION }))}
      />
    </Card>
  );
}
