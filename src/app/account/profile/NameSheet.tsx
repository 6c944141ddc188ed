import { zodResolver } from "@hookform/resolvers/zod";
import { personNameSchema } from "@tamani/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useUpdateProfile } from "@/lib/account/profile";

const formSchema = z.object({ displayName: personNameSchema });

interface NameSheetProps {
  displayName: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so that closing it by accident loses no typed text. */
export function NameSheet({ displayName, isOpen, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const { mutate: updateProfile, isPending, error } = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName },
  });
  const saveName = handleSubmit((changes) => updateProfile(changes, { onSuccess: onClose }));
  return (
    <Sheet title={t("account.profile.editName")} isOpen={isOpen} onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label={t("account.profile.name")}
        hint={t("account.profile.nameHint")}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <ErrorNotice error={error} />
      <Button label={t("common.save")} isLoading={isPending} onPress={() => saveName()} />
    </Sheet>
  );
}
