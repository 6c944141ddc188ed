import { zodResolver } from "@hookform/resolvers/zod";
import { becomeOrganizerContract } from "@tamani/domain";
import Banknote from "lucide-react-native/icons/banknote";
import ScanLine from "lucide-react-native/icons/scan-line";
import Ticket from "lucide-react-native/icons/ticket";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconBadge } from "@/components/IconBadge";
import { Sheet } from "@/components/Sheet";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useBecomeOrganizer } from "@/lib/workspace/dashboard";

const STEPS = [
  { key: "sell", icon: Ticket },
  { key: "scan", icon: ScanLine },
  { key: "payout", icon: Banknote },
] as const;

interface BecomeOrganizerSheetProps {
  displayName: string;
  isOpen: boolean;
  onClose: () => void;
  onActivated: () => void;
}

export function BecomeOrganizerSheet({
  displayName,
  isOpen,
  onClose,
  onActivated,
}: BecomeOrganizerSheetProps) {
  const { t } = useTranslation();
  const { mutate: becomeOrganizer, isPending, error } = useBecomeOrganizer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(becomeOrganizerContract.request),
    values: { displayName },
  });
  const submitForm = handleSubmit((request) =>
    becomeOrganizer(request, { onSuccess: onActivated }),
  );

  return (
    <Sheet title={t("workspace.become.title")} isOpen={isOpen} onClose={onClose}>
      {STEPS.map(({ key, icon }) => (
        <Row key={key} gap="md" align="flex-start">
          <IconBadge icon={icon} />
          <Stack gap="none" isFlexible>
            <Text weight="semibold">{t(`workspace.become.${key}.title`)}</Text>
            <Text variant="metadata" color="secondaryText">
              {t(`workspace.become.${key}.message`)}
            </Text>
          </Stack>
        </Row>
      ))}
      <TextField
        control={control}
        name="displayName"
        label={t("workspace.become.name")}
        hint={t("workspace.become.nameHint")}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      <Button
        label={t("workspace.become.confirm")}
        isLoading={isPending}
        onPress={() => submitForm()}
      />
    </Sheet>
  );
}
