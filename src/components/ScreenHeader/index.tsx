import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { BackButton } from "../BackButton";
import { Row } from "../Stack";
import { Text } from "../Text";

interface HeaderProps {
  title: string;
  accessory?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, accessory }: HeaderProps) {
  return (
    <Row>
      <BackButton />
      <Text
        role="heading"
        variant="cardTitle"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={styles.accessory}>
        {accessory}
      </Row>
    </Row>
  );
}

/** The header of a tab. Its title is large already, and leaves the room to the accessory. */
export function TabHeader({ title, accessory }: HeaderProps) {
  return (
    <Row justify="space-between" isWrapping style={styles.tabHeader}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  accessory: { minWidth: TOUCH_TARGET_SIZE },
  tabHeader: { minHeight: TOUCH_TARGET_SIZE, alignContent: "center" },
});
