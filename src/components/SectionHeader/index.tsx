import { StyleSheet } from "react-native";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { Button, type ButtonProps } from "../Button";
import { Row } from "../Stack";
import { Text } from "../Text";

interface SectionHeaderProps {
  title: string;
  action?: ButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" isCompact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  title: { paddingVertical: SPACING.sm },
});
