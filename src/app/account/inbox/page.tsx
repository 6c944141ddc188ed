import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeliveryNotice, useDeliveryProblem } from "@/components/DeliveryNotice";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { StateCard } from "@/components/StateCard";
import { useMember } from "@/contexts/session";
import { useCurrentTime } from "@/lib/clock";
import { useSearchAction } from "@/lib/discovery/searchAction";
import { useInbox } from "@/lib/notifications/inbox";
import { InboxRow } from "./InboxRow";

function GuestInbox({ notice }: { notice: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {notice}
      <StateCard
        icon={BellRing}
        title={t("notifications.guest.title")}
        message={t("notifications.guest.message")}
        action={{
          label: t("notifications.guest.action"),
          onPress: () => navigation.navigate("SignIn"),
        }}
      />
    </ScrollContent>
  );
}

function MemberInbox({ userId, notice }: { userId: string; notice: ReactNode }) {
  const { t } = useTranslation();
  const { query, readUntil } = useInbox(userId);
  const searchAction = useSearchAction();
  const now = useCurrentTime();
  return (
    <PagedList
      query={query}
      extraData={now}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <InboxRow notification={item} isUnread={item.createdAt > readUntil} now={now} />
      )}
      header={notice}
      emptyState={
        <StateCard
          icon={Bell}
          title={t("notifications.empty.title")}
          message={t("notifications.empty.message")}
          action={searchAction}
        />
      }
    />
  );
}

export function InboxPage() {
  const { t } = useTranslation();
  const member = useMember();
  const problem = useDeliveryProblem();
  const notice = problem && <DeliveryNotice problem={problem} />;
  return (
    <Screen header={<ScreenHeader title={t("notifications.title")} />}>
      {member ? (
        <MemberInbox key={member.id} userId={member.id} notice={notice} />
      ) : (
        <GuestInbox notice={notice} />
      )}
    </Screen>
  );
}
