import type { Operator } from "@tamani/domain";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { OPERATOR_COLORS } from "@/constants/colors";
import { Icon } from "../Icon";
import { Text } from "../Text";

interface OperatorBadgeProps {
  operator: Operator;
  isSelected?: boolean;
}

export function OperatorBadge({ operator, isSelected }: OperatorBadgeProps) {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: OPERATOR_COLORS[operator] }]}>
      {isSelected ? (
        <Icon icon={Check} size={18} color="onBrightFill" />
      ) : (
        <Text variant="label" weight="extrabold" color="onBrightFill" allowFontScaling={false}>
          {operator.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: "center",
    justifyContent: "center",
  },
});
