import type { MessageKey, Translate } from '@/locales';

/** A failure that the user can be told about, in their own language. */
export class AppError extends Error {
  constructor(
    readonly key: MessageKey,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(key, options);
    this.name = 'AppError';
  }
}

export const isAppError = (error: unknown, key: MessageKey) => error instanceof AppError && error.key === key;

// As SQLite, Android and iOS word it. iOS words it in the phone's language, under Cocoa's code 640.
const DISK_FULL =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640|空き(容量|領域)/i;

export function isDiskFull(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL.test(error.message) || isDiskFull(error.cause));
}

/** What to show for anything thrown. A raw error never reaches the screen. */
export function describeError(
  t: Translate,
  error: unknown,
  otherwise: MessageKey = 'common.errors.unexpected',
): string {
  if (isDiskFull(error)) return t('common.errors.diskFull');
  return error instanceof AppError ? t(error.key, error.values) : t(otherwise);
}
