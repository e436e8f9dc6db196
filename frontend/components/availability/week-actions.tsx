import { countPastSlots, hasMarks, SLOTS_PER_WEEK } from '@pora/core/availability';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useNow } from '@/hooks/use-time';
import { useWeekActions } from '@/hooks/use-week-actions';
import type { WeekEditor } from '@/hooks/use-week-editor';
import { spacing } from '@/styles/tokens';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

interface WeekActionsProps {
  editor: WeekEditor;
}

export function WeekActions({ editor }: WeekActionsProps) {
  const { t } = useTranslation();
  const { copyPreviousWeek, clearWeek, repeatWeek, isPreviousLoading } = useWeekActions(editor);
  const isPast = countPastSlots(editor.week, useNow()) === SLOTS_PER_WEEK;
  const isEmpty = editor.isLoaded && !hasMarks(editor.week.slots);
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        isSmall
        label={t('availability.copy')}
        isDisabled={isPast || isPreviousLoading}
        onPress={copyPreviousWeek}
        style={styles.button}
      />
      <Button
        variant="secondary"
        isSmall
        label={t('availability.clear')}
        isDisabled={isPast || isEmpty}
        onPress={clearWeek}
        style={styles.button}
      />
      <IconButton
        isRaised
        icon="repeat"
        label={t('availability.repeat')}
        isDisabled={isPast}
        onPress={repeatWeek}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
