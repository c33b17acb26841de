import { sql, type RawBuilder } from 'kysely';

/** For `.where(column, '=', anyOf(values))`: one parameter, however many values, even none. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
