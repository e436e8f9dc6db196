import { weekStartSchema } from '@pora/core/api';
import { hasMarks, type Mark } from '@pora/core/availability';
import { listWeekBlocks } from '@pora/core/calendar';
import { getWeekStart } from '@pora/core/time';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridToolbar } from '@/components/availability/grid-toolbar';
import { MarkPicker } from '@/components/availability/mark-picker';
import { PaintHint } from '@/components/availability/paint-hint';
import { WeekActions } from '@/components/availability/week-actions';
import { WeekBanner } from '@/components/availability/week-banner';
import { WeekGrid } from '@/components/availability/week-grid';
import { WeekHeader } from '@/components/availability/week-header';
import { useAccount } from '@/context/account-context';
import { useCalendarItems } from '@/hooks/use-calendar-items';
import { useToday } from '@/hooks/use-time';
import { useWeekEditor } from '@/hooks/use-week-editor';
import { layout } from '@/styles/primitives';
import { spacing } from '@/styles/tokens';
import type { TabRoutes } from '@/types/routes';

export function AvailabilityScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Availability'>) {
  const { queue } = useAccount();
  const today = useToday();
  const weekStart = weekStartSchema.safeParse(route.params?.week).data ?? getWeekStart(today);
  const editor = useWeekEditor(weekStart);
  const { week } = editor;
  const { data: items = [] } = useCalendarItems(weekStart);
  const [activeMark, setActiveMark] = useState<Mark>('P');
  const [zoomLevel, setZoomLevel] = useState(0);

  useEffect(
    () => navigation.addListener('blur', () => void queue.flushEdits()),
    [navigation, queue],
  );

  return (
    <View style={[layout.fill, layout.column, styles.screen]}>
      <WeekHeader
        weekStart={weekStart}
        onChange={(nextWeek) => navigation.setParams({ week: nextWeek })}
      />
      <MarkPicker value={activeMark} onChange={setActiveMark} />
      <View style={layout.fill}>
        <GridToolbar
          editor={editor}
          activeMark={activeMark}
          zoomLevel={zoomLevel}
          onZoomChange={setZoomLevel}
        />
        <WeekGrid
          week={week}
          blocks={listWeekBlocks(items, { weekStart, timeZone: week.timeZone })}
          zoomLevel={zoomLevel}
          painting={{
            activeMark,
            onPaint: (selection) => editor.paintSelection(selection, activeMark),
          }}
        />
        {editor.isLoaded && !hasMarks(week.slots) && <PaintHint />}
      </View>
      <WeekBanner week={week} isUnreachable={editor.isUnreachable} />
      <WeekActions editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
});
