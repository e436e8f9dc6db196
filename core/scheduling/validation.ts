import {
  assertNoFieldErrors,
  type FieldErrors,
  type Person,
  type Search,
  type SearchRequest,
} from '../api/index.ts';
import { MINUTES_PER_DAY, type Instant } from '../time/index.ts';
import { getWidestRange, type SearchContext } from './search-window.ts';

type SearchErrors = Partial<Record<keyof Search, string>>;

/** Checks the rules that span several fields or depend on today's date. */
export function findSearchErrors({ search, timeZone, now }: SearchContext): SearchErrors {
  const widest = getWidestRange(now, timeZone);
  const errors: SearchErrors = {};
  if (search.rangeStart < widest.rangeStart) {
    errors.rangeStart = `must not be before ${widest.rangeStart}`;
  }
  if (search.rangeEnd < search.rangeStart || search.rangeEnd > widest.rangeEnd) {
    errors.rangeEnd = `must be between rangeStart and ${widest.rangeEnd}`;
  }
  if ((search.dayEndMin ?? MINUTES_PER_DAY) <= (search.dayStartMin ?? 0)) {
    errors.dayEndMin = 'must be greater than dayStartMin';
  }
  return errors;
}

export function assertValidSearch(request: SearchRequest, organizer: Person, now: Instant): void {
  const errors: FieldErrors = findSearchErrors({
    search: request,
    timeZone: organizer.timeZone,
    now,
  });
  if (request.participantIds.includes(organizer.id)) {
    errors.participantIds = 'must not include the organizer';
  }
  assertNoFieldErrors(errors);
}
