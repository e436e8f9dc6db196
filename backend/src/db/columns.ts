import type { Cursor } from '@pora/core/api';
import { asc, desc, inArray, sql, type SQL } from 'drizzle-orm';
import { check, customType, type PgColumn } from 'drizzle-orm/pg-core';

/** A timestamptz column that is read and written as ISO 8601 UTC, the wire format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export function checkOneOf(name: string, column: PgColumn, values: readonly string[]) {
  return check(name, inArray(column, [...values]).inlineParams());
}

/** The filter and the order for keyset pagination over (`instantColumn`, `idColumn`). */
export function createKeyset(
  [instantColumn, idColumn]: [PgColumn, PgColumn],
  direction: 'asc' | 'desc',
  cursor: Cursor | undefined,
): { filter: SQL | undefined; order: SQL[] } {
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    filter: cursor && sql`(${instantColumn}, ${idColumn}) ${operator} (${cursor[0]}, ${cursor[1]})`,
    order: [instantColumn, idColumn].map(direction === 'asc' ? asc : desc),
  };
}
