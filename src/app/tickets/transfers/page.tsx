import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { useMember } from "@/contexts/session";
import { TransferList } from "./TransferList";

export function TransfersPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useMember() !== null;
  return (
    <Screen header={<ScreenHeader title={t("transfers.list.title")} />}>
      {isMember ? (
        <TransferList />
      ) : (
        <ScrollContent>
          <StateCard
            icon={UserRound}
            title={t("transfers.list.guestTitle")}
            message={t("transfers.list.guestMessage")}
            action={{
              label: t("account.signIn.action"),
              onPress: () => navigation.navigate("SignIn"),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
