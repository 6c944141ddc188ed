import { DAY_MS, HOUR_MS, MINUTE_MS, type Notification } from "@tamani/domain";
import type { TFunction } from "i18next";
import type { LucideIcon } from "lucide-react-native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Gift from "lucide-react-native/icons/gift";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Hourglass from "lucide-react-native/icons/hourglass";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { Tone } from "@/constants/colors";
import { createContent } from "@/lib/notifications/content";
import { useOpenSubject } from "@/lib/notifications/openSubject";
import { useLocalization } from "@/lib/notifications/localization";
import { UnreadMark } from "./UnreadMark";

const BADGES: Record<Notification["kind"], { icon: LucideIcon; tone: Tone }> = {
  reminder_24h: { icon: CalendarClock, tone: "brand" },
  reminder_2h: { icon: AlarmClock, tone: "brand" },
  ticket_received: { icon: Gift, tone: "info" },
  order_paid: { icon: CircleCheck, tone: "success" },
  refund_pending: { icon: Hourglass, tone: "warning" },
  refund_done: { icon: HandCoins, tone: "success" },
  event_changed: { icon: CalendarSync, tone: "warning" },
  event_cancelled: { icon: CalendarX, tone: "error" },
};

function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs < MINUTE_MS) return t("notifications.age.now");
  if (ageMs < HOUR_MS)
    return t("notifications.age.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t("notifications.age.hours", { count: Math.floor(ageMs / HOUR_MS) });
  return t("notifications.age.days", { count: Math.floor(ageMs / DAY_MS) });
}

interface InboxRowProps {
  notification: Notification;
  isUnread: boolean;
  now: number;
}

export function InboxRow({ notification, isUnread, now }: InboxRowProps) {
  const localization = useLocalization();
  const openSubject = useOpenSubject();
  const { headline, title, detail, subject } = createContent(localization, notification);
  const age = formatAge(localization.t, now - notification.createdAt);
  const label = `${headline}, ${title}, ${detail}, ${age}`;
  return (
    <Touchable
      label={isUnread ? `${localization.t("notifications.unread")}, ${label}` : label}
      onPress={() => openSubject(subject)}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <IconBadge {...BADGES[notification.kind]} size={44} />
          <Stack gap="xs" isFlexible>
            <Row justify="space-between">
              <Text variant="control">{headline}</Text>
              {isUnread && <UnreadMark />}
            </Row>
            <Stack gap="none">
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="metadata" color="secondaryText">
                {detail}
              </Text>
            </Stack>
            <Text variant="caption" color={isUnread ? "price" : "secondaryText"}>
              {age}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Touchable>
  );
}
