import { zodResolver } from "@hookform/resolvers/zod";
import { entryCodeSchema } from "@tamani/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import type { TicketInput } from "./useScanner";

const formSchema = z.object({ entryCode: entryCodeSchema });

interface CodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (input: TicketInput) => void;
}

export function CodeSheet({ isOpen, onClose, onSubmit }: CodeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { entryCode: "" },
  });
  const submitCode = handleSubmit(({ entryCode }) => {
    onSubmit({ code: { kind: "entryCode", value: entryCode } });
    reset();
  });
  return (
    <Sheet title={t("door.code.open")} isOpen={isOpen} onClose={onClose}>
      <TextField
        control={control}
        name="entryCode"
        label={t("door.code.label")}
        hint={t("door.code.hint")}
        placeholder="7KQ2-M9XD-41TB"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
      />
      <Button label={t("door.code.submit")} onPress={() => submitCode()} />
    </Sheet>
  );
}
