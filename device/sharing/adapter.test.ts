import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createSharing } from './adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function share(name: string, bytes = Uint8Array.of(1, 2, 3)) {
  await createSharing().share({ name, mimeType: 'application/gpx+xml', bytes });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

it('offers the file under its name and type', async () => {
  await share('run.gpx');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/run\.gpx$/), {
    mimeType: 'application/gpx+xml',
  });
});

it('leaves the bytes in place for the receiving app', async () => {
  const file = await share('run.gpx', Uint8Array.of(4, 5));

  expect([...(await file.bytes())]).toEqual([4, 5]);
});

it('erases a file at the next share', async () => {
  const first = await share('first.gpx');

  await share('second.gpx');

  expect(first.exists).toBe(false);
});

it('erases the last file when told to forget it', async () => {
  const file = await share('run.gpx');

  createSharing().forgetFiles();

  expect(file.exists).toBe(false);
});
