import { anId, aPet, aRun, PET_ID, USER_ID, type AccountChanges } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import { userKey } from '@/features/auth/utils/user-key';
import { RUNNER, type Phone } from '@/test/support/phone';
import { queueRun } from '@/test/support/queued-runs';
import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';

const TWO_PETS = [
  aPet({ form: 3 }),
  aPet({ id: anId(), name: 'Maple', adoptedAt: '2026-06-20T12:00:00.000Z' }),
];

async function openProfile(account?: AccountChanges) {
  const phone = await renderApp({ account });
  await openTab('Profile');
  return phone;
}

function goOffline(phone: Phone) {
  return meanwhile(() => phone.standIns.network.setOffline(true));
}

describe('belt', () => {
  it('shows the total and the way to the next belt', async () => {
    await openProfile({ runs: [aRun({ meters: 26_000 })] });

    expect(screen.getByLabelText('Total distance 26.00 km')).toBeVisible();
    expect(screen.getByText('74.00 km to the orange belt')).toBeVisible();
  });

  it('has nothing left to reach at black', async () => {
    const runs = ['02', '03', '04'].map((month) =>
      aRun({ meters: 2_000_000, startedAt: `2026-${month}-01T07:00:00.000Z` }),
    );

    await openProfile({ runs });

    expect(screen.getByText('Black belt')).toBeVisible();
    expect(screen.queryByText(/to the \w+ belt/)).toBeNull();
  });
});

describe('pets', () => {
  it('switches the active pet', async () => {
    const phone = await openProfile({ pets: TWO_PETS });

    await press('Biscuit', 'radio');

    expect(phone.onServer().user.activePetId).toBe(PET_ID);
  });

  it('offers no adoption while a pet is still growing', async () => {
    await openProfile({ pets: TWO_PETS });

    expect(screen.getByText('Once every pet is fully grown, at 200 km.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Adopt another pet/ })).toBeNull();
  });

  it('opens Adopt once every pet is fully grown', async () => {
    await openProfile({ pets: [aPet({ form: 3 })] });

    await press(/Adopt another pet/);

    expect(screen.getByRole('button', { name: 'Adopt' })).toBeVisible();
  });

  it('opens the first run from a pet’s story', async () => {
    await openProfile({ runs: [aRun({ title: 'Round the pond' })] });

    await press(/Biscuit’s story/);
    await press(/First run/);

    expect(screen.getByRole('heading', { name: 'Round the pond' })).toBeVisible();
  });
});

describe('display', () => {
  it('changes to miles at once, even offline', async () => {
    const phone = await openProfile({ runs: [aRun({ meters: 16_094 })] });
    await goOffline(phone);

    await press('Miles', 'radio');

    expect(screen.getByLabelText('Total distance 10.00 mi')).toBeVisible();
  });

  it('changes the theme', async () => {
    const phone = await openProfile();

    await press('Dark', 'radio');

    expect(phone.services.appearance.store.getState().mode).toBe('dark');
  });

  it('says when a choice could not be saved', async () => {
    const phone = await openProfile();
    phone.standIns.storage.setFull(true);

    await press('Dark', 'radio');

    expect(screen.getByText(/could not save that/)).toBeVisible();
  });
});

describe('health import', () => {
  const toggleImport = () => press(/Import runs/, 'switch');

  it('shows the time of the last check', async () => {
    const phone = await openProfile();
    await toggleImport();
    await meanwhile(() => phone.advance(600, 600));

    await press('Check now');

    expect(screen.getByText('1 Jul, 08:10')).toBeVisible();
  });

  it('imports a new workout at Check now', async () => {
    const phone = await openProfile();
    await toggleImport();
    phone.standIns.health.addWorkout();

    await press('Check now');

    expect(screen.getByLabelText('Total distance 10.00 km')).toBeVisible();
  });

  it('lists what it skipped and why', async () => {
    const phone = await openProfile({
      runs: [aRun({ meters: 10_000, startedAt: '2026-07-01T07:00:00.000Z' })],
    });
    phone.standIns.health.addWorkout();
    phone.standIns.health.addWorkout({ isTypedIn: true });
    await toggleImport();

    await press(/Skipped workouts/);

    expect(screen.getByText(/typed in by hand/)).toBeVisible();
    expect(screen.getByText(/Another recording of the same run counts/)).toBeVisible();
  });

  it('stays off after a refusal', async () => {
    const phone = await openProfile();
    phone.standIns.health.set({ willAllow: false });

    await toggleImport();

    expect(screen.getByRole('switch', { name: /Import runs/ })).not.toBeChecked();
  });

  it('offers a way to the settings after a refusal', async () => {
    const phone = await openProfile();
    phone.standIns.health.set({ willAllow: false });
    const openSettings = jest.spyOn(phone.standIns.health, 'openSettings');
    await toggleImport();

    await press('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('says where to check access when a store that hides refusals shows nothing', async () => {
    const phone = await openProfile();
    phone.standIns.health.set({ hidesAnswer: true, willAllow: false });

    await toggleImport();

    expect(screen.getByText(/tap your picture, then Apps, then Kilopaw/)).toBeVisible();
  });
});

describe('data', () => {
  it('shares the export as a dated zip', async () => {
    const phone = await openProfile();

    await press(/Export everything/);

    expect(phone.standIns.sharing.shared).toMatchObject([
      { name: 'kilopaw-2026-07-01.zip', mimeType: 'application/zip' },
    ]);
  });

  it('says so when the export fails offline', async () => {
    await goOffline(await openProfile());

    await press(/Export everything/);

    expect(screen.getByText('The export did not finish')).toBeVisible();
  });

  it('opens the privacy page', async () => {
    await openProfile();

    await press(/Privacy/);

    expect(screen.getByRole('heading', { name: 'Health data' })).toBeVisible();
  });
});

describe('account', () => {
  it('signs out after a confirmation', async () => {
    await openProfile();

    await press(/Sign out/);
    await press('Sign out now');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('warns of unsynced runs before signing out', async () => {
    const phone = await openProfile();
    await goOffline(phone);
    await meanwhile(() => queueRun(phone));

    await press(/Sign out/);

    expect(screen.getByText('1 run not synced yet')).toBeVisible();
  });

  it('keeps the account when the runner thinks again', async () => {
    const phone = await openProfile();

    await press('Delete account');
    await press('Keep my account');

    expect(phone.server.hasAccount(RUNNER)).toBe(true);
  });

  it('erases the account from the server and the phone', async () => {
    const phone = await openProfile({ runs: [aRun()] });
    await press(/Import runs/, 'switch');

    await press('Delete account');
    await press('Delete everything');

    expect(phone.server.hasAccount(RUNNER)).toBe(false);
    expect(await phone.disk.keysStartingWith(userKey(USER_ID, ''))).toEqual([]);
  });

  it('says why the account was not deleted', async () => {
    const phone = await openProfile();
    phone.server.switches.refusals = [
      { request: 'DELETE /me', code: 'internal', message: 'Try again later.' },
    ];

    await press('Delete account');
    await press('Delete everything');

    expect(screen.getByText('Try again later.')).toBeVisible();
  });
});
