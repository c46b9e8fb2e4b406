import { COATS } from '@kilopaw/rules';
import { anId, aRecording } from '@kilopaw/rules/testing';

import { runSql } from '@/dev/server/databases';
import { startTestBackend } from '@/dev/server/test-backend';

import { send } from './support/http';
import {
  anImport,
  aRoutedRecording,
  aRunner,
  aRunnerWithRun,
  daysFromNow,
} from './support/runners';
import { aRunnerWithBelongings } from './support/sample-requests';

const backend = await startTestBackend();
afterAll(backend.close);

async function tablesThatMention(text: string) {
  const rows = await runSql<{ tablename: string }>(
    backend.databaseUrl,
    `select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const tables = [];
  for (const { tablename } of rows) {
    const content = await runSql(backend.databaseUrl, `select * from ${tablename}`);
    if (JSON.stringify(content).includes(text)) tables.push(tablename);
  }
  return tables;
}

describe('GET /me', () => {
  async function etagFor(token: string) {
    const { headers } = await send(backend, 'GET /me', { token });
    return { 'if-none-match': String(headers.get('etag')) };
  }

  it('lists runs in the order that they were stored, whatever is edited later', async () => {
    const { api } = await aRunner(backend);
    const [earlierRunId, laterRunId] = [anId(), anId()];
    await api.putRun(laterRunId, aRecording({ startedAt: daysFromNow(2) }));
    await api.putRun(earlierRunId, aRecording({ startedAt: daysFromNow(1) }));
    await api.editRun(laterRunId, { title: 'Edited' });

    const { runs } = await api.getMe();

    expect(runs.map((run) => run.id)).toEqual([laterRunId, earlierRunId]);
  });

  it('leaves routes out', async () => {
    const { api, token } = await aRunner(backend);
    await api.putRun(anId(), aRoutedRecording());

    expect((await send(backend, 'GET /me', { token })).text).not.toContain('"lat"');
  });

  it('answers 304 while nothing has changed', async () => {
    const { token } = await aRunner(backend);
    const headers = await etagFor(token);

    expect((await send(backend, 'GET /me', { token, headers })).status).toBe(304);
  });

  it('answers in full after a change', async () => {
    const { api, token } = await aRunner(backend);
    const headers = await etagFor(token);

    await api.updateMe({ units: 'mi' });

    expect((await send(backend, 'GET /me', { token, headers })).status).toBe(200);
  });
});

it('changes only the settings that are sent', async () => {
  const { api } = await aRunner(backend);
  await api.updateMe({ units: 'mi' });

  await api.updateMe({ strideMeters: 0.85 });

  const { user } = await api.getMe();
  expect(user).toMatchObject({ units: 'mi', strideMeters: 0.85, healthImport: false });
});

describe('adopting', () => {
  it('gives a first-form pet with a coat and its tier', async () => {
    const { api } = await backend.signIn();

    const pet = await api.adoptPet({ id: anId(), name: 'Biscuit' });

    expect(pet).toMatchObject({ form: 1, meters: 0, tier: COATS[pet.coat].tier });
  });

  it.each(['ぽち 🐕', `'); drop table--`, '<b>&amp;'])(
    'keeps the name %s as typed',
    async (name) => {
      const { api } = await backend.signIn();

      await api.adoptPet({ id: anId(), name: ` ${name} ` });

      expect((await api.getMe()).pets).toMatchObject([{ name }]);
    },
  );

  it('is refused while a pet is still growing', async () => {
    const { api } = await aRunnerWithRun(backend, aRecording({ meters: 199_999 }));

    const adoption = api.adoptPet({ id: anId(), name: 'Pip' });

    await expect(adoption).rejects.toMatchObject({ status: 422, code: 'pets-still-growing' });
  });

  it('makes a second pet the active one once the first is fully grown', async () => {
    const { api } = await aRunnerWithRun(backend, aRecording({ meters: 200_000 }));

    const pet = await api.adoptPet({ id: anId(), name: 'Pip' });

    expect((await api.getMe()).user.activePetId).toBe(pet.id);
  });
});

it('gives an import to the pet that was last made active', async () => {
  const { api, petId } = await aRunnerWithRun(backend, aRecording({ meters: 200_000 }));
  await api.adoptPet({ id: anId(), name: 'Pip' });
  await api.updateMe({ activePetId: petId });

  const { run } = await api.putRun(anId(), anImport());

  expect(run.petId).toBe(petId);
});

describe('deleting the account', () => {
  it('leaves no row of it in any table', async () => {
    const { api, session } = await aRunnerWithBelongings(backend);
    await api.deleteRun(anId());
    expect(await tablesThatMention(session.userId)).toHaveLength(8);

    await api.deleteMe();

    expect(await tablesThatMention(session.userId)).toEqual([]);
  });

  it('lets the same identity start afresh', async () => {
    const before = await aRunner(backend, 'starting over');
    await before.api.deleteMe();

    const after = await backend.signIn('starting over');

    expect((await after.api.getMe()).pets).toEqual([]);
  });
});
