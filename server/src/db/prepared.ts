import { hash } from 'node:crypto';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from './database';

/** PostgreSQL plans a statement that starts with this once for each connection, not at each call. */
export const KEEP_PLAN = '/* keep the plan */';

/** pg keeps a statement that has a name, and Kysely has no way to give one. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It passes every overload on.
  override query(text: any, ...rest: any[]): any {
    const isKept = typeof text === 'string' && text.startsWith(KEEP_PLAN);
    return super.query(isKept ? { name: hash('sha1', text), text } : text, ...rest);
  }
}

/** Leaves a gap in a statement, for the value of this name that each call will give. */
export type Given<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * A statement that is built once and keeps its plan. Use it for look-ups by key that nearly every
 * request makes, not where the best plan depends on a workspace's size. It must name the columns
 * that it returns: with `*`, it would fail once a migration added one.
 */
export function prepared<Values, Row>(
  build: (db: Database, given: Given<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let built: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    // A gap is a symbol, because no real parameter is one.
    built ??= build(db, (name) => sql`${Symbol(String(name))}`).compile();
    const parameters = built.parameters.map((one) =>
      typeof one === 'symbol' ? values[one.description as keyof Values] : one,
    );
    const { rows } = await db.executeQuery<Row>({
      ...built,
      sql: KEEP_PLAN + built.sql,
      parameters,
    });
    return rows;
  };
}

/** For `.values` or `.set`: each of these columns, from the value of the same name. */
export function columns<Values, Name extends keyof Values>(
  given: Given<Values>,
  names: readonly Name[],
): { [Column in Name]: RawBuilder<Values[Column]> } {
  return Object.fromEntries(names.map((name) => [name, given(name)])) as ReturnType<
    typeof columns<Values, Name>
  >;
}
