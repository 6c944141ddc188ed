import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../Button";
import { ErrorNotice } from "../ErrorNotice";
import { Sheet } from "../Sheet";
import { Text } from "../Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  isOpen: boolean;
  action: ButtonProps;
  onClose: () => void;
  closeLabel?: string;
  /** The failure of the last attempt; the sheet stays open to show it. */
  error?: Error | null;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  isOpen,
  action,
  onClose,
  closeLabel,
  error = null,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Button variant="destructive" {...action} />
      <Button variant="secondary" label={closeLabel ?? t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
