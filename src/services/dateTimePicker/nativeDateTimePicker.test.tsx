import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { nativeDateTimePicker } from "./nativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const TIME_ZONE = "Africa/Porto-Novo";
const INITIAL_TIME = Date.parse("2027-03-01T19:00Z");
const CHOSEN_DAY = new Date("2027-03-06T19:00Z");
const CHOSEN_TIME = new Date("2027-03-05T23:30Z");

if (Platform.OS === "android") {
  const { open } = DateTimePickerAndroid;

  test("the time dialog opens on the chosen day, in the given time zone", async () => {
    open.mockImplementation(({ mode, onValueChange }) =>
      onValueChange({}, mode === "date" ? CHOSEN_DAY : CHOSEN_TIME),
    );

    const time = await nativeDateTimePicker.pickTime(INITIAL_TIME, TIME_ZONE);

    expect(open.mock.calls).toMatchObject([
      [{ mode: "date", value: new Date(INITIAL_TIME), timeZoneName: TIME_ZONE }],
      [{ mode: "time", value: CHOSEN_DAY, timeZoneName: TIME_ZONE }],
    ]);
    expect(time).toBe(CHOSEN_TIME.getTime());
  });

  test("dismissing the date dialog chooses nothing", async () => {
    open.mockImplementation(({ onDismiss }) => onDismiss());

    expect(await nativeDateTimePicker.pickTime(INITIAL_TIME, TIME_ZONE)).toBeNull();
    expect(open).toHaveBeenCalledTimes(1);
  });
} else {
  test("the inline picker works in the given time zone", () => {
    const { InlinePicker } = nativeDateTimePicker;
    const onChange = jest.fn();
    render(
      <InlinePicker time={INITIAL_TIME} timeZone={TIME_ZONE} locale="fr" onChange={onChange} />,
    );
    const [props] = DateTimePicker.mock.lastCall;

    props.onValueChange({}, CHOSEN_TIME);

    expect(props).toMatchObject({ mode: "datetime", timeZoneName: TIME_ZONE });
    expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME.getTime());
  });
}
