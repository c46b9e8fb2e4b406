const REFUSALS = {
  'invalid-request': [400, 'The request is not valid.'],
  unauthorized: [401, 'Please sign in again.'],
  'sign-in-failed': [401, 'That sign-in did not go through. Please try again.'],
  'session-expired': [401, 'Your sign-in has expired. Please sign in again.'],
  'not-found': [404, 'There is nothing at this address.'],
  'pet-not-found': [404, 'That pet is not in your account.'],
  'item-not-found': [404, 'That item is not in your account.'],
  'run-not-found': [404, 'That run is not in your account.'],
  'no-route': [404, 'That run has no route.'],
  'already-stored': [409, 'That workout is already in your account.'],
  'run-deleted': [410, 'That run was deleted.'],
  'too-large': [413, 'The request is too large.'],
  'pets-still-growing': [422, 'You can adopt again once all your pets are fully grown.'],
  'not-enough-gems': [422, 'You do not have enough gems for that yet.'],
  'is-an-import': [422, 'An imported run can be hidden, but not trimmed or deleted.'],
  'not-an-import': [422, 'Only imported runs can be hidden.'],
  'trim-before-start': [422, 'A run has to end after it starts.'],
  'rate-limited': [429, 'That was a lot at once. Please try again in a minute.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'Kilopaw is unavailable just now. Please try again soon.'],
} satisfies Record<string, [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export type Problem = { status: number; code: RefusalCode; message: string };

export function problemOf(code: RefusalCode, message?: string): Problem {
  const [status, usualMessage] = REFUSALS[code];
  return { status, code, message: message ?? usualMessage };
}

/** An error that is meant for the caller. Any other becomes a 500 that gives nothing away. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: RefusalCode, message?: string) {
    super(code);
    this.problem = problemOf(code, message);
  }
}
