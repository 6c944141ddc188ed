import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native";
import { InputScrollView } from ".";

/** Opens the keyboard over a viewport of 300 points, with an input of 50 points at `inputTop`. */
function showKeyboard(inputTop: number) {
  const ref = createRef<ScrollView>();
  render(<InputScrollView ref={ref} />);
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
    nativeEvent: { layout: { height: 300 } },
  });
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 200, 50),
  });
  DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { height: 300 } });
  return ref.current;
}

test("scrolls to an input that the keyboard hides", () => {
  expect(showKeyboard(400).scrollTo).toHaveBeenCalledWith({ y: 182 });
});

test("does not scroll when the input is in view", () => {
  expect(showKeyboard(100).scrollTo).not.toHaveBeenCalled();
});
