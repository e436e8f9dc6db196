import { EMPTY_PATCH } from '@pora/core/availability';
import { useAccount } from '@/context/account-context';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useProfile } from '@/hooks/use-profile';
import { useRefusedWeek } from '@/hooks/use-save-status';
import type { WeekEditor } from '@/hooks/use-week-editor';
import { translateZoneCity } from '@/locales';
import { Banner } from '../ui/banner';

/** The most pressing of: a refused week, a week that has not loaded, a week in another zone. */
export function WeekBanner({ week, isUnreachable }: Pick<WeekEditor, 'week' | 'isUnreachable'>) {
  const { t, locale } = useTranslation();
  const { askToConfirm } = useSheets();
  const { queue } = useAccount();
  const { timeZone } = useProfile();
  const refused = useRefusedWeek();

  function confirmZoneChange(): void {
    askToConfirm({
      title: t('availability.moveZone'),
      body: t('availability.moveZoneBody', { city: translateZoneCity(timeZone, locale) }),
      confirmLabel: t('meetings.confirm'),
      onConfirm: () =>
        queue.addEdit({
          weekStart: week.weekStart,
          timeZone,
          patch: EMPTY_PATCH,
          isZoneChange: true,
        }),
    });
  }

  if (refused) {
    const actions = [
      { label: t('common.retry'), onPress: () => void queue.flushEdits() },
      { label: t('common.discard'), onPress: () => queue.discardEdits(refused.weekStart) },
    ];
    return <Banner tone="danger" message={refused.message} actions={actions} />;
  }
  if (isUnreachable)
    return (
      <Banner tone="neutral" icon="cloud-offline-outline" message={t('availability.notLoaded')} />
    );
  if (week.timeZone === timeZone) return null;
  return (
    <Banner
      icon="globe-outline"
      message={t('availability.otherZone', { city: translateZoneCity(week.timeZone, locale) })}
      actions={[{ label: t('availability.moveZone'), onPress: confirmZoneChange }]}
    />
  );
}
