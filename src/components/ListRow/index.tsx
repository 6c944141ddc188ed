import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/colors";
import { CONTROL_HEIGHT, SPACING } from "@/constants/layout";
import { Icon } from "../Icon";
import { IconBadge } from "../IconBadge";
import { Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

/** A row of a menu or list, for use in a flush card. */
export function ListRow({ title, subtitle, icon, tone, accessory, onPress }: ListRowProps) {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Stack gap="none" isFlexible>
        <Text weight="semibold" color={tone === "error" ? "error" : "text"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="metadata" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Stack>
      {accessory ?? (onPress && <Icon icon={ChevronRight} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
