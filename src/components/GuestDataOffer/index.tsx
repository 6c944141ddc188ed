import Heart from "lucide-react-native/icons/heart";
import Receipt from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { useToast } from "@/contexts/toast";
import { useMoveGuestData, type GuestData } from "@/lib/account/guestData";
import { Button } from "../Button";
import { ErrorNotice } from "../ErrorNotice";
import { IconBadge } from "../IconBadge";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

const KINDS = [
  { name: "tickets", countField: "ticketCount", icon: Ticket },
  { name: "orders", countField: "orderCount", icon: Receipt },
  { name: "favorites", countField: "favoriteCount", icon: Heart },
] as const;

interface GuestDataOfferProps {
  userId: string;
  guestData: GuestData;
  onMoved?: () => void;
}

/** Phones are shared, so the guest's data joins an account only when its member asks. */
export function GuestDataOffer({ userId, guestData, onMoved }: GuestDataOfferProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending, error } = useMoveGuestData(() =>
    showToast(t("account.guestData.moved")),
  );
  return (
    <Stack>
      <Stack gap="xs">
        <Text role="heading" variant="price">
          {t("account.guestData.title")}
        </Text>
        <Text color="secondaryText">{t("account.guestData.message")}</Text>
      </Stack>
      <Stack gap="sm">
        {KINDS.filter(({ countField }) => guestData[countField] > 0).map(
          ({ name, countField, icon }) => (
            <Row key={name} gap="md">
              <IconBadge icon={icon} size={36} />
              <Text weight="semibold">
                {t(`account.guestData.${name}`, { count: guestData[countField] })}
              </Text>
            </Row>
          ),
        )}
      </Stack>
      <ErrorNotice error={error} />
      <Button
        label={t("account.guestData.accept")}
        isLoading={isPending}
        onPress={() => mutate(userId, { onSuccess: onMoved })}
      />
    </Stack>
  );
}
