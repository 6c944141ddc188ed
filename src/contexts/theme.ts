import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES, type Colors, type ColorScheme } from "@/constants/colors";

/** Provided at the root from the settings, and again by a screen that is always dark. */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme() {
  return THEMES[use(ColorSchemeContext)];
}

/** Builds a style sheet for each theme once, and returns the hook that selects between them. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
  };
  return function useStyles(): T {
    return styleSheets[use(ColorSchemeContext)];
  };
}
