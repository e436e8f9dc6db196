import { SLOTS_PER_DAY } from '@pora/core/availability';
import { SLOT_MINUTES } from '@pora/core/time';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import type { GridViewport } from '@/services/availability/stroke';
import { sizes } from '@/styles/tokens';
import { useProfile } from './use-profile';

/** The least row height at each zoom level. The first level fits the working window. */
export const ZOOM_ROW_HEIGHTS = [4, 20, sizes.touchTarget];

export function useGridViewport(zoomLevel: number) {
  const { workStart, workEnd } = useProfile();
  const scrollRef = useRef<ScrollView>(null);
  // Counted in rows so that the same time stays at the top when the row height changes.
  const topRowRef = useRef(workStart / SLOT_MINUTES);
  // A resize emits scroll events with clamped offsets, so the row to restore is kept separately.
  const restoredRowRef = useRef(workStart / SLOT_MINUTES);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const fittedRowHeight = height / ((workEnd - workStart) / SLOT_MINUTES);
  const rowHeight = Math.max(fittedRowHeight, ZOOM_ROW_HEIGHTS[zoomLevel] ?? 0);

  function scrollTo(offset: number): void {
    const y = Math.max(Math.min(offset, SLOTS_PER_DAY * rowHeight - height), 0);
    topRowRef.current = y / rowHeight;
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const restoreScroll = () => scrollTo(restoredRowRef.current * rowHeight);
  const restoreAfterRender = useEffectEvent(restoreScroll);
  useLayoutEffect(() => {
    restoredRowRef.current = zoomLevel === 0 ? workStart / SLOT_MINUTES : topRowRef.current;
    restoreAfterRender();
  }, [zoomLevel, workStart, rowHeight]);

  const viewport: GridViewport = {
    width: width - sizes.hourGutter,
    height,
    rowHeight,
    getScrollOffset: () => topRowRef.current * rowHeight,
    scrollTo,
  };
  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onContentSizeChange: restoreScroll,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A hidden tab measures as empty in a browser.
      if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      topRowRef.current = nativeEvent.contentOffset.y / rowHeight;
    },
  };
  return { viewport, scrollProps };
}
