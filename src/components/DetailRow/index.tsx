import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Row } from "../Stack";
import { Text } from "../Text";

interface DetailRowProps {
  label: string;
  value: string;
}

/** A label and its value, as on a receipt. The value moves to its own line rather than wrap. */
export function DetailRow({ label, value }: DetailRowProps) {
  return (
    <Row justify="space-between" gap="none" isWrapping style={styles.row}>
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: SPACING.lg } });
