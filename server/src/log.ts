import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  stack?: string;
}

// An error's other properties can hold secrets: the Bot API's address holds the bot's token, and
// PostgreSQL's details hold the failing row.
function describeError(error: Error): LoggedError {
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
