import { createRectangle, getMark, type Mark } from '@pora/core/availability';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useDayNames } from '@/hooks/use-day-names';
import { useStore } from '@/hooks/use-store';
import { createStyleHook } from '@/hooks/use-styles';
import { formatRectangle } from '@/locales/formatters';
import type { GridViewport, StrokeTracker } from '@/services/availability/stroke';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { getRectangleFrame } from './geometry';
import { MarkShape } from './mark-swatch';
import { WEEKDAY_STRIP_HEIGHT } from './weekday-strip';

// These two components are the only ones that render while a finger moves.

const FINGER_CLEARANCE = 84;

interface OverlayProps {
  tracker: StrokeTracker;
  viewport: GridViewport;
}

/** Previews the stroke over the marks, which stay unchanged until the finger lifts. */
export function SelectionRectangle({
  tracker,
  viewport,
  activeMark,
}: OverlayProps & { activeMark: Mark }) {
  const styles = useStyles();
  const selection = useStore(tracker.selection);
  if (!selection) return null;
  const frame = getRectangleFrame(createRectangle(selection.anchor, selection.corner), viewport);
  return selection.isRange ? (
    <MarkShape mark={activeMark} style={[styles.outline, frame]} />
  ) : (
    <View style={[styles.outline, frame]} />
  );
}

/** Names the selection above the finger. For a single slot it adds the slot's current mark. */
export function SelectionLabel({ tracker, viewport, slots }: OverlayProps & { slots: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayNames = useDayNames('shortWeekday');
  const selection = useStore(tracker.selection);
  if (!selection) return <View aria-live="polite" style={styles.labelRow} />;

  const { anchor, corner, isRange } = selection;
  const range = formatRectangle(createRectangle(anchor, corner), dayNames);
  const fingerY =
    WEEKDAY_STRIP_HEIGHT + corner.rowIndex * viewport.rowHeight - viewport.getScrollOffset();
  return (
    <View
      aria-live="polite"
      style={[
        styles.labelRow,
        { transform: [{ translateY: Math.max(fingerY - FINGER_CLEARANCE, 0) }] },
      ]}
    >
      <View style={styles.label}>
        <AppText variant="label" color="page" isCompact>
          {isRange ? range : `${range}, ${t(`availability.marks.${getMark(slots, corner)}`)}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  outline: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  labelRow: {
    position: 'absolute',
    top: spacing.xxs,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
