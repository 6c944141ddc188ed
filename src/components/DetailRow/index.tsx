import { Row } from "../Stack";
import { Text } from "../Text";

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label and its value, as on a receipt. The value moves to its own line rather than wrap. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row justify="space-between" gap="xs" isWrapping>
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Row>
  );
}
