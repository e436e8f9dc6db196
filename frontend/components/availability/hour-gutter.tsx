import { formatMinuteOfDay, SLOT_MINUTES } from '@pora/core/time';
import { View } from 'react-native';
import { createStyleHook } from '@/hooks/use-styles';
import { sizes } from '@/styles/tokens';
import { AppText } from '../ui/app-text';
import { HOUR_ROWS } from './grid-layers';

interface HourGutterProps {
  rowHeight: number;
}

/** Lies outside the paint gesture, so dragging it scrolls the grid. */
export function HourGutter({ rowHeight }: HourGutterProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.gutter}>
      {HOUR_ROWS.map((row) => (
        <AppText
          key={row}
          variant="caption"
          color="primary"
          allowFontScaling={false}
          selectable={false}
          style={[styles.label, { top: row * rowHeight }]}
        >
          {formatMinuteOfDay(row * SLOT_MINUTES)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  gutter: { width: sizes.hourGutter, backgroundColor: colors.primaryTint },
  label: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
}));
