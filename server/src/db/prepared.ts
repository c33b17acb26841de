import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from './database';

/** Stands, in a statement, for one of the values that each call will give. */
export type Given<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/** For `.values` or `.set`: each of these columns, from the value of the same name. */
export function columns<Values, Name extends keyof Values>(
  given: Given<Values>,
  names: readonly Name[],
): { [Column in Name]: RawBuilder<Values[Column]> } {
  return Object.fromEntries(names.map((name) => [name, given(name)])) as ReturnType<
    typeof columns<Values, Name>
  >;
}

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const statementNames = new Map<string, string>();

/**
 * A statement that is built once, and planned once for each connection. Use it for look-ups by key
 * that nearly every request makes. A query whose best plan depends on a workspace's size is better
 * planned afresh.
 */
export function prepared<Values, Row>(
  build: (db: Database, given: Given<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  let statement: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    if (!statement) {
      statement = build(db, (name) => sql`${new Placeholder<Values>(name)}`).compile();
      statementNames.set(statement.sql, `statement ${statementNames.size}`);
    }
    const parameters = statement.parameters.map((one) =>
      one instanceof Placeholder ? values[one.name as keyof Values] : one,
    );
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}

/** Kysely can't name a statement, and a name is what makes pg keep its plan. */
export class PreparingClient extends pg.Client {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- It passes every overload on.
  override query(text: any, ...rest: any[]): any {
    const name = statementNames.get(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}
