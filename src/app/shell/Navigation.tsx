import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ComponentProps } from "react";
import { Linking } from "react-native";
import { useTheme } from "@/contexts/theme";
import { RootStack } from "../routes";

const StaticNavigation = createStaticNavigation(RootStack);

const LINKING = {
  enabled: true,
  prefixes: ["tamani://"],
  // Puts the tabs under a deep-linked screen, so that Back stays in the app.
  config: { initialRouteName: "Tabs" },
  // The default drops the launch link after 150 ms, which a slow phone's cold start can exceed.
  getInitialURL: () => Linking.getInitialURL(),
};

export function Navigation(
  props: Pick<ComponentProps<typeof StaticNavigation>, "initialState" | "ref">,
) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.pageTop },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.pageTop);
  }, [colors]);

  return (
    <>
      <StatusBar style={isDark ? "light" : "dark"} />
      <StaticNavigation theme={theme} linking={LINKING} {...props} />
    </>
  );
}
