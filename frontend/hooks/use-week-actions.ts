import { countPastSlots, EMPTY_SLOTS, hasMarks } from '@pora/core/availability';
import { addWeeks } from '@pora/core/time';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { showToast } from '@/services/toast';
import { useNow } from './use-time';
import { useWeek } from './use-week';
import type { WeekEditor } from './use-week-editor';

// Covers the 28 days that a search can reach.
const REPEAT_WEEK_OFFSETS = [1, 2, 3, 4];

/** The whole-week actions, each with its refusals and its confirmation. */
export function useWeekActions({ week, isLoaded, applyEdit, applyChange }: WeekEditor) {
  const { t } = useTranslation();
  const { askToConfirm } = useSheets();
  const { queue } = useAccount();
  const hasPastSlots = countPastSlots(week, useNow()) > 0;
  const previous = useWeek(addWeeks(week.weekStart, -1));
  const followingWeekStarts = REPEAT_WEEK_OFFSETS.map((offset) => addWeeks(week.weekStart, offset));

  function copyPreviousWeek(): void {
    if (!previous.isLoaded) return showToast(t('availability.sourceNotLoaded'));
    if (!hasMarks(previous.week.slots)) return showToast(t('availability.previousEmpty'));
    const copySlots = () => applyEdit(previous.week.slots);
    if (isLoaded && !hasMarks(week.slots)) return copySlots();
    askToConfirm({
      title: t('availability.copyTitle'),
      body: t('availability.copyBody'),
      confirmLabel: t('availability.replace'),
      onConfirm: copySlots,
    });
  }

  function clearWeek(): void {
    askToConfirm({
      title: t('availability.clearTitle'),
      body: t('availability.clearBody'),
      confirmLabel: t('availability.clearConfirm'),
      isDestructive: true,
      onConfirm: () => applyEdit(EMPTY_SLOTS),
    });
  }

  function copyToFollowingWeeks(): void {
    applyChange(followingWeekStarts.map((weekStart) => ({ weekStart, patch: week.slots })));
    showToast(t('availability.repeated'));
  }

  function repeatWeek(): void {
    if (!isLoaded) return showToast(t('availability.sourceNotLoaded'));
    if (!hasMarks(week.slots)) return showToast(t('availability.currentEmpty'));
    // Loading the targets while the user reads the prompt avoids a conflict on each of them.
    void Promise.allSettled(followingWeekStarts.map((weekStart) => queue.refreshWeek(weekStart)));
    askToConfirm({
      title: t('availability.repeat'),
      body: t(hasPastSlots ? 'availability.repeatStartedBody' : 'availability.repeatBody'),
      confirmLabel: t('availability.repeatConfirm'),
      onConfirm: copyToFollowingWeeks,
    });
  }

  return {
    copyPreviousWeek,
    clearWeek,
    repeatWeek,
    isPreviousLoading: !previous.isLoaded && !previous.isUnreachable,
  };
}
