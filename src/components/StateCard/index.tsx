import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName, Tone } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { Button, type ButtonProps } from "../Button";
import { Card } from "../Card";
import { IconBadge } from "../IconBadge";
import { Stack } from "../Stack";
import { Text } from "../Text";

interface StateCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  borderColor?: ColorName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

/** An empty, error or outcome state: an icon, a sentence and the next action. */
export function StateCard({
  icon,
  title,
  message,
  tone,
  borderColor,
  action,
  secondaryAction,
  children,
}: StateCardProps) {
  return (
    <Card borderColor={borderColor} style={styles.card}>
      <Stack align="center" gap="sm">
        <IconBadge icon={icon} tone={tone} size={88} />
        <Text role="heading" variant="section" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      </Stack>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, paddingTop: SPACING.xxl },
  message: { alignSelf: "stretch" },
  title: { marginTop: SPACING.sm },
});
