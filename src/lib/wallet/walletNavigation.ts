import { useNavigation } from "@react-navigation/native";
import { z } from "zod";

export const walletSectionSchema = z.enum(["upcoming", "past", "history"]);
export type WalletSection = z.infer<typeof walletSectionSchema>;

/** Returns a function that goes back to the tabs and shows a section of the wallet. */
export function useOpenWallet(): (section: WalletSection) => void {
  const navigation = useNavigation();
  return (section) =>
    navigation.navigate("Tabs", { screen: "Wallet", params: { section } }, { pop: true });
}
