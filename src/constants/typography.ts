import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import type { TextStyle } from "react-native";

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** Android ignores `fontWeight` on fonts loaded at run time, so each weight is its own family. */
export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
} satisfies Record<string, keyof typeof FONT_FILES>;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  section: { fontFamily: FONTS.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  price: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  pill: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 1.6;
