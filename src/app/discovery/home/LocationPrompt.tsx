import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useLocationRequest } from "@/lib/discovery/location";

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
