import { zodResolver } from "@hookform/resolvers/zod";
import { staffFormSchema } from "@tamani/domain";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useToast } from "@/contexts/toast";
import { useGrantStaffAccess } from "@/lib/workspace/staff";

export function GrantStaffCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate: grantAccess, isPending, error } = useGrantStaffAccess();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(staffFormSchema),
    defaultValues: { email: "" },
  });

  const submitForm = handleSubmit(({ email }) =>
    grantAccess(
      { eventId, email },
      {
        onSuccess({ displayName }) {
          reset();
          Keyboard.dismiss();
          showToast(t("workspace.staff.granted", { name: displayName || email }));
        },
      },
    ),
  );

  return (
    <Card title={t("workspace.staff.title")}>
      <Text variant="metadata" color="secondaryText">
        {t("workspace.staff.explanation")}
      </Text>
      <TextField
        control={control}
        name="email"
        label={t("workspace.staff.email")}
        hint={t("workspace.staff.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice error={error} />
      <Button
        icon={UserPlus}
        label={t("workspace.staff.grant")}
        isLoading={isPending}
        onPress={() => submitForm()}
      />
    </Card>
  );
}
