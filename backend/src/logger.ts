import { pino, type DestinationStream, type Logger } from 'pino';

export interface ErrorSummary {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Omits `message`: Drizzle, nodemailer and Google put parameters, addresses and tokens in it. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause ? summarizeError(error.cause) : undefined,
  };
}

/** Log errors under the `error` key, which passes them through `summarizeError`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: summarizeError } }, destination);
}
