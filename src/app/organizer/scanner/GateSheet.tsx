import { zodResolver } from "@hookform/resolvers/zod";
import { gateNameSchema } from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { useRuntime, useStoredValue } from "@/contexts/runtime";
import { STORED_GATE_NAME } from "@/lib/door/doorSession";

const formSchema = z.object({ gateName: gateNameSchema });

export function GateSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { deviceStore } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { gateName: useStoredValue(STORED_GATE_NAME) ?? "" },
  });
  const { mutate, error } = useMutation({
    mutationFn: (gateName: string) => deviceStore.set(STORED_GATE_NAME, gateName),
    onSuccess: onClose,
  });
  const saveGateName = handleSubmit(({ gateName }) => mutate(gateName));
  return (
    <Sheet title={t("door.gate.title")} isOpen={isOpen} onClose={onClose}>
      <TextField
        control={control}
        name="gateName"
        label={t("door.gate.label")}
        hint={t("door.gate.hint")}
        placeholder={t("door.gate.example")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveGateName()}
      />
      <ErrorNotice error={error} />
      <Button label={t("common.save")} onPress={() => saveGateName()} />
    </Sheet>
  );
}
