import type { Coordinates } from "@tamani/domain";
import { useRef, useState } from "react";
import { View } from "react-native";
import type { PinMapProps } from "@/services/map";
import { PIN_SIZE, PinShape } from "@/services/map/PinShape";
import { useDragHandlers } from "./dragHandlers";
import { OutlineView } from "./OutlineView";
import { getPositionAt, projectToScreen, type Viewport } from "./projection";

const NO_OFFSET = { x: 0, y: 0 };

interface DraggablePinProps {
  pin: Coordinates;
  viewport: Viewport;
  onDragEnd: (pin: Coordinates) => void;
}

function DraggablePin({ pin, viewport, onDragEnd }: DraggablePinProps) {
  const [offset, setOffset] = useState(NO_OFFSET);
  // A quick drag ends before its last move has rendered.
  const latestOffset = useRef(NO_OFFSET);
  const start = projectToScreen(pin, viewport);
  const tip = { x: start.x + offset.x, y: start.y + offset.y };
  const dragHandlers = useDragHandlers({
    onMove({ x, y }) {
      latestOffset.current = { x: latestOffset.current.x + x, y: latestOffset.current.y + y };
      setOffset(latestOffset.current);
    },
    onEnd() {
      const { x, y } = latestOffset.current;
      onDragEnd(getPositionAt({ x: start.x + x, y: start.y + y }, viewport));
      latestOffset.current = NO_OFFSET;
      setOffset(NO_OFFSET);
    },
  });
  return (
    <View
      role="img"
      aria-label="Pin"
      style={{
        position: "absolute",
        left: tip.x - PIN_SIZE.width / 2,
        top: tip.y - PIN_SIZE.height,
      }}
      {...dragHandlers}
    >
      <PinShape />
    </View>
  );
}

export function OutlinePinMap({ pin, onPinChange, ...props }: PinMapProps) {
  return (
    <OutlineView onPress={onPinChange} {...props}>
      {(viewport) => pin && <DraggablePin pin={pin} viewport={viewport} onDragEnd={onPinChange} />}
    </OutlineView>
  );
}
