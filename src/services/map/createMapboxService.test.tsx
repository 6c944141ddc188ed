// The library's components run as they are: only its native module is a double.
import "@rnmapbox/maps/setup-jest";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Music from "lucide-react-native/icons/music";
import { NativeModules } from "react-native";
import { createMapboxService } from "./createMapboxService";

const { RNMBXModule, RNMBXCameraModule, RNMBXShapeSourceModule } = NativeModules;
// The library's double omits an event that both platforms export.
RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";
RNMBXModule.setAccessToken.mockImplementation(async (token) => token);

const ABIDJAN = { center: { lat: 5.3, lng: -4 }, zoom: 10 };
const POINT = { type: "Point", coordinates: [-4.01, 5.31] };
const MARKER = {
  id: "zouglou",
  position: { lat: 5.31, lng: -4.01 },
  label: "Nuit du Zouglou",
  iconName: "concert",
  count: 2,
};

async function renderMap(name, overrides = {}) {
  const Component = createMapboxService("pk.test")[name];
  const props = {
    label: "Map",
    colorScheme: "light",
    camera: ABIDJAN,
    markers: [MARKER],
    icons: { concert: Music },
    selectedMarkerId: null,
    userPosition: null,
    pin: MARKER.position,
    onSelect: jest.fn(),
    onPinChange: jest.fn(),
    onBoundsChange: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<Component {...props} />);
  // The native view mounts after the first layout.
  await act(async () =>
    fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
  return { ...props, update: (changes) => screen.rerender(<Component {...props} {...changes} />) };
}

function getNativeProps(viewName) {
  return screen.UNSAFE_getByType(viewName).props;
}

function emitNativeEvent(viewName, handlerName, payload, type?) {
  const nativeEvent = { type, payload: JSON.stringify(payload) };
  return act(async () => getNativeProps(viewName)[handlerName]({ nativeEvent }));
}

function pressFeature(properties) {
  const features = [{ type: "Feature", geometry: POINT, properties }];
  return emitNativeEvent("RNMBXShapeSource", "onMapboxShapeSourcePress", { features });
}

function readCameraStop({ centerCoordinate, zoom }) {
  return { coordinates: JSON.parse(centerCoordinate).geometry.coordinates, zoom };
}

function getCameraMoves() {
  return RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => readCameraStop(stop));
}

test("turns telemetry off once the access token is set", async () => {
  createMapboxService("pk.test");
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test("opens at the camera without moving", async () => {
  await renderMap("MarkerMap");
  const { defaultStop } = getNativeProps("RNMBXCamera");
  expect(readCameraStop(defaultStop)).toEqual({ coordinates: [-4, 5.3], zoom: 10 });
  expect(getCameraMoves()).toEqual([]);
});

test("moves back when it receives a new camera with the same values", async () => {
  const { update } = await renderMap("MarkerMap");
  update({ camera: { ...ABIDJAN } });
  expect(getCameraMoves()).toEqual([{ coordinates: [-4, 5.3], zoom: 10 }]);
});

test("uses the dark style in the dark theme", async () => {
  await renderMap("MarkerMap", { colorScheme: "dark" });
  expect(getNativeProps("RNMBXMapView").styleURL).toBe("mapbox://styles/mapbox/dark-v11");
});

test("passes the markers to a clustering source, longitude first", async () => {
  await renderMap("MarkerMap");
  const { cluster, shape } = getNativeProps("RNMBXShapeSource");
  expect(cluster).toBe(1);
  expect(JSON.parse(shape).features).toMatchObject([{ geometry: POINT, properties: { count: 2 } }]);
});

test("selects a tapped marker", async () => {
  const { onSelect } = await renderMap("MarkerMap");
  await pressFeature(JSON.parse(getNativeProps("RNMBXShapeSource").shape).features[0].properties);
  expect(onSelect).toHaveBeenCalledWith("zouglou");
});

test("zooms into a tapped cluster without selecting it", async () => {
  RNMBXShapeSourceModule.getClusterExpansionZoom.mockResolvedValue({ data: 12 });
  const { onSelect } = await renderMap("MarkerMap");
  await pressFeature({ cluster: true, cluster_id: 1, point_count: 3 });
  expect(getCameraMoves()).toEqual([{ coordinates: POINT.coordinates, zoom: 12 }]);
  expect(onSelect).not.toHaveBeenCalled();
});

test("clears the selection after a tap beside the markers", async () => {
  const { onSelect } = await renderMap("MarkerMap");
  await emitNativeEvent("RNMBXMapView", "onPress", { geometry: POINT });
  expect(onSelect).toHaveBeenCalledWith(null);
});

test("reports the visible area when the map is idle", async () => {
  const { onBoundsChange } = await renderMap("MarkerMap");
  const properties = { bounds: { ne: [-3.9, 5.5], sw: [-4.1, 5.2] } };
  await emitNativeEvent("RNMBXMapView", "onMapChange", { properties }, "MapIdle");
  expect(onBoundsChange).toHaveBeenCalledWith({ south: 5.2, west: -4.1, north: 5.5, east: -3.9 });
});

test("reports a tile that fails to load", async () => {
  const { onLoadError } = await renderMap("MarkerMap");
  await emitNativeEvent("RNMBXMapView", "onMapChange", { error: "Timeout" }, "MapLoadingError");
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test("places the pin at a tap", async () => {
  const { onPinChange } = await renderMap("PinMap", { pin: null });
  await emitNativeEvent("RNMBXMapView", "onPress", { geometry: POINT });
  expect(onPinChange).toHaveBeenCalledWith({ lat: 5.31, lng: -4.01 });
});

test("moves the pin to the end of a drag", async () => {
  const { onPinChange } = await renderMap("PinMap", { pin: ABIDJAN.center });
  expect(getNativeProps("RNMBXPointAnnotation").draggable).toBe(true);
  await emitNativeEvent("RNMBXPointAnnotation", "onMapboxPointAnnotationDragEnd", {
    geometry: POINT,
  });
  expect(onPinChange).toHaveBeenCalledWith({ lat: 5.31, lng: -4.01 });
});
