import type { ErrorDetails } from "@tamani/domain";
import type { ReactNode } from "react";
import { useFormat } from "@/lib/format";
import { Stack } from "../Stack";
import { Text } from "../Text";

export interface FieldProps {
  label: string;
  hint?: string;
  /** An `ErrorCode`, which is what the form schemas use as their message. Replaces the hint. */
  errorCode?: string;
  errorDetails?: ErrorDetails;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  hint,
  errorCode,
  errorDetails,
  children,
}: FieldProps & { children: ReactNode }) {
  const { formatErrorCode } = useFormat();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {errorCode !== undefined ? (
        <Text role="alert" aria-live="polite" variant="caption" weight="semibold" color="error">
          {formatErrorCode(errorCode, errorDetails)}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}
