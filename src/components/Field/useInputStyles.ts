import { CONTROL_HEIGHT, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focusedFrame: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
