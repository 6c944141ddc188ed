import { PointAnnotation } from "@rnmapbox/maps";
import type { PinMapProps } from ".";
import { createPosition, parsePosition } from "./geoJson";
import { MapboxView } from "./MapboxView";
import { PinShape } from "./PinShape";

const TIP_ANCHOR = { x: 0.5, y: 1 };

export function MapboxPinMap({ pin, onPinChange, ...props }: PinMapProps) {
  return (
    <MapboxView onPress={onPinChange} {...props}>
      {pin && (
        <PointAnnotation
          id="pin"
          coordinate={createPosition(pin)}
          anchor={TIP_ANCHOR}
          draggable
          onDragEnd={({ geometry }) => onPinChange(parsePosition(geometry.coordinates))}
        >
          <PinShape />
        </PointAnnotation>
      )}
    </MapboxView>
  );
}
