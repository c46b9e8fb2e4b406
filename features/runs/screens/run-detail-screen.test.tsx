import type { Recording } from '@kilopaw/rules';
import { anId, aRecording, moving, recordingAlong } from '@kilopaw/rules/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { RUNNER, type Phone } from '@/test/support/phone';
import { queueRun, reconnect } from '@/test/support/queued-runs';
import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';

/** Kilometres in 5:00, 4:10 and 5:00. */
const OUTDOOR = recordingAlong([moving(1000), moving(1000, 4), moving(1000)]);
const IMPORT = aRecording({ source: 'import', sourceName: 'Strava', externalId: 'workout-1' });

async function phoneWith(recordings: Recording[], user = {}) {
  const phone = await renderApp({ account: { user } });
  recordings.forEach((recording) => phone.server.accountOf(RUNNER).putRun(anId(), recording));
  await meanwhile(() => phone.services.sync.refresh());
  return phone;
}

async function openTheRun() {
  await openTab('Runs');
  await press(/^Morning run/);
}

async function openDetail(...recordings: Recording[]) {
  const phone = await phoneWith(recordings);
  await openTheRun();
  return phone;
}

async function openPendingDetail() {
  const phone = await renderApp();
  phone.standIns.network.setOffline(true);
  await meanwhile(() => queueRun(phone, 10, OUTDOOR));
  await openTheRun();
  return phone;
}

