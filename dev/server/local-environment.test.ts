import { adjustableSettings } from './local-environment';

function settingsFrom(shell: Record<string, string>) {
  return adjustableSettings('postgres://database.invalid/kilopaw', shell);
}

it('takes the request allowance from the shell', () => {
  expect(settingsFrom({ REQUESTS_PER_MINUTE: '50000' }).REQUESTS_PER_MINUTE).toBe(50_000);
});

it('takes the log level from the shell', () => {
  expect(settingsFrom({ LOG_LEVEL: 'info' }).LOG_LEVEL).toBe('info');
});

it('logs from warnings up when the shell names no level', () => {
  expect(settingsFrom({}).LOG_LEVEL).toBe('warn');
});

it('names a setting that it cannot use', () => {
  expect(() => settingsFrom({ REQUESTS_PER_MINUTE: 'lots' })).toThrow('REQUESTS_PER_MINUTE');
});
