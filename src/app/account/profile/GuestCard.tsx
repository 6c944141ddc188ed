import { useNavigation } from "@react-navigation/native";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AVATAR_SIZE } from "./Avatar";

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={UserRound} size={AVATAR_SIZE} />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="cardTitle">
            {t("account.profile.guestTitle")}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {t("account.profile.guestMessage")}
          </Text>
        </Stack>
      </Row>
      <Button label={t("account.signIn.action")} onPress={() => navigation.navigate("SignIn")} />
    </Card>
  );
}
