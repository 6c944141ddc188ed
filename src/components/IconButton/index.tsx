import type { LucideIcon } from "lucide-react-native";
import type { ColorName } from "@/constants/colors";
import { RADII, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Icon } from "../Icon";
import { Touchable, type TouchableProps } from "../Touchable";

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
  /** Omits the circle around the icon. */
  isPlain?: boolean;
}

export function IconButton({ icon, color, isFilled, isPlain, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, !isPlain && styles.circle, style]} {...props}>
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
