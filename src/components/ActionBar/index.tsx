import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Button, type ButtonProps } from "../Button";
import { Card } from "../Card";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

interface ActionBarProps {
  caption: string;
  amount: string;
  action: ButtonProps;
  /** Why the action is disabled. */
  note?: string;
}

/** The floating card with an amount and the main action, for the footer of a `Screen`. */
export function ActionBar({ caption, amount, action, note }: ActionBarProps) {
  return (
    <Card isRaised style={styles.card}>
      {note !== undefined && (
        <Text variant="caption" weight="semibold" color="warning" style={styles.note}>
          {note}
        </Text>
      )}
      <Row isWrapping>
        <Stack gap="none" style={styles.amount}>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
          <Text variant="price" color="price" numberOfLines={1}>
            {amount}
          </Text>
        </Stack>
        <Button {...action} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  note: { paddingLeft: SPACING.xs },
  amount: { flexGrow: 1, paddingLeft: SPACING.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
