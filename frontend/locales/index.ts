import { formatZoneCity, type Locale } from '@pora/core/time';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { pl as polishPluralRule } from 'make-plural';
import { legal as englishLegal } from './en/legal';
import { messages as englishMessages } from './en/messages';
import { cities as polishCities } from './pl/cities';
import { legal as polishLegal } from './pl/legal';
import { messages as polishMessages } from './pl/messages';
import type { Translate } from './types';

const i18n = new I18n({ en: englishMessages, pl: polishMessages });
i18n.pluralization.register('pl', createPluralizer({ pluralizer: polishPluralRule }));
// The default substitutes in several passes, which would expand "%{count}" inside a user's name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));

export const legalDocuments = { en: englishLegal, pl: polishLegal };

export const translators: Record<Locale, Translate> = {
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
  pl: (key, values) => i18n.t(key, { ...values, locale: 'pl' }),
};

export function translateZoneCity(timeZone: string, locale: Locale): string {
  const city = formatZoneCity(timeZone);
  return locale === 'pl' ? (polishCities[city] ?? city) : city;
}
