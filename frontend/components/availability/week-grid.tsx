import { SLOTS_PER_DAY, type Mark, type MarkedWeek } from '@pora/core/availability';
import type { WeekBlock } from '@pora/core/calendar';
import { useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useGridViewport } from '@/hooks/use-grid-viewport';
import { createStyleHook } from '@/hooks/use-styles';
import { StrokeTracker, type Selection } from '@/services/availability/stroke';
import { layout } from '@/styles/primitives';
import { radii } from '@/styles/tokens';
import { BackgroundLayer, BlockLayer, LineLayer, MarkLayer, PastLayer } from './grid-layers';
import { HourGutter } from './hour-gutter';
import { PaintSurface } from './paint-surface';
import { SelectionLabel, SelectionRectangle } from './selection-overlay';
import { WeekdayStrip } from './weekday-strip';

interface WeekGridProps {
  week: MarkedWeek;
  blocks?: WeekBlock[];
  zoomLevel?: number;
  /** Without it the grid is read-only. */
  painting?: { activeMark: Mark; onPaint: (selection: Selection) => void };
}

export function WeekGrid({ week, blocks, zoomLevel = 0, painting }: WeekGridProps) {
  const styles = useStyles();
  const { viewport, scrollProps } = useGridViewport(zoomLevel);
  const [tracker] = useState(() => new StrokeTracker());
  // A browser separates painting from scrolling through `touch-action` instead.
  const [scrollGesture] = useState(() => Gesture.Native().enabled(Platform.OS !== 'web'));
  const scale = { width: viewport.width, rowHeight: viewport.rowHeight };

  const layers = (
    <View style={layout.fill}>
      {viewport.height > 0 && (
        <>
          <BackgroundLayer {...scale} />
          <MarkLayer {...scale} slots={week.slots} />
          <LineLayer {...scale} />
          {blocks && <BlockLayer {...scale} blocks={blocks} />}
          <PastLayer {...scale} week={week} />
        </>
      )}
    </View>
  );

  return (
    <View style={styles.card}>
      <WeekdayStrip weekStart={week.weekStart} timeZone={week.timeZone} />
      <GestureDetector gesture={scrollGesture} touchAction="pan-y">
        <ScrollView
          testID="week-grid"
          tabIndex={painting ? -1 : 0}
          nestedScrollEnabled
          bounces={false}
          persistentScrollbar
          {...scrollProps}
        >
          <View style={[styles.content, { height: SLOTS_PER_DAY * viewport.rowHeight }]}>
            <HourGutter rowHeight={viewport.rowHeight} />
            {painting ? (
              <PaintSurface
                tracker={tracker}
                viewport={viewport}
                scrollGesture={scrollGesture}
                onPaint={painting.onPaint}
              >
                {layers}
                <SelectionRectangle
                  tracker={tracker}
                  viewport={viewport}
                  activeMark={painting.activeMark}
                />
              </PaintSurface>
            ) : (
              layers
            )}
          </View>
        </ScrollView>
      </GestureDetector>
      <SelectionLabel tracker={tracker} viewport={viewport} slots={week.slots} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  content: { flexDirection: 'row' },
}));
