import type { RunMode } from '@kilopaw/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PhoneOptions } from '@/test/support/phone';
import { aRecordingPhone, HOURS } from '@/test/support/recording';
import { meanwhile, press, showApp } from '@/test/support/render-app';

async function tenMinutesIn(mode: RunMode = 'outdoor', options?: PhoneOptions) {
  const phone = await aRecordingPhone(options);
  await phone.go(mode);
  await phone.advance(600, 10);
  return phone;
}

async function openLiveRun(mode?: RunMode, options?: PhoneOptions) {
  const phone = await tenMinutesIn(mode, options);
  await showApp(phone);
  return phone;
}

it('shows distance, time and pace', async () => {
  await openLiveRun();

  expect(screen.getByLabelText('Distance 2.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time 10:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pace 5:00 /km')).toBeOnTheScreen();
});

it('shows no kilometres to a runner who chose miles', async () => {
  await openLiveRun('outdoor', { account: { user: { units: 'mi' } } });

  expect(screen.getByLabelText('Distance 1.24 mi')).toBeOnTheScreen();
  expect(screen.queryByText(/km/)).toBeNull();
});

it('pauses with a haptic', async () => {
  const phone = await openLiveRun();

  await press('Pause');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(phone.standIns.haptics.played.at(-1)).toBe('control');
});

it('shows the average pace while paused', async () => {
  await openLiveRun();

  await press('Pause');

  expect(screen.getByLabelText('Average pace 5:00 /km')).toBeOnTheScreen();
});

it('stops when Stop is held', async () => {
  await openLiveRun();

  await meanwhile(() => fireGestureHandler(getByGestureTestId('hold-to-stop')));

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

it.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('lets %s stop with no timed hold', async (_reader, event) => {
  await openLiveRun();

  await meanwhile(() => fireEvent(screen.getByRole('button', { name: 'Stop' }), event));

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

it('shows a banner while GPS is weak', async () => {
  const phone = await openLiveRun();

  phone.standIns.location.set({ signal: 'weak' });
  await meanwhile(() => phone.advance(1));

  expect(screen.getByText('GPS is weak')).toBeOnTheScreen();
});

it('says so when no steps arrive', async () => {
  const phone = await tenMinutesIn('indoor');
  phone.standIns.steps.set({ stepsPerMinute: 0 });
  await phone.advance(20);

  await showApp(phone);

  expect(screen.getByText('No steps are arriving')).toBeOnTheScreen();
});

it('tells the runner that storage is failing', async () => {
  const phone = await openLiveRun();

  phone.standIns.storage.setFull(true);
  await meanwhile(() => phone.advance(1));

  expect(screen.getByText('Storage is full or failing')).toBeOnTheScreen();
});

it('explains why a run reopened paused', async () => {
  const phone = await tenMinutesIn();
  phone.kill();
  await phone.advance(1 * HOURS, 1 * HOURS);
  await phone.open();

  await showApp(phone);

  expect(screen.getByText('Your run is safe')).toBeOnTheScreen();
});

it('asks again when a one-time permission ran out with a kill', async () => {
  const phone = await tenMinutesIn();
  phone.standIns.location.set({ access: 'undetermined' });
  await phone.restart();

  await showApp(phone);
  await meanwhile(phone.settle);

  expect(phone.live()?.sensor).toBe('good');
});

it.each([
  ['indoor', true],
  ['outdoor', false],
] as const)('in an %s run, holds the screen awake: %s', async (mode, isHeld) => {
  const phone = await openLiveRun(mode);

  expect(phone.standIns.keepAwake.isHeld()).toBe(isHeld);
});
