import { MINUTES_PER_DAY, SLOT_MINUTES } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';
import { useProfileEditor } from '@/hooks/use-profile';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { FieldPair } from '../ui/field';
import { listTimeOptions } from '../ui/options';
import { SelectField } from '../ui/select-field';

export function WorkWindowSection() {
  const { t } = useTranslation();
  const { profile, updateProfile } = useProfileEditor();
  return (
    <Card title={t('settings.workWindow')}>
      <FieldPair>
        <SelectField
          label={t('common.from')}
          options={listTimeOptions(0, profile.workEnd - SLOT_MINUTES)}
          value={profile.workStart}
          onChange={(workStart) => updateProfile({ workStart })}
        />
        <SelectField
          label={t('common.to')}
          options={listTimeOptions(profile.workStart + SLOT_MINUTES, MINUTES_PER_DAY)}
          value={profile.workEnd}
          onChange={(workEnd) => updateProfile({ workEnd })}
        />
      </FieldPair>
      <AppText variant="detail" color="textMuted">
        {t('settings.workWindowHint')}
      </AppText>
    </Card>
  );
}
