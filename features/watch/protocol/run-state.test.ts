import fc from 'fast-check';

import { aRunState } from '@/test/support/watch-builders';
import settlingCases from '@/test/watch-protocol/settling.json';

import { afterCommand, runStateSchema, settle } from './run-state';

describe('settle', () => {
  it.each(settlingCases)('$name', (settlingCase) => {
    const a = runStateSchema.parse(settlingCase.a);
    const b = runStateSchema.parse(settlingCase.b);

    expect(settle(a, b)).toEqual(settlingCase.settled);
    expect(settle(b, a)).toEqual(settlingCase.settled);
  });

  it('gives one result, however often and in whichever order states are heard', () => {
    const state = fc.record({
      status: fc.constantFrom('running', 'paused', 'stopped'),
      changedAt: fc.nat(5),
    });
    const twoHearings = fc.array(state.map(aRunState), { minLength: 1 }).chain((states) => {
      const twice = [...states, ...states];
      return fc.tuple(fc.constant(states), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });

    fc.assert(
      fc.property(twoHearings, ([inOrder, repeatedAndShuffled]) => {
        expect(repeatedAndShuffled.reduce(settle)).toEqual(inOrder.reduce(settle));
      }),
      { seed: 7 },
    );
  });
});

describe('afterCommand', () => {
  it('obeys a command from a device whose clock is behind', () => {
    const paused = aRunState({ status: 'paused', changedAt: 9000 });

    const resumed = afterCommand(paused, 'running', 5000);

    expect(settle(paused, resumed).status).toBe('running');
  });

  it('does not reopen a stopped run', () => {
    const stopped = aRunState({ status: 'stopped', changedAt: 1000 });

    expect(afterCommand(stopped, 'running', 2000)).toEqual(stopped);
  });
});
