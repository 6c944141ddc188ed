import { CommonActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "@/components/ChipGroup";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { walletSectionSchema, type WalletSection } from "@/lib/wallet/walletNavigation";
import { AddTicketsButton } from "./AddTicketsButton";
import { HistoryList } from "./HistoryList";
import { TicketList } from "./TicketList";

export function WalletPage({ route }: StaticScreenProps<{ section?: WalletSection } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = walletSectionSchema.catch("upcoming").parse(route.params?.section);
  const header = (
    <>
      <TabHeader title={t("wallet.title")} accessory={<AddTicketsButton />} />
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
