import {
  createRectangle,
  createRectanglePatch,
  EMPTY_PATCH,
  excludePastSlots,
  getToggledMark,
  invertPatch,
  type LocalWeek,
  type Mark,
  type Patch,
} from '@pora/core/availability';
import type { IsoDate } from '@pora/core/time';
import { useState } from 'react';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import type { Selection } from '@/services/availability/stroke';
import { showToast } from '@/services/toast';
import { useWeek } from './use-week';

interface History {
  undoPatches: Patch[];
  redoPatches: Patch[];
}

export type WeekEditor = ReturnType<typeof useWeekEditor>;

export function useWeekEditor(weekStart: IsoDate) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { queue } = useAccount();
  const { week, isLoaded, isUnreachable } = useWeek(weekStart);
  const [historyByWeek, setHistoryByWeek] = useState<Record<IsoDate, History>>({});
  const { undoPatches, redoPatches } = historyByWeek[weekStart] ?? {
    undoPatches: [],
    redoPatches: [],
  };

  function setHistory(history: History): void {
    setHistoryByWeek({ ...historyByWeek, [weekStart]: history });
  }

  /** Returns false if every slot that `patch` covers is past. */
  function enqueuePatch(target: LocalWeek, patch: Patch): boolean {
    const futurePatch = excludePastSlots(patch, target, clock.now());
    if (futurePatch === EMPTY_PATCH) return false;
    queue.addEdit({
      weekStart: target.weekStart,
      timeZone: target.timeZone,
      patch: futurePatch,
      isZoneChange: false,
    });
    return true;
  }

  function applyEdit(patch: Patch): void {
    if (!enqueuePatch(week, patch)) return showToast(t('availability.past'));
    // Undoing an edit to an unloaded week would overwrite the server's marks with blanks.
    if (isLoaded)
      setHistory({
        undoPatches: [invertPatch(week.slots, patch), ...undoPatches],
        redoPatches: [],
      });
  }

  function paintSelection({ anchor, corner, isRange }: Selection, activeMark: Mark): void {
    const mark = isRange ? activeMark : getToggledMark(week.slots, anchor, activeMark);
    applyEdit(createRectanglePatch(createRectangle(anchor, corner), mark));
  }

  function undoEdit(): void {
    const [patch, ...remaining] = undoPatches;
    if (!patch) return;
    enqueuePatch(week, patch);
    setHistory({
      undoPatches: remaining,
      redoPatches: [invertPatch(week.slots, patch), ...redoPatches],
    });
  }

  function redoEdit(): void {
    const [patch, ...remaining] = redoPatches;
    if (!patch) return;
    enqueuePatch(week, patch);
    setHistory({
      undoPatches: [invertPatch(week.slots, patch), ...undoPatches],
      redoPatches: remaining,
    });
  }

  return {
    week,
    isLoaded,
    isUnreachable,
    canUndo: undoPatches.length > 0,
    canRedo: redoPatches.length > 0,
    enqueuePatch,
    applyEdit,
    paintSelection,
    undoEdit,
    redoEdit,
  };
}
