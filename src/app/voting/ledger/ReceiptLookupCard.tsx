import { zodResolver } from "@hookform/resolvers/zod";
import { formatCode, receiptCodeInputSchema } from "@tamani/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/TextField";
import { useIsOnline } from "@/lib/network";
import { useReceiptLookup } from "@/lib/voting/ledger";
import { VoteRowItem, type VoteRowItemProps } from "./VoteRowItem";

const lookupSchema = z.object({ receiptCode: receiptCodeInputSchema });

interface ReceiptLookupCardProps extends Omit<VoteRowItemProps, "row"> {
  competitionId: string;
  /** Looked up at once. */
  initialCode: string | undefined;
}

export function ReceiptLookupCard({
  competitionId,
  initialCode,
  ...props
}: ReceiptLookupCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState(receiptCodeInputSchema.safeParse(initialCode).data ?? null);
  const { data: row, error, isFetching, refetch } = useReceiptLookup(competitionId, code);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(lookupSchema),
    defaultValues: { receiptCode: formatCode(code ?? "") },
  });

  const submitForm = handleSubmit(
    ({ receiptCode }) => {
      Keyboard.dismiss();
      if (receiptCode === code) void refetch();
      else setCode(receiptCode);
    },
    () => setCode(null),
  );

  return (
    <Card title={t("voting.ledger.lookup.title")}>
      <TextField
        control={control}
        name="receiptCode"
        label={t("voting.ledger.lookup.label")}
        hint={t("voting.ledger.lookup.hint")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        icon={Search}
        label={t("voting.ledger.lookup.submit")}
        isLoading={isFetching}
        isDisabled={!isOnline}
        onPress={() => void submitForm()}
      />
      <ErrorNotice error={error} />
      {row === null && (
        <Notice
          tone="warning"
          message={t("voting.ledger.lookup.notFound", { code: formatCode(code ?? "") })}
        />
      )}
      {row && (
        <>
          <Notice tone="success" icon={CircleCheck} message={t("voting.ledger.lookup.found")} />
          <VoteRowItem row={row} {...props} />
        </>
      )}
    </Card>
  );
}
