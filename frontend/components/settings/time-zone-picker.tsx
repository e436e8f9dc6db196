import { isSupportedTimeZone } from '@pora/core/time';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { translateZoneCity } from '@/locales';
import { searchTimeZones, type ZoneMatch } from '@/services/time-zone-search';
import { AppText } from '../ui/app-text';
import { RowCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { SearchField } from '../ui/text-field';

const MAX_RESULT_COUNT = 20;
const COMMON_ZONES = [
  'Europe/Warsaw',
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Asia/Tokyo',
];

interface TimeZonePickerProps {
  onSelect: (timeZone: string) => void;
}

export function TimeZonePicker({ onSelect }: TimeZonePickerProps) {
  const { t, locale } = useTranslation();
  const [query, setQuery] = useState('');
  const formatCity = (timeZone: string) => translateZoneCity(timeZone, locale);
  const matches: ZoneMatch[] = query.trim()
    ? searchTimeZones(query, formatCity)
        .slice(0, MAX_RESULT_COUNT)
        .filter(({ name }) => isSupportedTimeZone(name))
    : COMMON_ZONES.map((name) => ({ name, mainCities: [] }));
  return (
    <>
      <SearchField label={t('settings.searchZones')} value={query} onChangeText={setQuery} />
      {matches.length === 0 && <AppText color="textMuted">{t('contacts.noMatch')}</AppText>}
      <RowCard>
        {matches.map(({ name, mainCities }) => (
          <ListRow
            key={name}
            title={formatCity(name)}
            subtitle={mainCities.join(', ') || undefined}
            onPress={() => onSelect(name)}
          />
        ))}
      </RowCard>
    </>
  );
}
