import { isWithinBounds } from "@tamani/domain";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { THEMES } from "@/constants/colors";
import type { MapCamera, MarkerMapProps } from "@/services/map";
import { MARKER_BORDER_WIDTH, MARKER_ICON_SIZE, MARKER_RADII } from "@/services/map/constants";
import { createClusters, getExpansionZoom, type Cluster } from "./clusters";
import { OutlineView } from "./OutlineView";
import { getVisibleBounds, projectToScreen, type Point, type Viewport } from "./projection";

const { action, brand, white } = THEMES.light.colors;

function getCircleStyle({ x, y }: Point, innerRadius: number) {
  const radius = innerRadius + MARKER_BORDER_WIDTH;
  const size = 2 * radius;
  return { left: x - radius, top: y - radius, width: size, height: size, borderRadius: radius };
}

export function OutlineMarkerMap({
  markers,
  icons,
  selectedMarkerId,
  userPosition,
  onSelect,
  ...props
}: MarkerMapProps) {
  function renderCluster(
    cluster: Cluster,
    viewport: Viewport,
    moveCamera: (camera: MapCamera) => void,
  ) {
    const [{ id, position, label, iconName }] = cluster;
    const isCluster = cluster.length > 1;
    const isSelected = !isCluster && id === selectedMarkerId;
    const radius = MARKER_RADII[isCluster ? "cluster" : isSelected ? "selected" : "marker"];
    const count = cluster.reduce((sum, marker) => sum + marker.count, 0);
    const icon = icons[iconName];
    return (
      <Touchable
        key={id}
        label={isCluster ? `Cluster of ${count}` : label}
        style={[
          styles.circle,
          isSelected && styles.selected,
          getCircleStyle(projectToScreen(position, viewport), radius),
        ]}
        onPress={() =>
          isCluster
            ? moveCamera({ center: position, zoom: getExpansionZoom(cluster, viewport.zoom) })
            : onSelect(id)
        }
      >
        {count === 1 && icon ? (
          <Icon icon={icon} size={MARKER_ICON_SIZE} color="onBrightFill" />
        ) : (
          <Text weight="bold" color="onBrightFill">
            {count}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <OutlineView onPress={() => onSelect(null)} {...props}>
      {(viewport, moveCamera) => (
        <>
          {userPosition && (
            <View
              style={[
                styles.circle,
                styles.user,
                getCircleStyle(projectToScreen(userPosition, viewport), MARKER_RADII.user),
              ]}
            />
          )}
          {createClusters(markers, viewport.zoom)
            .filter(([{ position }]) => isWithinBounds(position, getVisibleBounds(viewport)))
            .map((cluster) => renderCluster(cluster, viewport, moveCamera))}
        </>
      )}
    </OutlineView>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: white,
    backgroundColor: brand,
  },
  selected: { borderColor: action, backgroundColor: white },
  user: { backgroundColor: action, pointerEvents: "none" },
});
