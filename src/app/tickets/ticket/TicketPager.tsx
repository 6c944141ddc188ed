import type { Ticket } from "@tamani/domain";
import { useEffect, useRef } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { ScrollContent } from "@/components/ScrollContent";
import { TicketCard } from "./TicketCard";

const SCROLL_THROTTLE_MS = 16;

interface TicketPagerProps {
  tickets: Ticket[];
  index: number;
  onSelect: (index: number) => void;
}

/** An order has at most 10 tickets, so every page is rendered. */
export function TicketPager({ tickets, index, onSelect }: TicketPagerProps) {
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const visibleIndex = useRef(0);

  function scrollToSelection() {
    scrollView.current?.scrollTo({ x: index * width, animated: false });
  }

  // A swipe has already scrolled, and must not be interrupted.
  useEffect(() => {
    if (index !== visibleIndex.current) scrollToSelection();
  });

  function selectVisiblePage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, layoutMeasurement } = nativeEvent;
    const nextIndex = Math.round(contentOffset.x / layoutMeasurement.width);
    if (nextIndex === visibleIndex.current) return;
    visibleIndex.current = nextIndex;
    onSelect(nextIndex);
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="ticket-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={selectVisiblePage}
      onContentSizeChange={scrollToSelection}
    >
      {tickets.map((ticket, pageIndex) => (
        <View key={ticket.id} aria-hidden={pageIndex !== index} style={{ width, height: "100%" }}>
          <ScrollContent>
            <TicketCard ticket={ticket} />
          </ScrollContent>
        </View>
      ))}
    </ScrollView>
  );
}
