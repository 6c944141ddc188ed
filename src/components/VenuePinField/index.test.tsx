import { getCity } from "@tamani/domain";
import { fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { Providers } from "@/app/shell/Providers";
import { readLocation } from "@/services/location";
import { pressButton } from "@test/app/press";
import { createTestRuntime } from "@test/app/renderScreen";
import { VenuePinField } from ".";

jest.mock("@/services/location");

const POSITION = { lat: 5.31, lng: -4.01 };

beforeEach(() => readLocation.mockResolvedValue({ status: "denied", position: null }));

async function openPicker(value = null) {
  const onChange = jest.fn();
  await renderAsync(
    <Providers runtime={await createTestRuntime()}>
      <VenuePinField
        label="Pin"
        defaultCenter={getCity("abidjan")}
        value={value}
        onChange={onChange}
      />
    </Providers>,
  );
  await pressButton(/^Pin, /);
  return { onChange, map: await screen.findByLabelText("Venue map") };
}

test("saves the pin on confirmation", async () => {
  const { onChange, map } = await openPicker();
  fireEvent(map, "pinChange", POSITION);
  await pressButton("Confirm this location");
  expect(onChange.mock.calls).toEqual([[POSITION]]);
});

test("cannot be confirmed without a pin", async () => {
  await openPicker();
  expect(screen.getByRole("button", { name: "Confirm this location" })).toBeDisabled();
});

test("closing keeps the saved pin, and the map opens on it again", async () => {
  const { onChange, map } = await openPicker(POSITION);
  fireEvent(map, "pinChange", { lat: 6, lng: -5 });
  await pressButton("Close");
  await pressButton("Pin, Pin placed");
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByLabelText("Venue map").props.pin).toEqual(POSITION);
});

test("says why the user's location cannot be used", async () => {
  await openPicker();
  await pressButton("Use my location");
  expect(await screen.findByText("Location is turned off for Tamani.")).toBeOnTheScreen();
});

test("keeps a pin that was placed before tiles failed", async () => {
  const { onChange, map } = await openPicker();
  fireEvent(map, "pinChange", POSITION);
  fireEvent(map, "loadError");
  await pressButton("Keep the pin I placed");
  expect(onChange.mock.calls).toEqual([[POSITION]]);
});

test("takes the city centre when tiles fail", async () => {
  const { onChange, map } = await openPicker();
  fireEvent(map, "loadError");
  await pressButton("Use the city centre");
  expect(onChange.mock.calls).toEqual([[{ lat: 5.345, lng: -4.024 }]]);
});

test("takes the user's location when tiles fail", async () => {
  readLocation.mockResolvedValue({ status: "found", position: POSITION });
  const { onChange, map } = await openPicker();
  fireEvent(map, "loadError");
  await pressButton("Use my location");
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(POSITION));
});
