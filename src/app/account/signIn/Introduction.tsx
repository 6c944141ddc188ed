import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Send from "lucide-react-native/icons/send";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { InfoRow } from "@/components/InfoRow";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Member } from "@/contexts/session";

/** Tells a guest what an account adds, and a returning member which account to use. */
export function Introduction({ returningMember }: { returningMember: Member | null }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text role="heading" variant="section">
        {t(returningMember ? "account.sessionLost.title" : "account.signIn.title")}
      </Text>
      {returningMember ? (
        <>
          <Text color="secondaryText">{t("account.sessionLost.message")}</Text>
          <Stack gap="none">
            <Text variant="label">
              {t(`account.profile.providers.${returningMember.provider}`)}
            </Text>
            <Text variant="metadata" color="secondaryText">
              {returningMember.email ?? returningMember.displayName}
            </Text>
          </Stack>
        </>
      ) : (
        <>
          <InfoRow icon={Ticket} text={t("account.signIn.benefits.tickets")} />
          <InfoRow icon={Send} text={t("account.signIn.benefits.transfer")} />
          <InfoRow icon={CalendarPlus} text={t("account.signIn.benefits.organizer")} />
        </>
      )}
    </Stack>
  );
}
