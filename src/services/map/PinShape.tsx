import { StyleSheet, View } from "react-native";
import { THEMES } from "@/constants/colors";

const HEAD_SIZE = 40;
const { brand, white } = THEMES.light.colors;

/** The tip is at the middle of the bottom edge. */
export const PIN_SIZE = { width: 48, height: HEAD_SIZE * (0.5 + Math.SQRT1_2) };

/** Mapbox draws this view into a bitmap, so it must not be flattened into its parent. */
export function PinShape() {
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={styles.head}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...PIN_SIZE, alignItems: "center" },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    borderWidth: 2.5,
    borderColor: white,
    backgroundColor: brand,
    transform: [{ rotate: "45deg" }],
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: white },
});
