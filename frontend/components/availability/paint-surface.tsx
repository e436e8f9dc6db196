import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '@/context/appearance-context';
import { useGridKeyboard } from '@/hooks/use-grid-keyboard';
import { usePaintGesture, type PaintOptions } from '@/hooks/use-paint-gesture';
import { layout } from '@/styles/primitives';

/** Chromium otherwise ends a quick stroke with a fling, and swallows the tap that follows it. */
function preventFling(view: View | null): void {
  const element = view as unknown as HTMLElement | null;
  element?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}

interface PaintSurfaceProps extends PaintOptions {
  children: ReactNode;
}

export function PaintSurface({ children, ...options }: PaintSurfaceProps) {
  const { t } = useTranslation();
  const gesture = usePaintGesture(options);
  const keyboardHandlers = useGridKeyboard(options);
  // The "application" role makes a screen reader pass arrow keys through to the grid.
  const browserProps = Platform.select({
    web: {
      ...keyboardHandlers,
      ref: preventFling,
      role: 'application',
      tabIndex: 0,
      'aria-label': `${t('availability.grid')}. ${t('availability.keyboardHint')}`,
    } as const,
  });
  // The focusable view is outside the detector, which would treat Space and Enter as a touch.
  return (
    <View style={layout.fill} {...browserProps}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={layout.fill}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
