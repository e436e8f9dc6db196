import { useTranslation } from '@/context/appearance-context';
import { useRuntime } from '@/context/runtime-context';
import { useHasGoogle } from '@/hooks/use-auth-options';
import { useCalendarLinks } from '@/hooks/use-calendar-links';
import { useProfileEditor } from '@/hooks/use-profile';
import { CalendarProblems } from '../calendar/calendar-problems';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/switch-row';
import { DeviceCalendarRow } from './device-calendar-row';
import { GoogleCalendarRow } from './google-calendar-row';

export function CalendarsSection() {
  const { t } = useTranslation();
  const { deviceCalendar } = useRuntime();
  const { googleLink } = useCalendarLinks();
  const { profile, updateProfile } = useProfileEditor();
  const hasGoogle = useHasGoogle();
  return (
    <>
      <CalendarProblems />
      <RowCard title={t('settings.calendars')}>
        {(hasGoogle || googleLink) && <GoogleCalendarRow />}
        {deviceCalendar && <DeviceCalendarRow />}
        <SwitchRow
          title={t('settings.blockFromBusy')}
          value={profile.blockFromBusy}
          onChange={(blockFromBusy) => updateProfile({ blockFromBusy })}
        />
      </RowCard>
    </>
  );
}
