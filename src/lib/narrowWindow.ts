import { useWindowDimensions } from "react-native";

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** Whether a line holds little text, because the phone is small or its text is enlarged. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
