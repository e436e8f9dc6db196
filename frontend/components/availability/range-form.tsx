import { createRectanglePatch, type Mark, type Patch } from '@pora/core/availability';
import { MINUTES_PER_DAY, SLOT_MINUTES } from '@pora/core/time';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { useDayNames } from '@/hooks/use-day-names';
import { formatRectangle } from '@/locales/formatters';
import { showToast } from '@/services/toast';
import { Button } from '../ui/button';
import { FieldPair } from '../ui/field';
import { listTimeOptions } from '../ui/options';
import { SelectField } from '../ui/select-field';
import { MarkPicker } from './mark-picker';

const FRIDAY_INDEX = 4;

interface RangeFormProps {
  initialMark: Mark;
  onSubmit: (patch: Patch) => void;
}

/** Marks a range without dragging. */
export function RangeForm({ initialMark, onSubmit }: RangeFormProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const dayNames = useDayNames('weekday');
  const [mark, setMark] = useState(initialMark);
  // Null selects Monday to Friday.
  const [dayIndex, setDayIndex] = useState<number | null>(null);
  const [startMin, setStartMin] = useState(9 * 60);
  const [endMin, setEndMin] = useState(17 * 60);
  const isValid = startMin < endMin;
  const dayOptions = [
    { value: null, label: t('availability.weekdays') },
    ...dayNames.map((label, value) => ({ value, label })),
  ];

  function submitRange(): void {
    const rectangle = {
      firstDay: dayIndex ?? 0,
      lastDay: dayIndex ?? FRIDAY_INDEX,
      firstRow: startMin / SLOT_MINUTES,
      lastRow: endMin / SLOT_MINUTES - 1,
    };
    closeSheet();
    showToast(`${formatRectangle(rectangle, dayNames)}: ${t(`availability.marks.${mark}`)}`);
    onSubmit(createRectanglePatch(rectangle, mark));
  }

  return (
    <>
      <MarkPicker value={mark} onChange={setMark} />
      <SelectField
        label={t('availability.day')}
        options={dayOptions}
        value={dayIndex}
        onChange={setDayIndex}
      />
      <FieldPair>
        <SelectField
          label={t('common.from')}
          options={listTimeOptions(0, MINUTES_PER_DAY - SLOT_MINUTES)}
          value={startMin}
          onChange={setStartMin}
        />
        <SelectField
          label={t('common.to')}
          options={listTimeOptions(SLOT_MINUTES, MINUTES_PER_DAY)}
          value={endMin}
          onChange={setEndMin}
          error={isValid ? undefined : t('availability.rangeError')}
        />
      </FieldPair>
      <Button label={t('availability.apply')} isDisabled={!isValid} onPress={submitRange} />
    </>
  );
}
