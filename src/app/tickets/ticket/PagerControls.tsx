import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

interface PagerControlsProps {
  index: number;
  pageCount: number;
  onSelect: (index: number) => void;
}

export function PagerControls({ index, pageCount, onSelect }: PagerControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="center" gap="md">
      <IconButton
        isPlain
        icon={ChevronLeft}
        label={t("wallet.ticket.previous")}
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Row aria-hidden>
        {Array.from({ length: pageCount }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.selectedDot]} />
        ))}
      </Row>
      <IconButton
        isPlain
        icon={ChevronRight}
        label={t("wallet.ticket.next")}
        isDisabled={index === pageCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.inputBorder },
  selectedDot: { width: 20, backgroundColor: colors.brand },
}));
