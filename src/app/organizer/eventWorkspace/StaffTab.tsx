import type { StaffMember } from "@tamani/domain";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserRound from "lucide-react-native/icons/user-round";
import Users from "lucide-react-native/icons/users";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import { RowSkeletons } from "@/components/Skeleton";
import { useEventStaff, useRevokeStaffAccess } from "@/lib/workspace/staff";
import { GrantStaffCard } from "./GrantStaffCard";

function StaffRow({ eventId, member }: { eventId: string; member: StaffMember }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: revokeAccess, reset, isPending, error } = useRevokeStaffAccess();
  const name = member.displayName || t("workspace.staff.unnamed");

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <ListRow
        icon={UserRound}
        title={name}
        subtitle={member.email ?? undefined}
        accessory={
          <IconButton
            icon={UserMinus}
            color="error"
            label={t("workspace.staff.revokeLabel", { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("workspace.staff.revokeTitle")}
        message={t("workspace.staff.revokeMessage", { name })}
        error={error}
        onClose={closeSheet}
        action={{
          label: t("workspace.staff.revoke"),
          isLoading: isPending,
          onPress: () => revokeAccess({ eventId, userId: member.id }, { onSuccess: closeSheet }),
        }}
      />
    </>
  );
}

export function StaffTab({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const query = useEventStaff(eventId);
  return (
    <ScrollContent onRefresh={query.refetch}>
      <GrantStaffCard eventId={eventId} />
      <QueryView query={query} skeleton={<RowSkeletons rowCount={2} />}>
        {({ staff }) => (
          <Card isFlush>
            {staff.length === 0 && (
              <ListRow
                icon={Users}
                tone="neutral"
                title={t("workspace.staff.emptyTitle")}
                subtitle={t("workspace.staff.emptyMessage")}
              />
            )}
            {staff.map((member, index) => (
              <Fragment key={member.id}>
                {index > 0 && <Divider />}
                <StaffRow eventId={eventId} member={member} />
              </Fragment>
            ))}
          </Card>
        )}
      </QueryView>
    </ScrollContent>
  );
}
