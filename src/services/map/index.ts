import type { Bounds, Coordinates } from "@tamani/domain";
import type { LucideIcon } from "lucide-react-native";
import type { ComponentType } from "react";
import type { ColorScheme } from "@/constants/colors";

export interface MapCamera {
  center: Coordinates;
  /** Mapbox's scale: the world is 512 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  label: string;
  /** A key of `icons`. The icon shows when `count` is 1. */
  iconName: string;
  /** How many items the marker stands for. A cluster shows the sum. */
  count: number;
}

export interface BaseMapProps {
  label: string;
  colorScheme: ColorScheme;
  /** The map opens here, and moves here each time that it receives a new object. */
  camera: MapCamera;
  /** The style or a tile failed to load. Mount the map again to retry. */
  onLoadError: () => void;
}

export interface MarkerMapProps extends BaseMapProps {
  markers: MapMarker[];
  icons: Record<string, LucideIcon>;
  selectedMarkerId: string | null;
  userPosition: Coordinates | null;
  /** Receives null for a tap beside every marker. A tap on a cluster zooms in instead. */
  onSelect: (markerId: string | null) => void;
  /** Called with the first visible area, then after each movement. */
  onBoundsChange: (bounds: Bounds) => void;
}

export interface PinMapProps extends BaseMapProps {
  pin: Coordinates | null;
  /** Called after a tap on the map or a drag of the pin. */
  onPinChange: (pin: Coordinates) => void;
}

/** Both maps fill their parent, and keep north at the top. */
export interface MapService {
  MarkerMap: ComponentType<MarkerMapProps>;
  PinMap: ComponentType<PinMapProps>;
}