async function rename(title: string) {
  await press('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await press('Save');
}

function storedRun(phone: Phone) {
  return phone.onServer().runs[0];
}

describe('the detail', () => {
  it('shows the heart rate', async () => {
    await openDetail(aRecording({ source: 'watch', avgHeartRate: 152 }));

    expect(screen.getByLabelText('Heart rate 152 bpm')).toBeOnTheScreen();
  });

  it('shows the pet, the gems and the badges', async () => {
    await openDetail(OUTDOOR);

    expect(screen.getByText('Biscuit')).toBeOnTheScreen();
    expect(screen.getByText('+30 gems')).toBeOnTheScreen();
    expect(screen.getByText('First run')).toBeOnTheScreen();
  });

  it('marks the fastest split', async () => {
    await openDetail(OUTDOOR);

    expect(await screen.findByLabelText('Kilometre 2, 4:10 /km, fastest')).toBeOnTheScreen();
  });

  it('shows no kilometres to a runner who chose miles', async () => {
    await phoneWith([{ ...OUTDOOR, rideMeters: 4000 }], { units: 'mi' });

    await openTheRun();

    expect(await screen.findByLabelText('Mile 1, 7:32 /mi')).toBeOnTheScreen();
    expect(screen.queryByText(/km/)).toBeNull();
  });

  it('says why a run does not count', async () => {
    await openDetail(aRecording({ meters: 150 }));

    expect(screen.getByText(/counts once it reaches 200 m/)).toBeOnTheScreen();
  });

  it('names another app that recorded the run', async () => {
    await openDetail(aRecording(), IMPORT);

    expect(screen.getByText('Also recorded by Strava.')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the run', async () => {
    const phone = await openDetail(aRecording());

    phone.server.accountOf(RUNNER).deleteRun(storedRun(phone).id);
    await meanwhile(() => phone.services.sync.refresh());

    expect(screen.getByText('This run was deleted')).toBeOnTheScreen();
  });
});

describe('the route', () => {
  it('loads on a second try', async () => {
    const phone = await phoneWith([OUTDOOR]);
    phone.server.switches.offline = true;
    await openTheRun();
    await screen.findByText('The route did not load');

    phone.server.switches.offline = false;
    await press('Retry');

    expect(await screen.findByLabelText('Route')).toBeOnTheScreen();
  });

  async function waitForSlowServer(seconds: number) {
    const phone = await phoneWith([OUTDOOR]);
    phone.server.switches.delayMs = 10_000;
    await openTheRun();
    await meanwhile(() => jest.advanceTimersByTime(seconds * 1000));
  }

  it('only spins at first', async () => {
    await waitForSlowServer(4);

    expect(screen.getByLabelText('Loading the route')).toBeOnTheScreen();
    expect(screen.queryByText('Still loading the route')).toBeNull();
  });

  it('says that it is still loading after five seconds', async () => {
    await waitForSlowServer(5);

    expect(screen.getByText('Still loading the route')).toBeOnTheScreen();
  });

  it('of a pending run shows offline', async () => {
    await openPendingDetail();

    expect(await screen.findByLabelText('Route')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it('stores the title without the spaces around it', async () => {
    const phone = await openDetail(aRecording());

    await rename('  Hill repeats ');

    expect(storedRun(phone).title).toBe('Hill repeats');
  });

  it('brings the default title back for an empty one', async () => {
    await openDetail(aRecording());
    await rename('Hill repeats');

    await rename('');

    expect(screen.getByRole('heading', { name: 'Morning run' })).toBeOnTheScreen();
  });

  it('refuses a title that is too long, and says why', async () => {
    const phone = await openDetail(aRecording());

    await rename('x'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(storedRun(phone).title).toBeUndefined();
  });

  it('keeps what was typed when the sheet is closed', async () => {
    await openDetail(aRecording());
    await press('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Hill rep');

    await press('Close');
    await press('Rename');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hill rep');
  });

  it('works offline for a pending run', async () => {
    const phone = await openPendingDetail();

    await rename('Hill repeats');
    await meanwhile(() => reconnect(phone));

    expect(storedRun(phone).title).toBe('Hill repeats');
  });
});

describe('deleting', () => {
  it('first says what will change, and changes nothing', async () => {
    const phone = await openDetail(aRecording());

    await press('Delete run');

    expect(screen.getByText('You lose 50 gems.')).toBeOnTheScreen();
    expect(phone.onServer().runs).toHaveLength(1);
  });

  it('returns to a list without the run', async () => {
    await openDetail(aRecording());

    await press('Delete run');
    await press('Delete');

    expect(screen.getByText('No runs yet.')).toBeOnTheScreen();
  });

  it('works offline for a pending run', async () => {
    const phone = await openPendingDetail();

    await press('Delete run');
    await press('Delete');
    await meanwhile(() => reconnect(phone));

    expect(phone.onServer().runs).toEqual([]);
  });

  it('says when the phone could not store it', async () => {
    const phone = await openDetail(aRecording());
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.standIns.storage.setFull(true);

    await press('Delete run');
    await press('Delete');

    expect(await screen.findByText(/could not save that/)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('cannot be deleted or trimmed', async () => {
    await openDetail(IMPORT);

    expect(screen.queryByRole('button', { name: /Delete|Trim/ })).toBeNull();
  });

  it('leaves the totals when hidden', async () => {
    const phone = await openDetail(IMPORT);

    await press(/^Hide run/);

    expect(phone.onServer().user.totalMeters).toBe(0);
  });

  it('counts again when shown', async () => {
    const phone = await openDetail(IMPORT);
    await press(/^Hide run/);

    await press(/^Show run/);

    expect(phone.onServer().user.totalMeters).toBe(5000);
  });
});

describe('trimming', () => {
  const AFTER_FIVE_MINUTES = 29;

  async function chooseEndAfterOneKilometre() {
    const phone = await openDetail(OUTDOOR);
    await screen.findByLabelText('Route');
    await press('Trim the end');
    fireEvent(screen.getByLabelText('End of the run'), 'valueChange', AFTER_FIVE_MINUTES);
    return phone;
  }

  it('previews the new distance', async () => {
    await chooseEndAfterOneKilometre();

    expect(screen.getByLabelText('New distance 1.00 km')).toBeOnTheScreen();
  });

  it('previews the new distance in miles', async () => {
    const phone = await chooseEndAfterOneKilometre();

    await meanwhile(() => phone.services.sync.updateSettings({ units: 'mi' }));

    expect(screen.getByLabelText('New distance 0.62 mi')).toBeOnTheScreen();
  });

  it('shortens the run, and the totals follow', async () => {
    const phone = await chooseEndAfterOneKilometre();

    await press('End it here');
    await press('Trim');

    expect(screen.getByLabelText('Distance 1.00 km')).toBeOnTheScreen();
    expect(phone.view().user).toMatchObject({ totalMeters: 1000, gems: 10 });
  });

  it('says when the server cannot be reached', async () => {
    const phone = await chooseEndAfterOneKilometre();
    phone.server.switches.offline = true;

    await press('End it here');
    await press('Trim');

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen();
  });

  it('waits until a pending run has synced', async () => {
    await openPendingDetail();

    expect(screen.getByRole('button', { name: /^Trim the end/ })).toBeDisabled();
  });
});

describe('sharing as GPX', () => {
  it('offers a file named by the run’s start', async () => {
    const phone = await openDetail(OUTDOOR);

    await press('Share as GPX');

    expect(phone.standIns.sharing.shared).toMatchObject([
      { name: 'kilopaw-2026-05-04-0700.gpx', mimeType: 'application/gpx+xml' },
    ]);
  });

  it('says in plain words when the phone could not share the file', async () => {
    const phone = await openDetail(OUTDOOR);
    jest.spyOn(phone.standIns.sharing, 'share').mockRejectedValue(new Error('ENOSPC'));

    await press('Share as GPX');

    expect(await screen.findByText(/could not save or share the file/)).toBeOnTheScreen();
  });

  it('says when the file could not be fetched', async () => {
    const phone = await openDetail(OUTDOOR);
    phone.server.switches.offline = true;

    await press('Share as GPX');

    expect(await screen.findByText('Not shared')).toBeOnTheScreen();
  });
});
