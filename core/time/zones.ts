/** [current, legacy] IANA names. Runtimes differ in which one they accept and report. */
const RENAMED_ZONES: readonly (readonly [string, string])[] = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

// Excludes offsets such as "+01:00" and abbreviations such as "BST", which Node reads as Dhaka.
const ZONE_NAME_PATTERN = /^(UTC|GMT|(?!SystemV)[a-z]+\/[\w+\-/]{2,50})$/i;

interface Zone {
  name: string;
  formatter: Intl.DateTimeFormat;
}

const zonesByLowerCaseName = new Map<string, Zone>();

function listAliases(name: string): readonly [string, ...string[]] {
  return RENAMED_ZONES.find((aliases) => aliases.includes(name)) ?? [name];
}

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

export function findZone(name: string): Zone | null {
  const cached = zonesByLowerCaseName.get(name.toLowerCase());
  if (cached) return cached;
  if (!ZONE_NAME_PATTERN.test(name)) return null;

  const formatter = listAliases(name).map(createFormatter).find(Boolean);
  if (!formatter) return null;
  const [currentName] = listAliases(formatter.resolvedOptions().timeZone);
  const zone = { name: currentName, formatter };
  zonesByLowerCaseName.set(name.toLowerCase(), zone);
  return zone;
}

/** Returns the canonical IANA name, or null if the runtime has no such zone. */
export function normalizeTimeZone(name: string): string | null {
  return findZone(name.trim())?.name ?? null;
}

/** An older phone can lack a zone that another person's device has. */
export function isSupportedTimeZone(name: string): boolean {
  return findZone(name) !== null;
}
