import { MARKS, type Mark } from '@pora/core/availability';
import { useTranslation } from '@/context/appearance-context';
import { SegmentedControl } from '../ui/segmented-control';
import { MarkSwatch } from './mark-swatch';

interface MarkPickerProps {
  value: Mark;
  onChange: (mark: Mark) => void;
}

export function MarkPicker(props: MarkPickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('availability.activeMark')}
      values={MARKS}
      getLabel={(mark) => t(`availability.marks.${mark}`)}
      renderIcon={(mark) => <MarkSwatch mark={mark} />}
    />
  );
}
