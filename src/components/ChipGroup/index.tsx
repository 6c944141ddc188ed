import type { LucideIcon } from "lucide-react-native";
import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Chip } from "../Chip";
import { Row } from "../Stack";

/** A selected chip scrolls to this distance from the edge, which reveals its neighbours. */
const SELECTED_CHIP_INSET = 72;

interface ChipGroupProps<Value> {
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** "scroll" bleeds through the page gutter; "fill" shares the width; "wrap" adds lines. */
  layout?: "scroll" | "fill" | "wrap";
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  layout = "scroll",
}: ChipGroupProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);
  const selectedIndex = options.findIndex((option) => option.value === value);

  useEffect(() => {
    const offset = chipOffsets.current[selectedIndex];
    if (offset !== undefined)
      scrollView.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
  }, [selectedIndex]);

  const chips = options.map((option, index) => (
    <Chip
      key={option.label}
      label={option.label}
      icon={option.icon}
      isSelected={index === selectedIndex}
      onPress={() => onChange(option.value)}
      onLayout={(event) => {
        chipOffsets.current[index] = event.nativeEvent.layout.x;
      }}
      style={layout === "fill" && styles.fillingChip}
    />
  ));
  if (layout !== "scroll")
    return (
      <Row role="radiogroup" isWrapping>
        {chips}
      </Row>
    );
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fillingChip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
