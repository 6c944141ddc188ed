import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Stack } from "@/components/Stack";
import { StateCard } from "@/components/StateCard";

interface EmptyWalletProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyWallet(props: EmptyWalletProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateCard {...props}>
      <Button
        label={t("wallet.findEvent")}
        onPress={() => navigation.navigate("Tabs", { screen: "Home" })}
      />
      <Stack gap="none">
        <Button
          variant="link"
          isCompact
          label={t("wallet.recover")}
          onPress={() => navigation.navigate("Claim", { purpose: "recovery" })}
        />
        <Button
          variant="link"
          isCompact
          label={t("wallet.receive")}
          onPress={() => navigation.navigate("Claim", { purpose: "transfer" })}
        />
      </Stack>
    </StateCard>
  );
}
