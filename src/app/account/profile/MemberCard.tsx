import { useNavigation } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InfoRow } from "@/components/InfoRow";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Member } from "@/contexts/session";
import { useIsSessionLost } from "@/lib/account/sessionState";
import { Avatar } from "./Avatar";
import { NameSheet } from "./NameSheet";

export function MemberCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionLost = useIsSessionLost();
  const [isEditing, setIsEditing] = useState(false);
  const { displayName, email, provider } = member;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName} />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {displayName || t("account.profile.unnamed")}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`account.profile.providers.${provider}`)}
          </Text>
        </Stack>
        <IconButton
          icon={Pencil}
          label={t("account.profile.editName")}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {email !== null && <InfoRow icon={Mail} text={email} />}
      {isSessionLost && (
        <Notice
          tone="warning"
          message={t("account.sessionLost.message")}
          action={{
            label: t("account.sessionLost.action"),
            onPress: () => navigation.navigate("SignIn"),
          }}
        />
      )}
      <NameSheet displayName={displayName} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}
