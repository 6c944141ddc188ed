import type { Coordinates } from "@tamani/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useRuntime } from "@/contexts/runtime";
import { useTheme } from "@/contexts/theme";
import { useUserPosition } from "@/lib/map/userPosition";
import type { MapCamera } from "@/services/map";
import { ZOOM_LEVELS } from "@/services/map/constants";
import { Button } from "../Button";
import { Card } from "../Card";
import { ModalHeader } from "../FullScreenModal";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScrollContent } from "../ScrollContent";
import { StateCard } from "../StateCard";
import { Text } from "../Text";

interface PinPickerProps {
  cityCenter: Coordinates;
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

export function PinPicker({ cityCenter, initialPin, onConfirm, onClose }: PinPickerProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { PinMap } = useRuntime().map;
  const { isLocating, problem, requestPosition } = useUserPosition();
  const [pin, setPin] = useState(initialPin);
  const [hasLoadError, setHasLoadError] = useState(false);
  const [camera, setCamera] = useState<MapCamera>(
    initialPin
      ? { center: initialPin, zoom: ZOOM_LEVELS.street }
      : { center: cityCenter, zoom: ZOOM_LEVELS.city },
  );

  async function pinUserPosition() {
    const { position } = await requestPosition();
    if (!position) return;
    if (hasLoadError) return onConfirm(position);
    setPin(position);
    setCamera({ center: position, zoom: ZOOM_LEVELS.street });
  }

  const header = <ModalHeader title={t("map.pin.title")} onClose={onClose} />;
  const locationControls = (
    <>
      {problem && <Notice tone="info" icon={MapPinOff} message={t(`map.location.${problem}`)} />}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("map.pin.locate")}
        isCompact
        isLoading={isLocating}
        onPress={() => void pinUserPosition()}
      />
    </>
  );

  if (hasLoadError) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <StateCard
            icon={MapPinOff}
            tone="warning"
            title={t("map.loadFailedTitle")}
            message={t("map.pin.loadFailed")}
            secondaryAction={{ label: t("common.retry"), onPress: () => setHasLoadError(false) }}
          >
            {pin && <Button label={t("map.pin.keep")} onPress={() => onConfirm(pin)} />}
            {locationControls}
            <Button
              variant="secondary"
              label={t("map.pin.useCityCenter")}
              isCompact
              onPress={() => onConfirm({ lat: cityCenter.lat, lng: cityCenter.lng })}
            />
          </StateCard>
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <Card isRaised style={styles.footer}>
      {locationControls}
      <Button
        label={t("map.pin.confirm")}
        isDisabled={!pin}
        onPress={() => pin && onConfirm(pin)}
      />
    </Card>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="metadata" color="secondaryText" style={styles.hint}>
        {t("map.pin.hint")}
      </Text>
      <Card isFlush style={styles.map}>
        <PinMap
          label={t("map.pin.label")}
          colorScheme={isDark ? "dark" : "light"}
          camera={camera}
          pin={pin}
          onPinChange={setPin}
          onLoadError={() => setHasLoadError(true)}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  map: { flex: 1, marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  footer: { padding: SPACING.md, gap: SPACING.sm },
});
