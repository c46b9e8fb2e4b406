import { ApiError } from '@kilopaw/api-client';

/** The server words its errors for a runner. The phone's file system and share sheet do not. */
export function describeShareFailure(error: Error): string {
  if (error instanceof ApiError) return error.message;
  return 'This phone could not save or share the file. Try again.';
}
