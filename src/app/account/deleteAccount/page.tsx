import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { useMember } from "@/contexts/session";
import { useDeleteAccount } from "@/lib/account/deleteAccount";
import { useIsSessionLost } from "@/lib/account/sessionState";
import { DeletionReview } from "./DeletionReview";

export function DeleteAccountPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const isSessionLost = useIsSessionLost();
  const deletion = useDeleteAccount();
  // The sign-out can precede the response: the app also sees the user document disappear.
  const isDeleted = member === null && !deletion.isIdle;

  if (member && (!isSessionLost || deletion.isPending))
    return <DeletionReview member={member} deletion={deletion} />;

  return (
    <Screen header={<ScreenHeader title={t("accountDeletion.title")} />}>
      <ScrollContent>
        {isDeleted ? (
          <StateCard
            icon={UserRoundCheck}
            tone="success"
            borderColor="success"
            title={t("accountDeletion.doneTitle")}
            message={t("accountDeletion.doneMessage")}
            action={{
              label: t("accountDeletion.goHome"),
              onPress: () => navigation.navigate("Tabs", { screen: "Home" }, { pop: true }),
            }}
          >
            {deletion.isAppleRemovalNeeded && (
              <Notice tone="info" message={t("accountDeletion.appleManualRemoval")} />
            )}
          </StateCard>
        ) : (
          <StateCard
            icon={UserRound}
            title={t("accountDeletion.signInTitle")}
            message={t("accountDeletion.signInMessage")}
            action={{
              label: t("account.signIn.action"),
              onPress: () => navigation.navigate("SignIn"),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
