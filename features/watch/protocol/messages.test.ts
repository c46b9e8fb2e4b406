import { aRunState } from '@/test/support/watch-builders';
import control from '@/test/watch-protocol/messages/control.json';
import liveIdle from '@/test/watch-protocol/messages/live-idle.json';
import live from '@/test/watch-protocol/messages/live.json';
import signedOut from '@/test/watch-protocol/messages/profile-signed-out.json';
import receipt from '@/test/watch-protocol/messages/receipt.json';
import indoor from '@/test/watch-protocol/messages/recording-indoor.json';
import outdoor from '@/test/watch-protocol/messages/recording-outdoor.json';

import { readWatchMessage, writeMessage } from './messages';

function read(message: unknown) {
  return readWatchMessage(JSON.stringify(message));
}

describe('readWatchMessage', () => {
  it.each(Object.entries({ live, liveIdle, indoor, outdoor }))(
    'reads every field of the %s example',
    (_name, example) => {
      expect({ version: 1, sentAt: example.sentAt, ...read(example) }).toEqual(example);
    },
  );

  it('ignores a field that it does not know', () => {
    expect(read({ ...live, cadence: 172 })).toEqual(read(live));
  });

  it('tells a newer version from a damaged message', () => {
    expect(read({ version: 2, anything: 'else' })).toEqual({ type: 'newer' });
  });

  it.each(['', '{"version":1,"type":"recor', 'null', '{"version":1,"type":"recording"}'])(
    'finds %j malformed',
    (text) => {
      expect(readWatchMessage(text)).toEqual({ type: 'malformed' });
    },
  );

  it('lowercases a run id, which Swift writes in capitals', () => {
    const run = { ...live.run, runId: live.run.runId.toUpperCase() };

    expect(read({ ...live, run })).toEqual(read(live));
  });

  it('keeps a recording that has one broken fix', () => {
    const fixes = [{ lat: null }, ...outdoor.recording.fixes];

    expect(read({ ...outdoor, recording: { ...outdoor.recording, fixes } })).toEqual(read(outdoor));
  });

  it('keeps a recording that has an impossible heart rate', () => {
    const recording = { ...indoor.recording, avgHeartRate: 999 };

    expect(read({ ...indoor, recording })).toEqual(read(indoor));
  });
});

describe('writeMessage', () => {
  it('writes a control message as in the example', () => {
    const { startedAt, changedAt } = control.run;
    const run = aRunState({ status: 'paused', startedAt, changedAt });

    expect(JSON.parse(writeMessage({ type: 'control', run }, control.sentAt))).toEqual(control);
  });

  it('writes a receipt as in the example, with a whole time', () => {
    const text = writeMessage({ type: 'receipt', runIds: receipt.runIds }, receipt.sentAt + 0.25);

    expect(JSON.parse(text)).toEqual(receipt);
  });

  it('leaves out the runner of a signed-out profile', () => {
    const text = writeMessage({ type: 'profile', runner: undefined }, signedOut.sentAt);

    expect(JSON.parse(text)).toStrictEqual(signedOut);
  });
});
