import { useEffect } from "react";
import { Pressable, View } from "react-native";
import type { MapService, MarkerMapProps, PinMapProps } from "@/services/map";

/** Shows every marker as a button, and reports an area of one degree around the camera. */
function MarkerMap(props: MarkerMapProps) {
  const { label, camera, markers, selectedMarkerId, onSelect, onBoundsChange } = props;
  useEffect(() => {
    const { lat, lng } = camera.center;
    onBoundsChange({ south: lat - 0.5, west: lng - 0.5, north: lat + 0.5, east: lng + 0.5 });
  }, [camera, onBoundsChange]);
  return (
    <View aria-label={label} {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          aria-selected={marker.id === selectedMarkerId}
          onPress={() => onSelect(marker.id)}
        />
      ))}
    </View>
  );
}

function PinMap(props: PinMapProps) {
  return <View aria-label={props.label} {...props} />;
}

/** A map keeps its props: `fireEvent(screen.getByLabelText("Venue map"), "pinChange", position)`. */
export function createMapDouble(): MapService {
  return { MarkerMap, PinMap };
}
