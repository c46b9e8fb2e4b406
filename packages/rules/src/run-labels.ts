import { localStart, type RunStart } from './local-time';
import type { RunSource } from './types';

export function runTitle(run: RunStart & { title?: string }): string {
  return run.title || `${timeOfDay(localStart(run).hour)} run`;
}

export function sourceTag(run: { source: RunSource; sourceName?: string }): string {
  const tags: Record<RunSource, string> = {
    phone: 'Phone',
    watch: 'Watch',
    import: run.sourceName ?? 'Imported',
  };
  return tags[run.source];
}

function timeOfDay(hour: number): string {
  if (hour < 4 || hour >= 21) return 'Night';
  if (hour < 12) return 'Morning';
  if (hour < 17) return 'Afternoon';
  return 'Evening';
}
