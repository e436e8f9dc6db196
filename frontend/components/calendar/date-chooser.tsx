import { dateSchema } from '@pora/core/api';
import type { IsoDate } from '@pora/core/time';
import { useState } from 'react';
import { useTranslation } from '@/context/appearance-context';
import { useSheets } from '@/context/sheet-context';
import { Button } from '../ui/button';
import { DateTimeInput } from '../ui/date-time-input';

interface DateChooserProps {
  initialDate: IsoDate;
  onChoose: (date: IsoDate) => void;
}

export function DateChooser({ initialDate, onChoose }: DateChooserProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const [date, setDate] = useState(initialDate);

  function submitDate(): void {
    closeSheet();
    onChoose(date);
  }

  return (
    <>
      <DateTimeInput label={t('events.date')} mode="date" value={date} onChange={setDate} />
      <Button
        label={t('calendar.showDay')}
        isDisabled={!dateSchema.safeParse(date).success}
        onPress={submitDate}
      />
    </>
  );
}
