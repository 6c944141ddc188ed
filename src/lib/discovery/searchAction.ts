import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** The button that leads from a dead end to Search. */
export function useSearchAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t("discovery.findEvent"),
    onPress: () => navigation.navigate("Tabs", { screen: "Explore" }, { pop: true }),
  };
}
