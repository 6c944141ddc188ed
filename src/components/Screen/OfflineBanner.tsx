import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { useIsOnline } from "@/lib/network";
import { Icon } from "../Icon";
import { Row } from "../Stack";
import { Text } from "../Text";

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row aria-live="polite" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} size={14} color="warning" />
      <Text variant="caption" weight="semibold">
        {t("common.offlineBanner")}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.warningSoft,
  },
}));
