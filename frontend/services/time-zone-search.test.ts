import { isSupportedTimeZone, normalizeTimeZone } from '@pora/core/time';
import { searchTimeZones } from './time-zone-search';

test('every zone in the picker keeps its name when it is normalized', () => {
  const timeZones = searchTimeZones('', String).filter(isSupportedTimeZone);
  expect(timeZones.map(normalizeTimeZone)).toEqual(timeZones);
});
