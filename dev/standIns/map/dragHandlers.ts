import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";
import type { Point } from "./projection";

/** A touch that travels fewer points than this is a tap. */
const TAP_TOLERANCE = 6;

interface DragCallbacks {
  /** Receives the movement since the last call, and the factor by which two fingers spread. */
  onMove: (offset: Point, scale: number) => void;
  onEnd?: () => void;
  onTap?: (point: Point) => void;
}

function readTouches({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

export function useDragHandlers({ onMove, onEnd, onTap }: DragCallbacks): ViewProps {
  const gesture = useRef({ x: 0, y: 0, spread: 0, distance: 0 });

  function restartGesture(event: GestureResponderEvent) {
    gesture.current = { ...gesture.current, ...readTouches(event) };
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      gesture.current = { ...readTouches(event), distance: 0 };
    },
    // The midpoint jumps when a finger lands or lifts.
    onResponderStart: restartGesture,
    onResponderEnd: restartGesture,
    onResponderMove(event) {
      const previous = gesture.current;
      const touches = readTouches(event);
      const offset = { x: touches.x - previous.x, y: touches.y - previous.y };
      gesture.current = {
        ...touches,
        distance: previous.distance + Math.hypot(offset.x, offset.y),
      };
      onMove(offset, previous.spread && touches.spread ? touches.spread / previous.spread : 1);
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      onEnd?.();
      if (gesture.current.distance < TAP_TOLERANCE) onTap?.({ x: locationX, y: locationY });
    },
  };
}
