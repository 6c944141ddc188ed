import { useNavigation } from "@react-navigation/native";
import type { ClaimPurpose } from "@tamani/domain";
import Gift from "lucide-react-native/icons/gift";
import Plus from "lucide-react-native/icons/plus";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";

/** Offers the two ways to bring existing tickets to this phone. */
export function AddTicketsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openClaim(purpose: ClaimPurpose) {
    setIsOpen(false);
    navigation.navigate("Claim", { purpose });
  }

  return (
    <>
      <IconButton icon={Plus} label={t("wallet.addTickets")} onPress={() => setIsOpen(true)} />
      <Sheet title={t("wallet.addTickets")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Card isFlush>
          <ListRow
            icon={Smartphone}
            title={t("wallet.recover")}
            subtitle={t("wallet.recoverHint")}
            onPress={() => openClaim("recovery")}
          />
          <Divider />
          <ListRow
            icon={Gift}
            title={t("wallet.receive")}
            subtitle={t("wallet.receiveHint")}
            onPress={() => openClaim("transfer")}
          />
        </Card>
      </Sheet>
    </>
  );
}
