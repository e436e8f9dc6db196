import { themeSchema } from '@pora/core/api';
import { LOCALES } from '@pora/core/time';
import { useTranslation } from '@/context/appearance-context';
import { usePreferences } from '@/hooks/use-preferences';
import { Card } from '../ui/card';
import { Field } from '../ui/field';
import { SegmentedControl } from '../ui/segmented-control';

export function AppearanceSection() {
  const { t } = useTranslation();
  const { theme, locale, changeAppearance } = usePreferences();
  return (
    <Card title={t('settings.appearance')}>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          values={themeSchema.options}
          value={theme}
          getLabel={(value) => t(`settings.themes.${value}`)}
          onChange={(value) => changeAppearance({ theme: value })}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          values={LOCALES}
          value={locale}
          getLabel={(value) => t(`settings.languages.${value}`)}
          onChange={(value) => changeAppearance({ locale: value })}
        />
      </Field>
    </Card>
  );
}
