import { randomUUID } from 'node:crypto';

import type { UserApi } from '@kilopaw/api-client';
import { canAdopt, priceOf, type ItemCode } from '@kilopaw/rules';
import { addHours, addMinutes, startOfDay, subDays } from 'date-fns';

import { withConnection } from '../databases';
import { startLocalBackend } from '../local-backend';
import { SEASONED_RUNNER } from '../logins';
import { signInByName } from '../sign-in-by-name';
import { generateTrainingLog, HISTORY_DAYS } from './training-log';

/** Deleted as the last step, so its tombstone tells a whole history from an interrupted one. */
const MARKER_RUN_ID = '5eeded00-0000-4000-8000-000000000000';

const FIRST_PET: PetPlan = { name: 'Juniper', wishes: ['flower-daisy', 'satchel-leather'] };
const SECOND_PET: PetPlan = {
  name: 'Miso',
  wishes: ['satchel-post', 'flower-sunflower', 'weather-leaves'],
};

type PetPlan = { name: string; wishes: ItemCode[] };
type Companion = { id: string; wishes: ItemCode[] };

/** Gives the seasoned login its history, unless it has it already. */
export function seedSeasonedRunner(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (connection) => {
    // Dev servers that start together take turns.
    await connection.query(`select pg_advisory_lock(hashtext('kilopaw seed'))`);

    // The history goes through the real API, on a backend whose clock follows the story.
    const today = new Date();
    const clock = { time: addHours(startOfDay(subDays(today, HISTORY_DAYS)), 12) };
    const backend = await startLocalBackend({ databaseUrl, now: () => clock.time });
    try {
      const earlier = await signInByName(backend.url, SEASONED_RUNNER);
      const { deletedRunIds } = await earlier.api.getMe();
      if (deletedRunIds.includes(MARKER_RUN_ID)) return await earlier.api.endSession();
      await earlier.api.deleteMe();

      const { api } = await signInByName(backend.url, SEASONED_RUNNER);
      await liveThroughHistory(api, clock, today);
      await api.deleteRun(MARKER_RUN_ID);
    } finally {
      await backend.close();
    }
  });
}

async function liveThroughHistory(api: UserApi, clock: { time: Date }, today: Date): Promise<void> {
  let companion = await adopt(api, FIRST_PET);

  for (const { recording, title } of generateTrainingLog(today)) {
    clock.time = addMinutes(recording.endedAt, 10);
    const { run, user, pets } = await api.putRun(randomUUID(), recording);
    if (title) await api.editRun(run.id, { title });

    const [wish, ...laterWishes] = companion.wishes;
    if (wish && user.gems >= priceOf(wish)) {
      await api.buyItem(wish, companion.id);
      companion = { ...companion, wishes: laterWishes };
    }
    if (pets.length === 1 && canAdopt(pets)) companion = await adopt(api, SECOND_PET);
  }
}

async function adopt(api: UserApi, { name, wishes }: PetPlan): Promise<Companion> {
  const { id } = await api.adoptPet({ id: randomUUID(), name });
  return { id, wishes };
}
