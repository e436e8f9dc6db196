import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Gesture, type NativeGesture } from 'react-native-gesture-handler';
import type { GridViewport, Selection, StrokeTracker } from '@/services/availability/stroke';

const MAX_TAP_DURATION_MS = 60_000;

export interface PaintOptions {
  tracker: StrokeTracker;
  viewport: GridViewport;
  scrollGesture: NativeGesture;
  onPaint: (selection: Selection) => void;
}

/** On Android `selectionAsync` is a 50 ms vibration, which would run together during a drag. */
function playHapticTick(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();
}

export function usePaintGesture({ tracker, viewport, scrollGesture, onPaint }: PaintOptions) {
  useEffect(() => {
    // A browser can only vibrate, which is too strong to fire once per slot.
    if (Platform.OS === 'web') return;
    return tracker.selection.subscribe((selection) => selection && void playHapticTick());
  }, [tracker]);

  function finishStroke(wasCompleted: boolean): void {
    const selection = tracker.endStroke();
    if (selection && wasCompleted) onPaint(selection);
  }

  const pan = Gesture.Pan()
    .withTestId('paint-pan')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(false)
    .blocksExternalGesture(scrollGesture)
    .onBegin((touch) => tracker.beginStroke(touch, viewport))
    .onUpdate((touch) => tracker.moveStroke(touch))
    .onFinalize((_touch, wasCompleted) => finishStroke(wasCompleted));

  // On iOS and Android a pan never activates if the finger does not move.
  const tap = Gesture.Tap()
    .withTestId('paint-tap')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((touch, wasCompleted) => {
      tracker.beginStroke(touch, viewport);
      finishStroke(wasCompleted);
    });

  return Platform.OS === 'web' ? pan : Gesture.Race(pan, tap);
}
