import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Divider } from "@/components/Divider";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { useSignOut } from "@/lib/account/signOut";
import { useIsOnline } from "@/lib/network";

export function AccountActionsCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: signOut, isPending, error } = useSignOut();
  return (
    <Card isFlush>
      <ListRow
        icon={LogOut}
        tone="neutral"
        title={t("account.signOut.action")}
        onPress={() => setIsConfirming(true)}
      />
      <Divider />
      <ListRow
        icon={Trash}
        tone="error"
        title={t("account.profile.deleteAccount")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      <ConfirmSheet
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        error={error}
        action={{
          label: t("account.signOut.confirm"),
          isLoading: isPending,
          onPress: () => signOut(userId),
        }}
      >
        {!isOnline && <Notice tone="warning" message={t("account.signOut.offlineWarning")} />}
      </ConfirmSheet>
    </Card>
  );
}
