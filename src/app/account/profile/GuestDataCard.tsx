import { Card } from "@/components/Card";
import { GuestDataOffer } from "@/components/GuestDataOffer";
import { useGuestData, useGuestPurchases } from "@/lib/account/guestData";

/** Keeps the offer that follows a sign-in available for as long as the device holds guest data. */
export function GuestDataCard({ userId }: { userId: string }) {
  const guestData = useGuestData(useGuestPurchases().data);
  return (
    guestData && (
      <Card borderColor="brand">
        <GuestDataOffer userId={userId} guestData={guestData} />
      </Card>
    )
  );
}
