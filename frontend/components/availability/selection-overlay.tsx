import { createRectangle, getMark, type Mark } from '@pora/core/availability';
import { StyleSheet, View, type Text } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useDayNames } from '@/hooks/use-day-names';
import { useSelectionDisplay } from '@/hooks/use-selection-display';
import { createStyleHook } from '@/hooks/use-styles';
import { formatRectangle } from '@/locales/formatters';
import type { GridViewport, StrokeTracker } from '@/services/availability/stroke';
import { layout } from '@/styles/primitives';
import { radii, spacing } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { getRectangleFrame } from './geometry';
import { MarkShape } from './mark-swatch';
import { WEEKDAY_STRIP_HEIGHT } from './weekday-strip';

// These two components are the only ones that change while a finger moves.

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
  const [ref, display] = useSelectionDisplay<View>(tracker, ({ anchor, corner }) => ({
    frame: getRectangleFrame(createRectangle(anchor, corner), viewport),
  }));
  if (!display) return null;
  return (
    <View ref={ref} style={[styles.outline, display.frame]}>
      {display.isRange && <MarkShape mark={activeMark} style={layout.fill} />}
    </View>
  );
}

/** Names the selection above the finger. For a single slot it adds the slot's current mark. */
export function SelectionLabel({ tracker, viewport, slots }: OverlayProps & { slots: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dayNames = useDayNames('shortWeekday');
  const [ref, display] = useSelectionDisplay<Text>(tracker, ({ anchor, corner, isRange }) => {
    const range = formatRectangle(createRectangle(anchor, corner), dayNames);
    const fingerY =
      WEEKDAY_STRIP_HEIGHT + corner.rowIndex * viewport.rowHeight - viewport.getScrollOffset();
    return {
      frame: { top: Math.max(fingerY - FINGER_CLEARANCE, 0) },
      text: isRange ? range : `${range}, ${t(`availability.marks.${getMark(slots, corner)}`)}`,
    };
  });
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.labelArea]}>
      {display && (
        <AppText
          ref={ref}
          variant="label"
          color="page"
          isCompact
          style={[styles.label, display.frame]}
        >
          {display.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  outline: {
    borderWidth: 2,
    borderRadius: radii.sm,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  labelArea: { alignItems: 'center', pointerEvents: 'none' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
}));
