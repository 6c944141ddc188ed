import { findNearestCity } from "@tamani/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useLocation, useLocationRequest } from "@/lib/discovery/location";
import { useSelectCity } from "@/lib/discovery/selectedCity";
import type { DeviceLocation } from "@/services/location";

/** Returns why `location` gives no city, or null when it gives one or may still do so. */
export function getLocationProblem(location: DeviceLocation | undefined) {
  if (!location || location.status === "undetermined") return null;
  if (location.status !== "found") return location.status;
  return findNearestCity(location.position) ? null : "far";
}

/** Gives the reason for the permission before the system asks for it. */
export function LocationPrompt({ onChooseCity }: { onChooseCity: () => void }) {
  const { t } = useTranslation();
  const request = useLocationRequest();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBadge icon={MapPin} />
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="cardTitle">
            {t("discovery.location.title")}
          </Text>
          <Text variant="metadata" color="secondaryText">
            {t("discovery.location.reason")}
          </Text>
        </Stack>
      </Row>
      <Stack gap="sm">
        <Button
          icon={LocateFixed}
          label={t("discovery.location.use")}
          isCompact
          isLoading={request.isPending}
          onPress={() => request.mutate()}
        />
        <Button
          variant="secondary"
          label={t("discovery.city.title")}
          isCompact
          onPress={onChooseCity}
        />
      </Stack>
    </Card>
  );
}

interface LocationOptionProps {
  /** Explains a failure that happened before the button was pressed. */
  isProblemShown?: boolean;
  onLocated?: () => void;
}

/** The city picker's choice of following the device's position. */
export function LocationOption({ isProblemShown, onLocated }: LocationOptionProps) {
  const { t } = useTranslation();
  const request = useLocationRequest();
  const selectCity = useSelectCity();
  const problem = getLocationProblem(useLocation());

  async function selectNearestCity() {
    const { position } = await request.mutateAsync();
    const city = position && findNearestCity(position);
    if (!city) return;
    selectCity({ cityId: city.id, source: "location" });
    onLocated?.();
  }

  const settingsAction = {
    label: t("discovery.location.openSettings"),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <>
      {problem && (isProblemShown || request.isSuccess) && (
        <Notice
          tone="info"
          icon={MapPinOff}
          message={t(`discovery.location.${problem}`)}
          action={problem === "denied" ? settingsAction : undefined}
        />
      )}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t("discovery.location.use")}
        isCompact
        isLoading={request.isPending}
        onPress={() => void selectNearestCity()}
      />
    </>
  );
}
