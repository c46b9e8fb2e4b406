import { runStateSchema } from '@/features/watch/protocol/run-state';
import joiningCases from '@/test/watch-protocol/joining.json';

import { runAfterHearing } from './joining';

describe('the stand-in watch', () => {
  it.each(joiningCases)('$name', ({ before, heard, after, ...watch }) => {
    const run = runAfterHearing({
      ...watch,
      before: runStateSchema.optional().parse(before),
      heard: runStateSchema.parse(heard),
    });

    expect(run).toEqual(after);
  });
});
