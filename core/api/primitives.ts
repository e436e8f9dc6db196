import * as z from 'zod';
import {
  getDayIndex,
  LOCALES,
  MINUTES_PER_DAY,
  normalizeTimeZone,
  SLOT_MINUTES,
  toIsoInstant,
} from '../time/index.ts';
import { LIMITS } from './limits.ts';

const DATE_RANGE_MESSAGE = `must be between ${LIMITS.firstDate} and ${LIMITS.lastDate}`;

function isInDateRange(isoText: string): boolean {
  return isoText >= LIMITS.firstDate && isoText.slice(0, 10) <= LIMITS.lastDate;
}

export const idSchema = z.guid().toLowerCase();
export const localeSchema = z.enum(LOCALES);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email })
      .regex(/^[^.](?!.*\.\.).*@.+\.[a-z][\w-]+$/, 'Invalid email address'),
  );

export const dateSchema = z.iso.date().refine(isInDateRange, DATE_RANGE_MESSAGE);
export const weekStartSchema = dateSchema.refine(
  (date) => getDayIndex(date) === 0,
  'must be a Monday',
);

export const instantSchema = z.iso.datetime();

/** Accepts any UTC offset and outputs UTC. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isInDateRange, DATE_RANGE_MESSAGE)
  .transform((text) => toIsoInstant(Date.parse(text)));

export const timeZoneInputSchema = z
  .string()
  .transform(normalizeTimeZone)
  .pipe(z.string('must be an IANA time zone'));

export const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(SLOT_MINUTES);

export function createDurationSchema(maxMinutes: number) {
  return z.int().min(SLOT_MINUTES).max(maxMinutes).multipleOf(SLOT_MINUTES);
}

/** One line of user text. `maxLength` counts code points, as PostgreSQL does. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .normalize('NFC')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, 'must not be empty')
    .refine(
      (text) => Array.from(text).length <= maxLength,
      `must be at most ${maxLength} characters`,
    )
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters');
}

export const titleSchema = createLineSchema(LIMITS.titleLength);
export const idParamsSchema = z.object({ id: idSchema });
