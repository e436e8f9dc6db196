import {
  createRectangle,
  createRectanglePatch,
  EMPTY_PATCH,
  excludePastSlots,
  getToggledMark,
  invertPatch,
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
import { useProfile } from './use-profile';
import { getShownWeek, useWeek } from './use-week';

/** One undo step. Repeating a week changes several weeks at once. */
type Change = { weekStart: IsoDate; patch: Patch }[];

interface History {
  undoChanges: Change[];
  redoChanges: Change[];
}

export type WeekEditor = ReturnType<typeof useWeekEditor>;

export function useWeekEditor(weekStart: IsoDate) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { queue } = useAccount();
  const { timeZone } = useProfile();
  const { week, isLoaded, isUnreachable } = useWeek(weekStart);
  const [historyByWeek, setHistoryByWeek] = useState<Record<IsoDate, History>>({});
  const { undoChanges, redoChanges } = historyByWeek[weekStart] ?? {
    undoChanges: [],
    redoChanges: [],
  };

  function setHistory(history: History): void {
    setHistoryByWeek({ ...historyByWeek, [weekStart]: history });
  }

  /** Queues the part of `change` that is not past, and returns the change that reverts it. */
  function enqueueChange(change: Change): Change {
    const inverse: Change = [];
    for (const { weekStart: targetStart, patch: fullPatch } of change) {
      const cached = queue.cache.getWeek(targetStart);
      const target = getShownWeek(
        { weekStart: targetStart, timeZone },
        cached,
        queue.log.edits.getValue(),
      );
      const patch = excludePastSlots(fullPatch, target, clock.now());
      if (patch === EMPTY_PATCH) continue;
      queue.addEdit({
        weekStart: targetStart,
        timeZone: target.timeZone,
        patch,
        isZoneChange: false,
      });
      // Undoing an edit to an unloaded week would overwrite the server's marks with blanks.
      if (cached) inverse.push({ weekStart: targetStart, patch: invertPatch(target.slots, patch) });
    }
    return inverse;
  }

  function applyChange(change: Change): void {
    const inverse = enqueueChange(change);
    if (inverse.length > 0) setHistory({ undoChanges: [inverse, ...undoChanges], redoChanges: [] });
  }

  function applyEdit(patch: Patch): void {
    if (excludePastSlots(patch, week, clock.now()) === EMPTY_PATCH)
      showToast(t('availability.past'));
    else applyChange([{ weekStart, patch }]);
  }

  function paintSelection({ anchor, corner, isRange }: Selection, activeMark: Mark): void {
    const mark = isRange ? activeMark : getToggledMark(week.slots, anchor, activeMark);
    applyEdit(createRectanglePatch(createRectangle(anchor, corner), mark));
  }

  function undoEdit(): void {
    const [change, ...remaining] = undoChanges;
    if (change)
      setHistory({ undoChanges: remaining, redoChanges: [enqueueChange(change), ...redoChanges] });
  }

  function redoEdit(): void {
    const [change, ...remaining] = redoChanges;
    if (change)
      setHistory({ undoChanges: [enqueueChange(change), ...undoChanges], redoChanges: remaining });
  }

  return {
    week,
    isLoaded,
    isUnreachable,
    canUndo: undoChanges.length > 0,
    canRedo: redoChanges.length > 0,
    applyChange,
    applyEdit,
    paintSelection,
    undoEdit,
    redoEdit,
  };
}
