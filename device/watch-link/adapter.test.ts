import { readFileSync } from 'node:fs';

import { EventEmitter } from 'expo';
import { Platform } from 'react-native';

import { createWatchLink } from './adapter';

const NATIVE_SOURCE = Platform.select({
  ios: 'modules/watch-link/ios/WatchLinkModule.swift',
  default: 'modules/watch-link/android/src/main/java/app/kilopaw/watchlink/WatchLinkModule.kt',
});

const mockRequireNativeModule = jest.fn();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name: string) => mockRequireNativeModule(name),
}));

function linkWithNativeModule() {
  const functions = {
    connection: jest.fn().mockResolvedValue('reachable'),
    publish: jest.fn(),
    openWatchApp: jest.fn(),
    listInbox: jest.fn().mockResolvedValue(['a.json']),
    readFromInbox: jest.fn(async (name: string) => `text of ${name}`),
    removeFromInbox: jest.fn(),
  };
  const emitter = new EventEmitter<Record<string, (event?: object) => void>>();
  const native = Object.assign(emitter, functions);
  mockRequireNativeModule.mockReturnValue(native);
  return { link: createWatchLink(), native, functionNames: Object.keys(functions) };
}

describe('the watch link adapter', () => {
  it('uses only names that the native module declares', () => {
    const { link, native, functionNames } = linkWithNativeModule();
    const addListener = jest.spyOn(native, 'addListener');
    link.onConnectionChange(jest.fn());
    link.onInboxChange(jest.fn());
    link.onLiveMessage(jest.fn());

    const source = readFileSync(NATIVE_SOURCE, 'utf8');
    const events = addListener.mock.calls.map(([event]) => `"${event}"`);
    expect(source).toContain(`Name("${mockRequireNativeModule.mock.lastCall[0]}")`);
    expect(source).toContain(`Events(${events.join(', ')})`);
    for (const name of functionNames) expect(source).toContain(`AsyncFunction("${name}")`);
  });

  it('reports the connection', async () => {
    const { link } = linkWithNativeModule();

    expect(await link.connection()).toBe('reachable');
  });

  it('publishes a message under its topic', async () => {
    const { link, native } = linkWithNativeModule();

    await link.publish('control', '{}');

    expect(native.publish).toHaveBeenCalledWith('control', '{}');
  });

  it("opens the watch app in the run's mode", async () => {
    const { link, native } = linkWithNativeModule();

    await link.openWatchApp('indoor');

    expect(native.openWatchApp).toHaveBeenCalledWith('indoor');
  });

  it('passes on the text of a live message', () => {
    const { link, native } = linkWithNativeModule();
    const listener = jest.fn();
    link.onLiveMessage(listener);

    native.emit('onLiveMessage', { message: '{}' });

    expect(listener).toHaveBeenCalledWith('{}');
  });

  it('reads a recording by the name that the inbox lists', async () => {
    const { link } = linkWithNativeModule();

    const [name = ''] = await link.listInbox();

    expect(await link.readFromInbox(name)).toBe('text of a.json');
  });

  it('removes a recording by its name', async () => {
    const { link, native } = linkWithNativeModule();

    await link.removeFromInbox('a.json');

    expect(native.removeFromInbox).toHaveBeenCalledWith('a.json');
  });
});
