import { useEffect, useImperativeHandle, useRef, type Ref } from "react";
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from "react-native";

/** Leaves room for the hint or error under the input. */
const INPUT_MARGIN = 32;

interface InputScrollViewProps extends Pick<
  ScrollViewProps,
  "children" | "contentContainerStyle" | "refreshControl"
> {
  ref?: Ref<ScrollView>;
}

/**
 * Keeps the focused input in view when a `KeyboardAvoidingView` shrinks this scroll view. React
 * Native does so on iOS only with `automaticallyAdjustKeyboardInsets`, which ignores a footer.
 */
export function InputScrollView({ ref, ...props }: InputScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null!);
  const contentRef = useRef<View>(null!);
  const viewport = useRef({ offset: 0, height: 0 });

  useImperativeHandle(ref, () => scrollRef.current);

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number) {
      const offset = Math.min(top, top + height + INPUT_MARGIN - viewport.current.height);
      if (offset > viewport.current.offset) scrollRef.current.scrollTo({ y: offset });
    }
    // The measurement fails, and so scrolls nothing, for an input outside this scroll view.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, revealInput),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      {...props}
    />
  );
}
