import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { DeleteAccountPage } from "./account/deleteAccount/page";
import { InboxPage } from "./account/inbox/page";
import { ProfilePage } from "./account/profile/page";
import { SignInPage } from "./account/signIn/page";
import { EventPage } from "./discovery/event/page";
import { ExplorePage } from "./discovery/explore/page";
import { FavoritesPage } from "./discovery/favorites/page";
import { HomePage } from "./discovery/home/page";
import { CompetitionEditorPage } from "./organizer/competitionEditor/page";
import { CompetitionWorkspacePage } from "./organizer/competitionWorkspace/page";
import { DashboardPage } from "./organizer/dashboard/page";
import { EventEditorPage } from "./organizer/eventEditor/page";
import { EventWorkspacePage } from "./organizer/eventWorkspace/page";
import { ScannerPage } from "./organizer/scanner/page";
import { ScreenBoundary } from "./shell/ScreenBoundary";
import { TabBar } from "./shell/TabBar";
import { TabsLayout } from "./shell/TabsLayout";
import { CheckoutPage } from "./tickets/checkout/page";
import { ClaimPage } from "./tickets/claim/page";
import { PaymentPage } from "./tickets/payment/page";
import { ReceiptPage } from "./tickets/receipt/page";
import { TicketPage } from "./tickets/ticket/page";
import { TransfersPage } from "./tickets/transfers/page";
import { WalletPage } from "./tickets/wallet/page";
import { CompetitionPage } from "./voting/competition/page";
import { CompetitionsPage } from "./voting/competitions/page";
import { LedgerPage } from "./voting/ledger/page";

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: {
    Home: { screen: HomePage, linking: "" },
    Explore: { screen: ExplorePage, linking: "explore" },
    Competitions: { screen: CompetitionsPage, linking: "competitions" },
    Wallet: { screen: WalletPage, linking: "wallet" },
    Profile: { screen: ProfilePage, linking: "profile" },
  },
});

/** Each page declares its own parameters. `linking` is its path under `tamani://`. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: {
    Tabs: { screen: Tabs, layout: ({ children }) => <TabsLayout>{children}</TabsLayout> },
    SignIn: { screen: SignInPage, linking: "sign-in" },
    DeleteAccount: { screen: DeleteAccountPage, linking: "delete-account" },
    Favorites: { screen: FavoritesPage, linking: "favorites" },
    Event: { screen: EventPage, linking: "events/:eventId" },
    Checkout: { screen: CheckoutPage, linking: "events/:eventId/checkout" },
    Payment: { screen: PaymentPage, linking: "payment/:orderId" },
    Ticket: { screen: TicketPage, linking: "tickets/:ticketId" },
    Receipt: { screen: ReceiptPage, linking: "receipts/:orderId" },
    Claim: { screen: ClaimPage, linking: "claim/:purpose" },
    Inbox: { screen: InboxPage, linking: "notifications" },
    Transfers: { screen: TransfersPage, linking: "transfers" },
    Competition: { screen: CompetitionPage, linking: "competitions/:competitionId" },
    Ledger: { screen: LedgerPage, linking: "competitions/:competitionId/ledger" },
    Dashboard: { screen: DashboardPage, linking: "organizer" },
    EventEditor: { screen: EventEditorPage, linking: "organizer/event-editor" },
    EventWorkspace: { screen: EventWorkspacePage, linking: "organizer/events/:eventId" },
    Scanner: { screen: ScannerPage, linking: "scanner/:eventId" },
    CompetitionEditor: { screen: CompetitionEditorPage, linking: "organizer/competition-editor" },
    CompetitionWorkspace: {
      screen: CompetitionWorkspacePage,
      linking: "organizer/competitions/:competitionId",
    },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
