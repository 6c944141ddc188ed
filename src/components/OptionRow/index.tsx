import Check from "lucide-react-native/icons/check";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a picker sheet. */
export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="metadata" color="secondaryText">
          {detail}
        </Text>
      )}
      {isSelected && <Icon icon={Check} color="price" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  selected: { backgroundColor: colors.brandSoft },
  label: { flex: 1 },
}));
