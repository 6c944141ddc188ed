import EyeOff from "lucide-react-native/icons/eye-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Scale from "lucide-react-native/icons/scale";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";

const RULES = [
  ["paid", ReceiptText],
  ["ties", Scale],
  ["end", Hourglass],
  ["locked", Lock],
  ["privacy", EyeOff],
] as const;

export function RulesCard() {
  const { t } = useTranslation();
  return (
    <Card title={t("voting.ledger.rules.title")}>
      {RULES.map(([name, icon]) => (
        <Row key={name} gap="md" align="flex-start">
          <IconBadge icon={icon} size={32} />
          <Text variant="metadata">{t(`voting.ledger.rules.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}
