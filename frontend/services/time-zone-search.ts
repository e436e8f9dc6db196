import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { includesText } from './text-search';

export interface ZoneMatch {
  name: string;
  mainCities: string[];
}

const UTC_GROUP = { name: 'UTC', mainCities: [], group: [], countryName: '', abbreviation: 'UTC' };

/** Matches zone names, large cities, the country, the abbreviation and `formatCity`'s spelling. */
export function searchTimeZones(
  query: string,
  formatCity: (timeZone: string) => string,
): ZoneMatch[] {
  const groups = [UTC_GROUP, ...zoneGroups.filter(({ name }) => name !== 'Etc/UTC')];
  const isQuery = (text: string) => text.toLowerCase() === query.trim().toLowerCase();
  const exactMatches = groups.filter(
    ({ countryName, abbreviation }) => isQuery(countryName) || isQuery(abbreviation),
  );
  const partialMatches = groups.filter(({ name, countryName, mainCities, group }) =>
    includesText([formatCity(name), countryName, ...mainCities, ...group].join(' '), query),
  );
  return [...new Set([...exactMatches, ...partialMatches])];
}
