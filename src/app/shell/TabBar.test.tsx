import { renderScreen } from "@test/app/renderScreen";
import { screen, userEvent } from "@testing-library/react-native";

test("pressing a tab opens its screen", async () => {
  const { navigation } = await renderScreen("Profile");
  await userEvent.press(screen.getByRole("tab", { name: "Tickets" }));
  expect(navigation.getCurrentRoute().name).toBe("Wallet");
});

test("the tabs follow the selected language", async () => {
  await renderScreen("Profile", { settings: { locale: "fr" } });
  expect(screen.getByRole("tab", { name: "Billets" })).toBeOnTheScreen();
});
