import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useProfileEditor } from '@/hooks/use-profile';
import { translateZoneCity } from '@/locales';
import { Avatar } from '../ui/avatar';
import { RowCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { NameForm } from './name-form';
import { TimeZonePicker } from './time-zone-picker';

export function ProfileSection() {
  const { t, locale } = useTranslation();
  const { showSheet, closeSheet } = useSheets();
  const { profile, updateProfile } = useProfileEditor();

  function selectTimeZone(timeZone: string): void {
    closeSheet();
    updateProfile({ timeZone });
  }

  return (
    <RowCard title={t('settings.profile')}>
      <ListRow
        title={profile.displayName}
        subtitle={profile.email}
        leading={<Avatar name={profile.displayName} />}
        onPress={() => showSheet(t('dashboard.nameTitle'), <NameForm onSaved={closeSheet} />)}
      />
      <ListRow
        title={t('settings.timeZone')}
        subtitle={translateZoneCity(profile.timeZone, locale)}
        onPress={() =>
          showSheet(t('settings.timeZone'), <TimeZonePicker onSelect={selectTimeZone} />)
        }
      />
    </RowCard>
  );
}
