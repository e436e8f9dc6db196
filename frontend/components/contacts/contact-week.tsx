import { MARKS } from '@pora/core/availability';
import { getWeekStart } from '@pora/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useApiQuery } from '@/hooks/use-api';
import { useToday } from '@/hooks/use-time';
import { layout } from '@/styles/primitives';
import { MarkSwatch } from '../availability/mark-swatch';
import { WeekGrid } from '../availability/week-grid';
import { WeekHeader } from '../availability/week-header';
import { AppText } from '../ui/app-text';
import { QueryState } from '../ui/query-state';

interface ContactWeekProps {
  contactId: string;
}

export function ContactWeek({ contactId }: ContactWeekProps) {
  const { t } = useTranslation();
  const [weekStart, setWeekStart] = useState(getWeekStart(useToday()));
  // The socket does not report other people's strokes, so every visit refetches.
  const query = useApiQuery(
    'getContactWeek',
    { params: { id: contactId, weekStart } },
    { staleTime: 0 },
  );
  return (
    <>
      <WeekHeader weekStart={weekStart} onChange={setWeekStart} />
      <View style={styles.grid}>
        <QueryState query={query}>{(week) => <WeekGrid week={week} />}</QueryState>
      </View>
      <View style={layout.wrap}>
        {MARKS.map((mark) => (
          <View key={mark} style={layout.row}>
            <MarkSwatch mark={mark} />
            <AppText variant="caption">{t(`availability.marks.${mark}`)}</AppText>
          </View>
        ))}
        <AppText variant="caption" color="textMuted">
          {t('contacts.inMyZone')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ grid: { height: 384 } });
