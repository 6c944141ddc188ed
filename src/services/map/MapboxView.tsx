import { Camera, MapView } from "@rnmapbox/maps";
import { REGION_BOUNDS, type Bounds, type Coordinates } from "@tamani/domain";
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { BaseMapProps, MapCamera } from ".";
import { ZOOM_LEVELS } from "./constants";
import { createPosition, parsePosition } from "./geoJson";

const STYLE_URLS = {
  light: "mapbox://styles/mapbox/streets-v12",
  dark: "mapbox://styles/mapbox/dark-v11",
};
const ANIMATION_DURATION_MS = 400;
const MAX_BOUNDS = {
  ne: [REGION_BOUNDS.east, REGION_BOUNDS.north],
  sw: [REGION_BOUNDS.west, REGION_BOUNDS.south],
};
// Mapbox's terms require both to stay visible, and the screens put their controls elsewhere.
const LOGO_POSITION = { top: 8, left: 8 };
const ATTRIBUTION_POSITION = { top: 8, right: 8 };

export interface MapboxViewHandle {
  moveCamera: (camera: MapCamera) => void;
}

interface MapboxViewProps extends BaseMapProps {
  ref?: Ref<MapboxViewHandle>;
  onPress: (position: Coordinates) => void;
  onBoundsChange?: (bounds: Bounds) => void;
  children: ReactNode;
}

function createCameraStop({ center, zoom }: MapCamera) {
  return { centerCoordinate: createPosition(center), zoomLevel: zoom };
}

function parseBounds({ ne, sw }: { ne: GeoJSON.Position; sw: GeoJSON.Position }): Bounds {
  const { lat: north, lng: east } = parsePosition(ne);
  const { lat: south, lng: west } = parsePosition(sw);
  return { south, west, north, east };
}

export function MapboxView({
  ref,
  label,
  colorScheme,
  camera,
  onPress,
  onBoundsChange,
  onLoadError,
  children,
}: MapboxViewProps) {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const animationDuration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useImperativeHandle(ref, () => ({
    moveCamera: (target) =>
      cameraRef.current?.setCamera({ ...createCameraStop(target), animationDuration }),
  }));

  useEffect(() => {
    if (camera !== initialCamera)
      cameraRef.current?.setCamera({ ...createCameraStop(camera), animationDuration });
  }, [animationDuration, camera, initialCamera]);

  return (
    <MapView
      aria-label={label}
      style={styles.map}
      styleURL={STYLE_URLS[colorScheme]}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      // Android does not clip a SurfaceView to the rounded corners of its parent.
      surfaceView={false}
      onPress={({ geometry }) => onPress(parsePosition(geometry.coordinates))}
      onMapIdle={({ properties }) => onBoundsChange?.(parseBounds(properties.bounds))}
      onMapLoadingError={onLoadError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={createCameraStop(initialCamera)}
        minZoomLevel={ZOOM_LEVELS.min}
        maxZoomLevel={ZOOM_LEVELS.max}
        maxBounds={MAX_BOUNDS}
      />
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
