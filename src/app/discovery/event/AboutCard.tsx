import type { Event } from "@tamani/domain";
import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { IconBadge } from "@/components/IconBadge";
import { Pill } from "@/components/Pill";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";

export function AboutCard({ event }: { event: Event }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t("discovery.event.about")}
      accessory={<Pill label={t(`common.categories.${event.category}`)} tone="brand" />}
    >
      {event.description !== "" && (
        <>
          <Text color="secondaryText" selectable>
            {event.description}
          </Text>
          <Divider />
        </>
      )}
      <Row accessible gap="md">
        <IconBadge icon={Store} />
        <Stack gap="none" isFlexible>
          <Text variant="caption" color="secondaryText">
            {t("discovery.event.organizer")}
          </Text>
          <Text weight="bold">{event.organizerName || t("common.unnamed")}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
