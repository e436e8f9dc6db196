import { isSupportedTimeZone, normalizeTimeZone } from '@pora/core/time';
import { searchTimeZones } from './time-zone-search';

const searchNames = (query) => searchTimeZones(query, String).map(({ name }) => name);

test.each([
  ['mumbai', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['Calcutta', 'Asia/Kolkata'],
  [' krakow ', 'Europe/Warsaw'],
])('"%s" finds %s first', (query, expectedZone) => {
  expect(searchNames(query)[0]).toBe(expectedZone);
});

test('every zone in the picker keeps its name when it is normalized', () => {
  const timeZones = searchNames('').filter(isSupportedTimeZone);
  expect(timeZones.map(normalizeTimeZone)).toEqual(timeZones);
});
