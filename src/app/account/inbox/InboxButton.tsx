import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useHasUnreadEntries } from "@/lib/notifications/inbox";
import { UnreadMark } from "./UnreadMark";

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnreadEntries = useHasUnreadEntries();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnreadEntries ? "notifications.unreadTitle" : "notifications.title")}
        onPress={() => navigation.navigate("Inbox")}
      />
      {hasUnreadEntries && <UnreadMark style={styles.mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", top: 8, right: 9 },
});
