import { findNearestCity } from "@tamani/domain";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useLocation, useLocationRequest } from "@/lib/discovery/location";
import { useSelectCity } from "@/lib/discovery/selectedCity";
import { getLocationProblem } from "./locationProblem";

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
