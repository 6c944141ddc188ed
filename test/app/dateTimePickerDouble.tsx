import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { TextInput } from "react-native";
import type { DateTimePickerService, InlinePickerProps } from "@/services/dateTimePicker";

const TEST_ID = "date-time-picker";

function InlinePicker({ timeZone, onChange }: InlinePickerProps) {
  return (
    <TextInput
      testID={TEST_ID}
      onChangeText={(localTime) => onChange(fromZonedTime(localTime, timeZone).getTime())}
    />
  );
}

export function createDateTimePickerDouble(): DateTimePickerService {
  return { kind: "inline", InlinePicker };
}

/** Sets the `DateTimeField` named `label` to `localTime` ("2027-03-06T00:30") in its time zone. */
export async function pickDateTime(label: string, localTime: string, index = 0): Promise<void> {
  const buttons = screen.getAllByRole("button", { name: new RegExp(`^${label},`) });
  await userEvent.press(buttons[index]!);
  fireEvent.changeText(screen.getByTestId(TEST_ID), localTime);
  await userEvent.press(screen.getByRole("button", { name: "Confirm" }));
}
