import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { useMember } from "@/contexts/session";
import { walletSectionSchema, type WalletSection } from "@/lib/wallet/walletNavigation";
import { AddTicketsButton } from "./AddTicketsButton";
import { HistoryList } from "./HistoryList";
import { TicketList } from "./TicketList";

export function WalletPage({ route }: StaticScreenProps<{ section?: WalletSection } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = walletSectionSchema.catch("upcoming").parse(route.params?.section);
  const isMember = useMember() !== null;
  const actions = (
    <Row>
      {isMember && (
        <IconButton
          icon={Send}
          label={t("transfers.list.title")}
          onPress={() => navigation.navigate("Transfers")}
        />
      )}
      <AddTicketsButton />
    </Row>
  );
  const header = (
    <>
      <TabHeader title={t("wallet.title")} accessory={actions} />
      <ChipGroup
        options={walletSectionSchema.options.map((value) => ({
          value,
          label: t(`wallet.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => navigation.dispatch(CommonActions.setParams({ section: value }))}
      />
    </>
  );
  return (
    <Screen header={header}>
      {section === "history" ? <HistoryList /> : <TicketList key={section} period={section} />}
    </Screen>
  );
}
