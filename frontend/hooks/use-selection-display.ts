import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Selection, StrokeTracker } from '@/services/availability/stroke';

interface Display {
  frame: Partial<Record<'left' | 'top' | 'width' | 'height', number>>;
  text?: string;
}

function writeToElement(element: HTMLElement, { frame, text }: Display): void {
  for (const [name, value] of Object.entries(frame)) element.style.setProperty(name, `${value}px`);
  if (text !== undefined) element.textContent = text;
}

/**
 * Keeps one element in step with the selection. In a browser, a range that only changes size is
 * written straight to the element, because a React render would double each frame's script time.
 */
export function useSelectionDisplay<Element>(
  tracker: StrokeTracker,
  getDisplay: (selection: Selection) => Display,
) {
  const elementRef = useRef<Element>(null);
  const [selection, setSelection] = useState<Selection | null>(null);

  useEffect(
    () =>
      tracker.selection.subscribe((next) => {
        const element = Platform.OS === 'web' ? (elementRef.current as HTMLElement | null) : null;
        if (element && next) writeToElement(element, getDisplay(next));
        if (!element || !next?.isRange || !selection?.isRange) setSelection(next);
      }),
    [tracker, getDisplay, selection],
  );

  return [
    elementRef,
    selection && { ...getDisplay(selection), isRange: selection.isRange },
  ] as const;
}
