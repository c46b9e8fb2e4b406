type ApiErrorFields = { status: number; code: string; message: string; retryAfterSeconds?: number };

/** Every failure of an API call. Its message is fit to show to a runner. */
export class ApiError extends Error {
  /** 0 when the server's answer never arrived, so the call can be tried again. */
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds?: number;

  constructor({ status, code, message, retryAfterSeconds }: ApiErrorFields, cause?: unknown) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const LOCAL_FAILURES = {
  offline: [0, 'Kilopaw could not be reached. Check your connection and try again.'],
  timeout: [0, 'Kilopaw took too long to answer. Please try again.'],
  'bad-reply': [0, 'The answer was not from Kilopaw. This network may need you to log in first.'],
  keychain: [0, 'Your sign-in could not be read. Unlock your phone and try again.'],
  'signed-out': [401, 'Please sign in again.'],
} satisfies Record<string, [status: number, message: string]>;

/** A failure that the phone finds by itself. The server words its own. */
export function localError(code: keyof typeof LOCAL_FAILURES, cause?: unknown): ApiError {
  const [status, message] = LOCAL_FAILURES[code];
  return new ApiError({ status, code, message }, cause);
}
