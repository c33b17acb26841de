import { connection } from './testServer';

/** Runs SQL on the test file's database, and returns the rows. */
export async function query(text: string, values?: unknown[]) {
  return (await connection.query(text, values)).rows;
}

/** From PostgreSQL's catalogue, so that a new table is never left out. */
export async function tableNames(): Promise<string[]> {
  const rows = await query("select tablename from pg_tables where schemaname = 'public'");
  return rows.map((row) => row.tablename);
}

/** Every row of every table, each as its table's name and its JSON. */
export async function allRows(): Promise<string[]> {
  const selects = (await tableNames()).map(
    (table) => `select '${table} ' || to_json(${table}) as line from ${table}`,
  );
  const rows = await query(`${selects.join(' union all ')} order by line`);
  return rows.map((row) => row.line);
}

/** Adds copies of a row. `changes` is SQL for pairs of column and value, where `n` counts from 1. */
export function copyRow(table: string, id: string, copies: number, changes: string) {
  return query(
    `insert into ${table}
     select copy.* from ${table} as original, generate_series(1, $2) as n,
       jsonb_populate_record(original, jsonb_build_object('id', gen_random_uuid(), ${changes})) as copy
     where original.id = $1`,
    [id, copies],
  );
}

/** Remembers every row. The function that it returns puts the database back as it is now. */
export async function saveRows() {
  const tables = await tableNames();
  for (const table of tables) await query(`create temp table saved_${table} as table ${table}`);
  // Foreign keys are checked when a statement ends, so within one the tables' order doesn't matter.
  const onEveryTable = (change: (table: string) => string) =>
    `with ${tables.map((table) => `changed_${table} as (${change(table)})`).join()} select;`;
  await connection.query(`
    prepare empty as ${onEveryTable((table) => `delete from ${table}`)}
    prepare refill as ${onEveryTable((table) => `insert into ${table} overriding system value table saved_${table}`)}`);
  return async () => {
    await connection.query('execute empty; execute refill');
  };
}
