import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { TONES, type Tone } from "@/constants/colors";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { Button, type ButtonProps } from "../Button";
import { Icon } from "../Icon";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: ButtonProps;
}

/** An inline message: a failed save, a warning or an explanation. */
export function Notice({ tone, message, title, icon = CircleAlert, action }: NoticeProps) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];

  useEffect(() => {
    // `aria-live` has no effect on iOS.
    if (tone === "error" && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);

  return (
    <Row
      role={tone === "error" ? "alert" : undefined}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={text} />
      <Stack gap="none" isFlexible>
        {title !== undefined && (
          <Text variant="label" weight="bold">
            {title}
          </Text>
        )}
        <Text variant="metadata">{message}</Text>
        {action && <Button variant="link" isCompact style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.button, padding: SPACING.md },
  action: { alignSelf: "flex-start", marginBottom: -SPACING.sm },
});
