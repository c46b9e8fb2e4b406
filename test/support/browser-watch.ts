import type { Runner } from './browser';

/** Presses buttons of the stand-in watch in the dev controls, and returns to the app. */
export async function pressOnWatch(runner: Runner, ...labels: string[]) {
  await runner.press('Dev controls');
  for (const label of labels) await runner.press(label);
  await runner.press('Back to the app');
}
