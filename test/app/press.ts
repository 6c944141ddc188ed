import { fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for the control, presses it, and flushes the updates that the press causes. */
export async function pressControl(name: string | RegExp, role: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl(name, "button");
}
