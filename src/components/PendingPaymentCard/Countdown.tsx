import { MINUTE_MS, SECOND_MS, type Order } from "@tamani/domain";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "@/contexts/theme";
import { useCurrentTime } from "@/lib/clock";
import { Text } from "../Text";

const SIZE = 120;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

function formatDuration(durationMs: number): string {
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(durationMs / MINUTE_MS)}:${String(seconds).padStart(2, "0")}`;
}

interface CountdownProps {
  order: Order;
  /** Null shows a spinner, as does an elapsed order that the server has yet to close. */
  clockOffsetMs: number | null;
}

export function Countdown({ order, clockOffsetMs }: CountdownProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deviceTime = useCurrentTime(SECOND_MS);
  const totalMs = order.expiresAt - order.createdAt;
  const remainingMs =
    clockOffsetMs === null ? 0 : Math.min(totalMs, order.expiresAt - deviceTime - clockOffsetMs);
  const isRunning = remainingMs > 0;
  return (
    <View accessible role="timer" style={styles.frame}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.track} />
          {isRunning && (
            <Circle
              {...RING}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * remainingMs) / totalMs, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {isRunning ? (
        <>
          <Text variant="title" isTabular maxFontSizeMultiplier={1.2}>
            {formatDuration(remainingMs)}
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {t("payment.remaining")}
          </Text>
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.brand} aria-label={t("common.loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
