import { environmentManager, notifyManager, timeoutManager } from '@tanstack/react-query';

// TanStack Query takes Node for a web server, where it would never retry on a timer.
environmentManager.setIsServer(() => false);

// Screens then hear of a result without waiting for a timer.
notifyManager.setScheduler(queueMicrotask);

// Its cache and backoff timers must not keep a finished test run alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
