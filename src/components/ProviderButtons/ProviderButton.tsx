import type { Provider } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { BUTTON_FRAME } from "../Button";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { PROVIDER_BRANDS } from "./brands";

const LOGO_SIZE = 20;

interface ProviderButtonProps {
  provider: Provider;
  onPress: () => void;
}

export function ProviderButton({ provider, onPress }: ProviderButtonProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { light, dark, logoViewBox, logoPaths } = PROVIDER_BRANDS[provider];
  const { fill, border, text } = isDark ? dark : light;
  const label = t(`account.continueWith.${provider}`);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <View aria-hidden>
        <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={logoViewBox}>
          {logoPaths.map(({ path, color }) => (
            <Path key={path} d={path} fill={color ?? text} />
          ))}
        </Svg>
      </View>
      <Text variant="control" weight="semibold" align="center" style={{ color: text }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { ...BUTTON_FRAME, gap: SPACING.md, borderWidth: 1 } });
