import { useFonts } from "expo-font";
import { FONT_FILES } from "@/constants/typography";

/** Loads the fonts. Also true after a failure, because the system font is better than no ticket. */
export function useAreFontsReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return areFontsLoaded || fontError !== null;
}
