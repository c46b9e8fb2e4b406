import type { Fix, RunMode } from '@kilopaw/rules';
import { fixesAlong, type FixOptions, type Leg } from '@kilopaw/rules/testing';

import { aPhone, settle, type PhoneOptions } from './phone';

export const MINUTES = 60;
export const HOURS = 3600;

export type RecordingPhone = Awaited<ReturnType<typeof aRecordingPhone>>;

/** A phone with shorthands for its recorder. Outdoors its runner does 5:00 /km for up to 21 km. */
export async function aRecordingPhone(options?: PhoneOptions) {
  const phone = await aPhone(options);
  const { clock, location } = phone.standIns;
  const recorder = () => phone.services.recorder;
  location.set({ course: 'river' });

  return Object.assign(phone, {
    state: () => recorder().store.getState(),
    live: () => recorder().store.getState().live,
    pause: () => recorder().pause(),
    resume: () => recorder().resume(),
    stop: () => recorder().stop(),
    async go(mode: RunMode = 'outdoor') {
      await recorder().start(mode);
      await settle();
    },
    /** Presses Stop and Done, and returns the newest run on the server. */
    async finish() {
      await recorder().stop();
      await recorder().keep();
      await settle();
      return phone.onServer().runs.at(-1);
    },
    /** Starts a run and feeds it generated fixes in place of the stand-in's own. */
    async goAlong(
      legs: Leg[],
      { batchSize = 10, alter = (fixes: Fix[]) => fixes, ...fixOptions }: Feed = {},
    ) {
      location.set({ signal: 'lost' });
      await recorder().start('outdoor');
      const fixes = alter(fixesAlong(legs, { ...fixOptions, startedAt: clock.now() }));
      for (let first = 0; first < fixes.length; first += batchSize) {
        const batch = fixes.slice(first, first + batchSize);
        clock.advance(Math.max(0, batch.at(-1).t - clock.now()));
        await location.deliver(batch);
      }
    },
    bufferKeys: () => [...phone.disk.values.keys()].filter((key) => key.includes('/recording/')),
    spoken: () => phone.standIns.speech.transcript.getState().lines,
  });
}

type Feed = FixOptions & { batchSize?: number; alter?: (fixes: Fix[]) => Fix[] };
