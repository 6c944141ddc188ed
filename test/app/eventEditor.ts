import { getEventFormContract } from "@tamani/domain";
import { mockFunction } from "./backend";
import { pressButton, pressControl } from "./press";
import { renderScreen } from "./renderScreen";
import { buildUser } from "../builders";
import { buildEventForm } from "../eventForm";
import { act, fireEvent, screen } from "@testing-library/react-native";

export const ORGANIZER = buildUser({ isOrganizer: true });

export async function fillField(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function chooseCity(name) {
  await pressButton(/^City,/);
  await pressControl(name, "radio");
}

export function getLastForm(handler) {
  return handler.mock.lastCall[0].form;
}

export function renderNewEditor() {
  return renderScreen("EventEditor", { member: ORGANIZER });
}

/** Opens the editor above another screen, so that it can go back. */
export async function renderStoredEditor({ status = "draft", stocks = [], ...changes } = {}) {
  mockFunction(getEventFormContract, () => ({ status, stocks, form: buildEventForm(changes) }));
  const { navigation } = await renderScreen("Dashboard", { member: ORGANIZER });
  await act(async () => navigation.navigate("EventEditor", { eventId: "event" }));
  await screen.findByLabelText("Title");
  return navigation;
}
