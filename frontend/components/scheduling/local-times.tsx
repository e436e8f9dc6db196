import type { Person } from '@pora/core/api';
import {
  formatDate,
  formatTime,
  getLocalDate,
  isSupportedTimeZone,
  type Instant,
} from '@pora/core/time';
import { View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useProfile } from '@/hooks/use-profile';
import { translateZoneCity } from '@/locales';
import { formatNames } from '@/locales/formatters';
import { layout } from '@/styles/primitives';
import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';

interface LocalTimesProps {
  instant: Instant;
  people: Person[];
}

/** One line for each zone in which `instant` has a different wall time than in mine. */
export function LocalTimes({ instant, people }: LocalTimesProps) {
  const { t, locale } = useTranslation();
  const ownZone = useProfile().timeZone;
  const formatWallTime = (timeZone: string) =>
    `${formatDate(getLocalDate(instant, timeZone), 'shortWeekday', locale)} ${formatTime(instant, timeZone)}`;

  return [...new Set(people.map(({ timeZone }) => timeZone))]
    .filter(isSupportedTimeZone)
    .filter((timeZone) => formatWallTime(timeZone) !== formatWallTime(ownZone))
    .map((timeZone) => {
      const names = people
        .filter((person) => person.timeZone === timeZone)
        .map(({ displayName }) => displayName);
      return (
        <View key={timeZone} style={layout.row}>
          <Icon name="globe-outline" color="textMuted" size={16} />
          <AppText variant="detail" color="textMuted" style={layout.fill}>
            {`${formatWallTime(timeZone)}, ${translateZoneCity(timeZone, locale)} · ${formatNames(t, names)}`}
          </AppText>
        </View>
      );
    });
}
