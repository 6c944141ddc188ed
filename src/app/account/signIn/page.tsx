import { useNavigation } from "@react-navigation/native";
import { BackButton } from "@/components/BackButton";
import { ProviderButtons } from "@/components/ProviderButtons";
import { WelcomeLayout } from "@/components/WelcomeLayout";

export function SignInPage() {
  const navigation = useNavigation();
  return (
    <WelcomeLayout backButton={<BackButton />}>
      <ProviderButtons onSignedIn={() => navigation.goBack()} />
    </WelcomeLayout>
  );
}
