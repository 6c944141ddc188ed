import type { GuestPurchases } from "@tamani/domain";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { GuestDataOffer } from "@/components/GuestDataOffer";
import { useGuestData } from "@/lib/account/guestData";

interface GuestDataStepProps {
  userId: string;
  guestPurchases: GuestPurchases;
  onDone: () => void;
}

/** Follows a sign-in, and ends at once when the device holds nothing to offer. */
export function GuestDataStep({ userId, guestPurchases, onDone }: GuestDataStepProps) {
  const { t } = useTranslation();
  // Kept as first read, because the counts fall while the data moves.
  const [guestData] = useState(useGuestData(guestPurchases));
  const skipStep = useEffectEvent(onDone);

  useEffect(() => {
    if (guestData === null) skipStep();
  }, [guestData]);

  return (
    guestData && (
      <>
        <GuestDataOffer userId={userId} guestData={guestData} onMoved={onDone} />
        <Button variant="link" label={t("account.guestData.decline")} onPress={onDone} />
      </>
    )
  );
}
