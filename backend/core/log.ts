import { inspect } from 'node:util';
import winston, { type Logger } from 'winston';

export function createLog(level: string): Logger {
  const { combine, timestamp, printf } = winston.format;
  return winston.createLogger({
    level,
    format: combine(
      timestamp(),
      printf(({ timestamp: at, level: weight, message, error }) =>
        [at, weight, message, ...(error ? [describe(error)] : [])].join(' '),
      ),
    ),
    transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn'] })],
  });
}

/** Stacks and causes only: an error's other properties can hold a request's body or a row's values. */
function describe(error: unknown): string {
  if (!(error instanceof Error)) return inspect(error);
  return error.cause ? `${error.message}: ${describe(error.cause)}` : (error.stack ?? error.message);
}
