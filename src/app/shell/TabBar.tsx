import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import House from "lucide-react-native/icons/house";
import Search from "lucide-react-native/icons/search";
import Ticket from "lucide-react-native/icons/ticket";
import Trophy from "lucide-react-native/icons/trophy";
import User from "lucide-react-native/icons/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

const TABS = [
  { routeName: "Home", icon: House, labelKey: "home" },
  { routeName: "Explore", icon: Search, labelKey: "explore" },
  { routeName: "Competitions", icon: Trophy, labelKey: "votes" },
  { routeName: "Wallet", icon: Ticket, labelKey: "wallet" },
  { routeName: "Profile", icon: User, labelKey: "profile" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeName: string) {
    // The list of the current tab scrolls to its top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "price" : "secondaryText";
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
}));
