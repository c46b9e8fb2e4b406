import { PET_ID, USER_ID } from '@kilopaw/rules/testing';
import { screen } from '@testing-library/react-native';

import { meanwhile, openTab, press, renderApp } from '@/test/support/render-app';
import { aRecordingMessage } from '@/test/support/watch-builders';

import { writeMessage } from '../protocol/messages';

async function openProfile() {
  const { standIns } = await renderApp();
  await openTab('Profile');
  return standIns;
}

describe('the watch section of Profile', () => {
  it('follows the connection', async () => {
    const { watchLink } = await openProfile();
    expect(screen.getByText('No watch paired')).toBeOnTheScreen();

    await meanwhile(watchLink.connect);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('lets the runner keep the watch out of phone runs', async () => {
    const { watchLink } = await openProfile();
    await meanwhile(watchLink.connect);

    await press(/Join phone runs/, 'switch');

    expect(screen.getByRole('switch', { name: /Join phone runs/ })).not.toBeChecked();
  });

  it('asks for an update when a run comes from a newer watch app', async () => {
    const { watchLink } = await openProfile();

    await meanwhile(() => watchLink.deliverToInbox('run.json', '{"version":2}'));

    expect(screen.getByText(/Update this app/)).toBeOnTheScreen();
  });

  it('tries again with a run that a full phone could not save', async () => {
    const { watchLink, storage } = await openProfile();
    const message = aRecordingMessage({}, { ownerId: USER_ID, petId: PET_ID });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    storage.setFull(true);
    await meanwhile(() => watchLink.deliverToInbox('run.json', writeMessage(message, 0)));
    storage.setFull(false);

    await press('Retry');

    expect(screen.queryByText('A run is waiting on your watch')).toBeNull();
  });
});
