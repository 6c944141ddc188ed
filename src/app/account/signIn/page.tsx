import { useNavigation } from "@react-navigation/native";
import type { GuestPurchases } from "@tamani/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { ProviderButtons } from "@/components/ProviderButtons";
import { WelcomeLayout } from "@/components/WelcomeLayout";
import { useMember } from "@/contexts/session";
import { GuestDataStep } from "./GuestDataStep";
import { Introduction } from "./Introduction";

export function SignInPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  // A member who is already stored when the page opens has come to renew a lost session.
  const [returningMember] = useState(member);
  const [guestPurchases, setGuestPurchases] = useState<GuestPurchases | null>(null);
  const closePage = () => navigation.goBack();

  return (
    <WelcomeLayout backButton={<BackButton />}>
      {member && guestPurchases ? (
        <GuestDataStep userId={member.id} guestPurchases={guestPurchases} onDone={closePage} />
      ) : (
        <>
          <Introduction returningMember={returningMember} />
          <ProviderButtons
            onSignedIn={returningMember ? closePage : setGuestPurchases}
            trailing={
              <Button
                variant="link"
                label={t(returningMember ? "account.sessionLost.later" : "account.continueAsGuest")}
                onPress={closePage}
              />
            }
          />
        </>
      )}
    </WelcomeLayout>
  );
}
