import { ApiError } from '@kilopaw/api-client';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { Clock } from '@/device/clock/types';

import { backoffMs } from '../utils/backoff';

export type RetryLoop = {
  start(): void;
  stop(): void;
  /** Makes an attempt now, cutting any backoff short. Resolves once it has succeeded or failed. */
  attemptNow(): Promise<void>;
};

type RetryLoopOptions = {
  queryClient: QueryClient;
  queryKey: string[];
  clock: Clock;
  work(): Promise<void>;
  onOutcome(error: Error | null): void;
};

/** Does `work` on demand, one attempt at a time, and again with backoff while it fails. */
export function createRetryLoop({
  queryClient,
  queryKey,
  clock,
  work,
  onOutcome,
}: RetryLoopOptions): RetryLoop {
  const oneAtATime = new Mutex();
  let failureCount = 0;
  let rateLimit: { error: ApiError; endsAt: number } | null = null;
  let unsubscribe: (() => void) | null = null;

  // Backoff is the refetch interval and not `retry`, whose waits cannot be cut short on reconnect.
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn: ({ signal }) => oneAtATime.runExclusive(() => attempt(signal)),
    // Only a query with data restarts on `refetch`. One without joins the attempt under way,
    // which may have begun before the newest change.
    initialData: null,
    retry: false,
    gcTime: 0,
    networkMode: 'always',
    refetchInterval: () =>
      failureCount > 0 && Math.max(backoffMs(failureCount, Math.random()), rateLimitMsLeft()),
    refetchIntervalInBackground: true,
  });

  async function attempt(signal: AbortSignal): Promise<null> {
    if (signal.aborted) return null;
    if (rateLimit && rateLimitMsLeft() > 0) throw rateLimit.error;

    try {
      await work();
    } catch (error) {
      noteFailure(error as Error);
      throw error;
    }
    failureCount = 0;
    onOutcome(null);
    return null;
  }

  function noteFailure(error: Error): void {
    failureCount += 1;
    if (error instanceof ApiError && error.retryAfterSeconds) {
      rateLimit = { error, endsAt: clock.monotonicNow() + error.retryAfterSeconds * 1000 };
    }
    onOutcome(error);
  }

  function rateLimitMsLeft(): number {
    return rateLimit ? rateLimit.endsAt - clock.monotonicNow() : 0;
  }

  return {
    start() {
      unsubscribe ??= observer.subscribe(() => undefined);
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
    async attemptNow() {
      if (unsubscribe) await observer.refetch();
    },
  };
}
