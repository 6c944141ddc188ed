import { parseEnvironment } from "./config";

test("names a missing value", () => {
  expect(() => parseEnvironment({})).toThrow("EXPO_PUBLIC_FIREBASE_API_KEY");
});

test("refuses a secret Mapbox token", () => {
  expect(() => parseEnvironment({ EXPO_PUBLIC_MAPBOX_TOKEN: "sk.secret" })).toThrow(
    'must start with "pk."',
  );
});
