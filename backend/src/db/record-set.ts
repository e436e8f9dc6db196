import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';

/**
 * A FROM item with the columns of `table`, holding `rows`. Sending them as one JSON parameter avoids
 * the limit of 65,535 bind parameters and the cost of building SQL per value. Absent fields are null.
 */
export function toRecordSet<Table extends PgTable>(
  table: Table,
  rows: Partial<Table['$inferSelect']>[],
): SQL {
  const columnNames = Object.keys(getTableColumns(table)).map(
    (key) => [key, toSnakeCase(key)] as const,
  );
  const records = rows.map((row) =>
    Object.fromEntries(columnNames.map(([key, name]) => [name, row[key]])),
  );
  return sql`json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  await db.execute(sql`insert into ${table} select * from ${toRecordSet(table, rows)}`);
}
