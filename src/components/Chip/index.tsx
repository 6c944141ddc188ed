import type { LucideIcon } from "lucide-react-native";
import { RADII, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

interface ChipProps extends TouchableProps {
  isSelected: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, isSelected, icon, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "text" : "secondaryText";
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
}));
