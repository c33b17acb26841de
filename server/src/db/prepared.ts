import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { named } from './namedStatements';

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
    if (!built) {
      // A gap is a symbol, because no real parameter is one.
      const compiled = build(db, (name) => sql`${Symbol(String(name))}`).compile();
      built = { ...compiled, sql: named(compiled.sql) };
    }
    const parameters = built.parameters.map((one) =>
      typeof one === 'symbol' ? values[one.description as keyof Values] : one,
    );
    return (await db.executeQuery<Row>({ ...built, parameters })).rows;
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
