import type { Locale } from '@pora/core/time';
import type { Translate } from '@/locales/types';
import type { Colors } from '@/styles/themes';
import { createRequiredContext } from './required-context';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

interface Translation {
  locale: Locale;
  t: Translate;
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export const [TranslationContext, useTranslation] =
  createRequiredContext<Translation>('TranslationContext');
