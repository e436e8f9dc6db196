import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { includesText } from './text-search';

/** Matches the IANA name and the city as `formatCity` spells it. Hermes cannot list zones. */
export function searchTimeZones(query: string, formatCity: (timeZone: string) => string): string[] {
  return ['UTC', ...zoneNames].filter((name) => includesText(`${formatCity(name)} ${name}`, query));
}
