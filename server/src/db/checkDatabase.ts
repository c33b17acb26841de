import pg from 'pg';

type Connection = Pick<pg.ClientBase, 'query'>;

async function checkEncoding(connection: Connection): Promise<void> {
  const { rows } = await connection.query('show server_encoding');
  const encoding: string = rows[0].server_encoding;
  if (encoding === 'UTF8') return;
  throw new Error(
    `The database's encoding is ${encoding}, which can't hold all that people type. Create it with the encoding UTF8.`,
  );
}

async function backendOf(connection: Connection): Promise<number> {
  const { rows } = await connection.query('select pg_backend_pid()');
  return rows[0].pg_backend_pid;
}

/** Time-outs, prepared statements and the job queue's signals all live on a connection. */
export async function checkOwnConnections(one: Connection, other: Connection): Promise<void> {
  const atFirst = await backendOf(one);
  const isShared = (await backendOf(other)) === atFirst;
  const hasMoved = (await backendOf(one)) !== atFirst;
  if (!isShared && !hasMoved) return;
  throw new Error(
    "DATABASE_URL leads to a pooler that shares connections between clients. Use its session mode, or PostgreSQL's own address.",
  );
}

/** Rejects, naming the cause, if a server could start on this database but not work on it. */
export async function checkDatabase(options: pg.ClientConfig): Promise<void> {
  const [one, other] = [new pg.Client(options), new pg.Client(options)];
  try {
    await one.connect();
    await other.connect();
    await checkEncoding(one);
    await checkOwnConnections(one, other);
  } finally {
    await Promise.all([one.end(), other.end()]);
  }
}
