import Check from "lucide-react-native/icons/check";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";

const STEPS = ["tickets", "review", "payment"] as const;

/** The three steps of a ticket purchase. */
export function StepStrip({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAllLabels = !useIsWindowNarrow();
  const currentIndex = STEPS.indexOf(step);
  return (
    <Card
      accessible
      role="group"
      aria-label={t("checkout.stepLabel", {
        number: currentIndex + 1,
        name: t(`checkout.steps.${step}`),
      })}
      style={styles.strip}
    >
      {STEPS.map((name, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <Fragment key={name}>
            {index > 0 && <View style={styles.connector} />}
            <View style={[styles.disc, isDone && styles.done, isCurrent && styles.current]}>
              {isDone ? (
                <Icon icon={Check} size={14} color="onFill" />
              ) : (
                <Text
                  variant="caption"
                  weight="bold"
                  color={isCurrent ? "onFill" : "secondaryText"}
                  allowFontScaling={false}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            {(hasAllLabels || isCurrent) && (
              <Text
                variant="caption"
                weight="semibold"
                color={isDone || isCurrent ? "text" : "secondaryText"}
                numberOfLines={1}
              >
                {t(`checkout.steps.${name}`)}
              </Text>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: SPACING.md,
    paddingVertical: 10,
  },
  connector: { flex: 1, height: 2, borderRadius: RADII.pill, backgroundColor: colors.cardBorder },
  disc: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  done: { backgroundColor: colors.successFill },
  current: { backgroundColor: colors.action },
}));
