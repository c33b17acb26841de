/** Data on its way from the server. A query's result is one. */
export interface Loadable<Data> {
  currentData?: Data;
  error?: { code?: string; message?: string };
  refetch: () => unknown;
}

type DataOf<Query> = Query extends Loadable<unknown> ? NonNullable<Query['currentData']> : never;

/** Several queries, by name, as one that has data once they all have. */
export function allOf<Queries extends object>(
  queries: Queries,
): Loadable<{ [Name in keyof Queries]: DataOf<Queries[Name]> }> {
  const all: Loadable<unknown>[] = Object.values(queries);
  const data = Object.entries(queries).map(([name, query]) => [name, query.currentData]);
  return {
    currentData: all.every((query) => query.currentData) ? Object.fromEntries(data) : undefined,
    error: all.find((query) => query.error)?.error,
    refetch: () => all.forEach((query) => query.refetch()),
  };
}
