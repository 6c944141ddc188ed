import { useNavigation } from "@react-navigation/native";
import type { City } from "@tamani/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Logo } from "@/components/Logo";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { InboxButton } from "../../account/inbox/InboxButton";

interface HomeHeaderProps {
  city: City | null;
  onChangeCity: () => void;
}

export function HomeHeader({ city, onChangeCity }: HomeHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityName = city?.name ?? t("discovery.city.all");
  return (
    <Row>
      <Logo size={36} />
      <Touchable
        label={`${cityName}, ${t("discovery.city.change")}`}
        onPress={onChangeCity}
        style={styles.city}
      >
        <Text variant="caption" color="secondaryText">
          {t(city ? "discovery.home.near" : "discovery.home.welcome")}
        </Text>
        <Row gap="xs">
          <Text variant="cardTitle" numberOfLines={1}>
            {cityName}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </Touchable>
      <IconButton
        icon={Heart}
        label={t("discovery.favorites.title")}
        onPress={() => navigation.navigate("Favorites")}
      />
      <InboxButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  city: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
});
