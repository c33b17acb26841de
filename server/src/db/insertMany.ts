import { CompiledQuery, type Insertable } from 'kysely';
import type { Database } from './database';
import { named } from './namedStatements';
import type { Tables } from './tables';

type Field<Table extends keyof Tables> = keyof Insertable<Tables[Table]> & string;

function inSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
}

/** Inserts rows that all have the same fields, as one JSON value rather than a parameter for each cell. */
export async function insertMany<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict = '',
): Promise<void> {
  const fields = Object.keys(rows[0] ?? {}) as Field<Table>[];
  if (fields.length === 0) return;
  const names = fields.map((field) => [field, inSnakeCase(field)] as const);
  const records = rows.map((row) =>
    Object.fromEntries(names.map(([field, column]) => [column, row[field]])),
  );
  const columns = names.map(([, column]) => `"${column}"`).join();
  const statement = `
    insert into ${inSnakeCase(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${inSnakeCase(table)}, $1)
    ${onConflict}`;
  await db.executeQuery(CompiledQuery.raw(named(statement), [JSON.stringify(records)]));
}

/** The same, but a row whose key is taken replaces the stored one, except in the fields to `keep`. */
export function upsertMany<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  { key, keep = [] }: { key: Field<Table>[]; keep?: Field<Table>[] },
): Promise<void> {
  const unchanged: string[] = [...key, ...keep];
  const changes = Object.keys(rows[0] ?? {})
    .filter((field) => !unchanged.includes(field))
    .map(inSnakeCase)
    .map((column) => `"${column}" = excluded."${column}"`);
  return insertMany(
    db,
    table,
    rows,
    `on conflict (${key.map(inSnakeCase).join()}) do update set ${changes.join()}`,
  );
}
