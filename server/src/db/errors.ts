import pg from 'pg';

const NETWORK_CODES = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// Connection exceptions, a statement, transaction or wait for a lock that timed out, a deadlock,
// too many connections, and a server that is stopping or starting.
const UNAVAILABLE_STATES = /^(08|25P03|40P01|55P03|53300|57014|57P)/;
// pg gives these no code.
const DRIVER_MESSAGES =
  /Connection terminated|timeout exceeded when trying|timeout expired|is not queryable/;
const FOREIGN_KEY_VIOLATION = '23503';

/** Whether the database could not be used just now, so that the same call may work later. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_CODES.test(code) || UNAVAILABLE_STATES.test(code) || DRIVER_MESSAGES.test(error.message)
  );
}

/** Whether what the row belongs to was deleted while the request ran. */
export function isMissingParent(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

/** For `.catch`: turns a violation of the named constraint into a refusal. */
export function refuseOn(constraint: string, refusal: Error): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal : error;
  };
}
