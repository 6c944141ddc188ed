import Flashlight from "lucide-react-native/icons/flashlight";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useStoredValue } from "@/contexts/runtime";
import { STORED_GATE_NAME } from "@/lib/door/doorSession";

interface ScannerHeaderProps {
  eventTitle: string;
  onEditGate: () => void;
  /** Null while the camera is off. */
  torch: { isOn: boolean; onToggle: () => void } | null;
}

export function ScannerHeader({ eventTitle, onEditGate, torch }: ScannerHeaderProps) {
  const { t } = useTranslation();
  const gateName = useStoredValue(STORED_GATE_NAME);
  return (
    <Row>
      <BackButton />
      <Touchable
        label={gateName ? t("door.gate.rename", { gateName }) : t("door.gate.title")}
        onPress={onEditGate}
        style={styles.title}
      >
        {gateName ? (
          <Row justify="center">
            <Text variant="cardTitle" numberOfLines={1}>
              {gateName}
            </Text>
            <Icon icon={Pencil} size={14} color="secondaryText" />
          </Row>
        ) : (
          <Text variant="control" color="link" align="center" numberOfLines={1}>
            {t("door.gate.title")}
          </Text>
        )}
        <Text variant="caption" color="secondaryText" align="center" numberOfLines={1}>
          {eventTitle}
        </Text>
      </Touchable>
      <View style={styles.accessory}>
        {torch && (
          <IconButton
            icon={Flashlight}
            label={t(torch.isOn ? "door.torchOff" : "door.torchOn")}
            color={torch.isOn ? "warning" : "text"}
            isFilled={torch.isOn}
            onPress={torch.onToggle}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center" },
  accessory: { width: TOUCH_TARGET_SIZE },
});
