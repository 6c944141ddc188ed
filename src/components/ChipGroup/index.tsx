import type { LucideIcon } from "lucide-react-native";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { Chip } from "../Chip";
import { Row } from "../Stack";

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
  const chips = options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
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
