import { sql, type Insertable } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

function inSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** Inserts rows that all have the same fields, as one JSON value rather than a parameter for each cell. */
export async function insertMany<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Insertable<Tables[Table]> & string)[];
  if (fields.length === 0) return;

  const names = fields.map((field) => [field, inSnakeCase(field)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([field, column]) => [column, row[field]])),
  );
  const columns = sql.join(fields.map((field) => sql.ref(field)));
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`.execute(
    db,
  );
}
