type BackendErrorDetails = { code: string; status?: number; retryAfterMs?: number };

/** A failed backend call. `message` may be shown to the user. It holds no request data or token. */
export class BackendError extends Error {
  /** The server's error code, or `unreachable`, `canceled`, `signed_out` or `invalid_response`. */
  readonly code: string;
  /** The HTTP status, or null when no usable response arrived. */
  readonly status: number | null;
  /** The delay that the server asked for, or 0. */
  readonly retryAfterMs: number;

  constructor(message: string, { code, status, retryAfterMs }: BackendErrorDetails) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
    this.status = status ?? null;
    this.retryAfterMs = retryAfterMs ?? 0;
  }
}

export function createUnreachableError(): BackendError {
  return new BackendError('The server cannot be reached. Check your connection.', {
    code: 'unreachable',
  });
}

export function createCanceledError(): BackendError {
  return new BackendError('That was cancelled.', { code: 'canceled' });
}

export function createInvalidResponseError(
  details?: Omit<BackendErrorDetails, 'code'>,
): BackendError {
  const message = 'The server is not answering properly. Try again later.';
  return new BackendError(message, { ...details, code: 'invalid_response' });
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof BackendError && error.status === status;
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof BackendError && error.code === code;
}

/** Returns text for the user. The message of any other error may contain SQL or task text. */
export function getErrorMessage(error: unknown): string {
  return error instanceof BackendError
    ? error.message
    : 'Something went wrong on this device. Check that it has free space, then try again.';
}
