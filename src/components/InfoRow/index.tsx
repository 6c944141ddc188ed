import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { Row } from "../Stack";
import { Text } from "../Text";

interface InfoRowProps {
  icon: LucideIcon;
  text: string;
  numberOfLines?: number;
}

/** A line of metadata, such as a date or a venue. */
export function InfoRow({ icon, text, numberOfLines }: InfoRowProps) {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} size={16} color="secondaryText" />
      </View>
      <Text
        variant="metadata"
        color="secondaryText"
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 }, text: { minWidth: 0 } });
