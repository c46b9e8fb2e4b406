import { randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';

import { createApp } from '@/app/create-app';
import { createStorage } from '@/device/storage/adapter';

import { DevFrame } from './controls/dev-frame';
import { createStandIns, type Host, type StandIns } from './stand-ins';
import { resumeTime, startTimeFlow } from './time-flow';

type DevAppOptions = Pick<Host, 'apiUrl' | 'signIn' | 'onShare'> & { clockSpeed?: number };

/** The real app on stand-ins, beside their controls. Storage, sign-in and the backend are real. */
export async function createDevApp({ clockSpeed = 1, ...host }: DevAppOptions): Promise<{
  DevApp: ComponentType;
  standIns: StandIns;
}> {
  const disk = createStorage();
  const standIns = createStandIns({
    ...host,
    disk,
    startAt: await resumeTime(disk),
    fetch: (input, init) => fetch(input, init),
    newId: randomUUID,
  });
  const timeFlow = startTimeFlow(standIns, disk, clockSpeed);
  const { App, services } = createApp(standIns);

  return {
    standIns,
    DevApp: () => (
      <DevFrame services={services} standIns={standIns} timeFlow={timeFlow}>
        <App />
      </DevFrame>
    ),
  };
}
