import { View, type ViewProps } from "react-native";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

export function UnreadMark({ style }: Pick<ViewProps, "style">) {
  return <View style={[useStyles().mark, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 12,
    height: 12,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.price,
    pointerEvents: "none",
  },
}));
