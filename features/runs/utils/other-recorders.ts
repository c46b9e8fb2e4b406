import { sourceTag, type Run } from '@kilopaw/rules';

/** Whoever else recorded a run: its other device, and the sources of the duplicates that it beat. */
export function otherRecorders(run: Run, runs: Run[]): string[] {
  const otherDevices = run.recordedBy
    .filter((source) => source !== run.source)
    .map((source) => ({ source }));
  const duplicates = runs.filter((other) => other.duplicateOf === run.id);
  const names = [...otherDevices, ...duplicates].map((recording) =>
    recording.source === 'import' ? sourceTag(recording) : `your ${recording.source}`,
  );
  return [...new Set(names)];
}
