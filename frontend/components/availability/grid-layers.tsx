import {
  countPastSlots,
  getSlotIndexAt,
  listMarkRuns,
  SLOTS_PER_DAY,
  SLOTS_PER_WEEK,
  type LocalWeek,
  type MarkRun,
} from '@pora/core/availability';
import type { WeekBlock } from '@pora/core/calendar';
import { DAYS_PER_WEEK, SLOT_MS } from '@pora/core/time';
import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useDayNames } from '@/hooks/use-day-names';
import { createStyleHook } from '@/hooks/use-styles';
import { useNow } from '@/hooks/use-time';
import { formatItemTitle, formatRectangle } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { ItemSurface } from '../calendar/item-surface';
import { Icon, type IconName } from '../ui/icon';
import { getRectangleFrame, type GridScale } from './geometry';
import { MARK_ICON_SIZE, MarkShape } from './mark-swatch';

const DAY_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index);
export const HOUR_ROWS = Array.from({ length: 24 }, (_, hour) => (hour * SLOTS_PER_DAY) / 24);

// Busy blocks leave this share of the column uncovered, so the marks under them stay visible.
const BLOCK_INSET_RATIO = 0.35;
const MIN_LINE_SPACING = 16;

function getColumnFrame(dayIndex: number, rowCount: number, scale: GridScale) {
  return getRectangleFrame(
    { firstDay: dayIndex, lastDay: dayIndex, firstRow: 0, lastRow: rowCount - 1 },
    scale,
  );
}

export function BackgroundLayer(scale: GridScale) {
  const styles = useStyles();
  return (
    <>
      {DAY_INDEXES.map((dayIndex) => (
        <View
          key={dayIndex}
          style={[styles.column, getColumnFrame(dayIndex, SLOTS_PER_DAY, scale)]}
        />
      ))}
    </>
  );
}

export function LineLayer({ rowHeight }: GridScale) {
  const styles = useStyles();
  const rows =
    rowHeight < MIN_LINE_SPACING
      ? HOUR_ROWS
      : Array.from({ length: SLOTS_PER_DAY }, (_, row) => row);
  return rows.map((row) => <View key={row} style={[styles.line, { top: row * rowHeight }]} />);
}

interface MarkRunShapeProps extends GridScale, MarkRun {
  dayNames: string[];
}

// Memoized, so a stroke renders only the runs that it changed out of as many as 672.
const MarkRunShape = memo(function MarkRunShape({
  width,
  rowHeight,
  dayNames,
  ...run
}: MarkRunShapeProps) {
  const { t } = useTranslation();
  const frame = getRectangleFrame(run, { width, rowHeight });
  return (
    <MarkShape
      accessible
      role="img"
      aria-label={`${formatRectangle(run, dayNames)}, ${t(`availability.marks.${run.mark}`)}`}
      mark={run.mark}
      hasIcon={frame.height > MARK_ICON_SIZE}
      style={frame}
    />
  );
});

export function MarkLayer({ slots, ...scale }: GridScale & { slots: string }) {
  const dayNames = useDayNames('weekday');
  return listMarkRuns(slots).map((run) => (
    <MarkRunShape key={`${run.firstDay}/${run.firstRow}`} {...run} {...scale} dayNames={dayNames} />
  ));
}

function getBlockIcon({ item }: WeekBlock): IconName {
  if (item.isPending) return 'hourglass-outline';
  return item.source === 'meeting' ? 'people' : 'lock-closed';
}

export function BlockLayer({ blocks, ...scale }: GridScale & { blocks: WeekBlock[] }) {
  const { t } = useTranslation();
  const dayNames = useDayNames('weekday');
  return blocks.map((block) => {
    const frame = getRectangleFrame(block, scale);
    const inset = frame.width * BLOCK_INSET_RATIO;
    return (
      <ItemSurface
        key={`${block.item.id}/${block.firstDay}`}
        item={block.item}
        accessible
        role="img"
        aria-label={`${formatRectangle(block, dayNames)}, ${formatItemTitle(t, block.item)}`}
        style={[layout.center, frame, { left: frame.left + inset, width: frame.width - inset }]}
      >
        {frame.height > MARK_ICON_SIZE && (
          <Icon name={getBlockIcon(block)} color={block.item.source} size={MARK_ICON_SIZE} />
        )}
      </ItemSurface>
    );
  });
}

/** Dims the past slots and draws the line at the current time. */
export function PastLayer({ week, ...scale }: GridScale & { week: LocalWeek }) {
  const styles = useStyles();
  const now = useNow();
  const pastSlotCount = countPastSlots(week, now);
  const slotIndex = getSlotIndexAt(week, now);
  const nowTop = ((slotIndex % SLOTS_PER_DAY) + (now % SLOT_MS) / SLOT_MS) * scale.rowHeight;
  return (
    <>
      {DAY_INDEXES.map((dayIndex) => {
        const rowCount = Math.min(pastSlotCount - dayIndex * SLOTS_PER_DAY, SLOTS_PER_DAY);
        return (
          rowCount > 0 && (
            <View key={dayIndex} style={[styles.past, getColumnFrame(dayIndex, rowCount, scale)]} />
          )
        );
      })}
      {slotIndex >= 0 && slotIndex < SLOTS_PER_WEEK && (
        <View
          style={[
            getColumnFrame(Math.floor(slotIndex / SLOTS_PER_DAY), 1, scale),
            styles.nowLine,
            { top: nowTop },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { backgroundColor: colors.unavailable },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.gridLine,
    pointerEvents: 'none',
  },
  past: { backgroundColor: colors.pastOverlay, pointerEvents: 'none' },
  nowLine: { height: 2, backgroundColor: colors.event },
}));
