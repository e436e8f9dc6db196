import { SettingsError } from './settings.ts';

/** Start-up validates settings, opens the database and binds the port; this names the culprit. */
export function describeStartupError(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  const { syscall, code, message, cause } = error as NodeJS.ErrnoException;
  if (syscall === 'listen') return `Cannot listen on HOST and PORT: ${message}`;
  const reason = cause instanceof Error ? cause.message : message || code;
  return `Cannot open or migrate the database at DATABASE_URL: ${String(reason)}`;
}
