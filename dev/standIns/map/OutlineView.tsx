import type { Bounds, Coordinates } from "@tamani/domain";
import { useQuery } from "@tanstack/react-query";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import type { BaseMapProps, MapCamera } from "@/services/map";
import { Basemap } from "./Basemap";
import { useDragHandlers } from "./dragHandlers";
import { loadOutlines } from "./outlines";
import { clampCamera, getPositionAt, getVisibleBounds, type Viewport } from "./projection";

interface OutlineViewProps extends BaseMapProps {
  onPress: (position: Coordinates) => void;
  onBoundsChange?: (bounds: Bounds) => void;
  children: (viewport: Viewport, moveCamera: (camera: MapCamera) => void) => ReactNode;
}

function useOutlines(onLoadError: () => void) {
  const { data, isError, isFetching } = useQuery({
    queryKey: ["outlines"],
    queryFn: loadOutlines,
    staleTime: Infinity,
    networkMode: "always",
  });
  useEffect(() => {
    if (isError && !isFetching) onLoadError();
  }, [isError, isFetching, onLoadError]);
  return data ?? [];
}

export function OutlineView({
  label,
  colorScheme,
  camera,
  onPress,
  onBoundsChange,
  onLoadError,
  children,
}: OutlineViewProps) {
  const outlines = useOutlines(onLoadError);
  const [viewport, setViewport] = useState<Viewport>({ ...camera, width: 0, height: 0 });
  const [appliedCamera, setAppliedCamera] = useState(camera);
  const [isDragging, setIsDragging] = useState(false);
  const hasSize = viewport.width > 0;

  function moveCamera(target: MapCamera) {
    setViewport((current) => ({ ...current, ...clampCamera(target) }));
  }

  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    moveCamera(camera);
  }

  // A resize is not reported: the screenshot run resizes the page and must find the same state.
  const reportBounds = useEffectEvent(() => onBoundsChange?.(getVisibleBounds(viewport)));
  useEffect(() => {
    if (hasSize && !isDragging) reportBounds();
  }, [hasSize, isDragging, viewport.center, viewport.zoom]);

  const dragHandlers = useDragHandlers({
    onMove(offset, scale) {
      setIsDragging(true);
      setViewport((current) => {
        const point = { x: current.width / 2 - offset.x, y: current.height / 2 - offset.y };
        const zoom = current.zoom + Math.log2(scale);
        return { ...current, ...clampCamera({ center: getPositionAt(point, current), zoom }) };
      });
    },
    onEnd: () => setIsDragging(false),
    onTap: (point) => onPress(getPositionAt(point, viewport)),
  });

  const changeZoom = (step: number) => moveCamera({ ...viewport, zoom: viewport.zoom + step });

  return (
    <View
      testID="outline-map"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one measures zero in the browser.
        if (layout.width > 0)
          setViewport((current) => ({ ...current, width: layout.width, height: layout.height }));
      }}
    >
      <View role="img" aria-label={label} style={styles.surface} {...dragHandlers}>
        {hasSize && <Basemap viewport={viewport} colorScheme={colorScheme} outlines={outlines} />}
      </View>
      {hasSize && children(viewport, moveCamera)}
      <Stack gap="sm" style={styles.zoomButtons}>
        <IconButton icon={Plus} label="Zoom in" onPress={() => changeZoom(1)} />
        <IconButton icon={Minus} label="Zoom out" onPress={() => changeZoom(-1)} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", userSelect: "none" },
  surface: { position: "absolute", inset: 0, pointerEvents: "box-only" },
  zoomButtons: { position: "absolute", top: SPACING.md, right: SPACING.md },
});
