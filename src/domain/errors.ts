/** Each code has a title and a message under `errors.<code>` in the `common` namespace. */
export type ErrorCode =
  | 'file-empty'
  | 'file-truncated'
  | 'file-damaged'
  | 'file-unreadable'
  | 'unsupported-format'
  | 'expected-image'
  | 'expected-gif'
  | 'expected-video'
  | 'too-many-files'
  | 'too-few-files'
  | 'input-too-large'
  | 'output-too-large'
  | 'output-side-too-long'
  | 'encode-failed'
  | 'not-enough-space'
  | 'save-denied'
  | 'save-failed'
  | 'target-too-small'
  | 'unsupported-codec'
  | 'encoder-stalled'
  | 'video-too-long'
  | 'video-over-limit'
  | 'interrupted'
  | 'cancelled'
  | 'unexpected';

/** Values that the user-facing message of a code interpolates. */
export type ErrorValues = Record<string, string | number>;

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  /** `message` is for developers; users see the translation of `code`. */
  constructor(code: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/** Returns `error` unchanged if it is an AppError, otherwise wraps it under `fallbackCode`. */
export function toAppError(error: unknown, fallbackCode: ErrorCode = 'unexpected'): AppError {
  return error instanceof AppError ? error : new AppError(fallbackCode, String(error));
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The signal was aborted');
}
