import { CircleLayer, Image, Images, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { THEMES } from "@/constants/colors";
import type { MapMarker, MarkerMapProps } from ".";
import {
  CLUSTER_RADIUS,
  MARKER_BORDER_WIDTH,
  MARKER_ICON_SIZE,
  MARKER_RADII,
  MAX_CLUSTER_ZOOM,
} from "./constants";
import { createPoint, parsePosition } from "./geoJson";
import { MapboxView, type MapboxViewHandle } from "./MapboxView";

const { action, brand, onBrightFill, white } = THEMES.light.colors;
const BORDER_STYLE = { circleStrokeColor: white, circleStrokeWidth: MARKER_BORDER_WIDTH };
const CLUSTER_PROPERTIES = {
  count: [
    ["+", ["accumulated"], ["get", "count"]],
    ["get", "count"],
  ],
};

function createFeatures(markers: MapMarker[]): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: markers.map(({ id, position, iconName, count }) => ({
      type: "Feature",
      geometry: createPoint(position),
      properties: { markerId: id, iconName, count },
    })),
  };
}

export function MapboxMarkerMap({
  markers,
  icons,
  selectedMarkerId,
  userPosition,
  onSelect,
  ...props
}: MarkerMapProps) {
  const viewRef = useRef<MapboxViewHandle>(null);
  const sourceRef = useRef<ShapeSource>(null);
  const features = useMemo(() => createFeatures(markers), [markers]);
  const isSelected = ["==", ["get", "markerId"], selectedMarkerId ?? ""] as const;

  async function pressFeature(feature: GeoJSON.Feature | undefined) {
    if (feature?.geometry.type !== "Point") return;
    if (!feature.properties?.cluster) return onSelect(feature.properties?.markerId);
    // It rejects when new markers have replaced the cluster since the tap.
    const zoom = await sourceRef.current?.getClusterExpansionZoom(feature).catch(() => undefined);
    if (zoom !== undefined)
      viewRef.current?.moveCamera({ center: parsePosition(feature.geometry.coordinates), zoom });
  }

  return (
    <MapboxView ref={viewRef} onPress={() => onSelect(null)} {...props}>
      <Images>
        {Object.entries(icons).map(([name, Glyph]) => (
          <Image key={name} name={name}>
            <View collapsable={false} style={styles.icon}>
              <Glyph size={MARKER_ICON_SIZE} color={onBrightFill} />
            </View>
          </Image>
        ))}
      </Images>
      {userPosition && (
        <ShapeSource id="user" shape={createPoint(userPosition)}>
          <CircleLayer
            id="user-dot"
            style={{ ...BORDER_STYLE, circleColor: action, circleRadius: MARKER_RADII.user }}
          />
        </ShapeSource>
      )}
      <ShapeSource
        ref={sourceRef}
        id="markers"
        shape={features}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        clusterMaxZoomLevel={MAX_CLUSTER_ZOOM}
        clusterProperties={CLUSTER_PROPERTIES}
        onPress={({ features: [feature] }) => void pressFeature(feature)}
      >
        <CircleLayer
          id="marker-circles"
          style={{
            circleStrokeWidth: MARKER_BORDER_WIDTH,
            circleStrokeColor: ["case", isSelected, action, white],
            circleColor: ["case", isSelected, white, brand],
            circleRadius: [
              "case",
              ["has", "point_count"],
              MARKER_RADII.cluster,
              isSelected,
              MARKER_RADII.selected,
              MARKER_RADII.marker,
            ],
          }}
        />
        <SymbolLayer
          id="marker-icons"
          filter={["==", ["get", "count"], 1]}
          style={{ iconImage: ["get", "iconName"], iconAllowOverlap: true }}
        />
        <SymbolLayer
          id="marker-counts"
          filter={[">", ["get", "count"], 1]}
          style={{
            textField: ["to-string", ["get", "count"]],
            textFont: ["DIN Pro Bold", "Arial Unicode MS Bold"],
            textSize: 15,
            textColor: onBrightFill,
            textAllowOverlap: true,
          }}
        />
      </ShapeSource>
    </MapboxView>
  );
}

const styles = StyleSheet.create({ icon: { width: MARKER_ICON_SIZE, height: MARKER_ICON_SIZE } });
