import type { RunMode } from '@kilopaw/rules';

import { aPhone, settle, type PhoneOptions } from './phone';

export type Side = 'phone' | 'watch';
export type Control = 'pause' | 'resume' | 'stop';

const SECONDS_PER_KM = 300;

/** A signed-in phone and its watch, in reach of each other. Both measure 5:00 a kilometre. */
export async function aPhoneWithWatch(options?: PhoneOptions) {
  const phone = await aPhone(options);
  const watch = phone.standIns.watchLink;
  const sideOf = (side: Side) => (side === 'phone' ? phone.services.recorder : watch);
  const live = () => phone.services.recorder.store.getState().live;

  const pair = {
    phone,
    watch,
    live,
    watchRun: () => watch.store.getState().workout?.run,
    runsWaitingOnWatch: () => watch.store.getState().outbox.length,

    statuses() {
      const liveStatus = live()?.pausedBy ? 'paused' : 'running';
      return {
        phone: live() ? liveStatus : 'stopped',
        watch: pair.watchRun()?.status ?? 'stopped',
      };
    },
    async startOn(side: Side, mode: RunMode = 'outdoor') {
      await sideOf(side).start(mode);
      await settle();
    },
    async press(control: Control, side: Side) {
      await sideOf(side)[control]();
      await settle();
    },
    run: (km: number) => phone.advance(km * SECONDS_PER_KM, 60),
    async leaveSummary() {
      await phone.services.recorder.keep();
      await settle();
    },
    async connect() {
      watch.connect();
      await settle();
    },
    async disconnect() {
      watch.disconnect();
      await settle();
    },
  };

  await pair.connect();
  return pair;
}
