import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/create-app';

import { aPhone, settle, type Phone, type PhoneOptions } from './phone';

// Navigators, lists and Live run set timers. Real ones would render at any moment, outside `act`.
// These pass only while a `findBy` waits.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** The whole app on a new phone, at its first screen. */
export async function renderApp(options?: PhoneOptions): Promise<Phone> {
  const phone = await aPhone(options);
  await showApp(phone);
  return phone;
}

export async function showApp(phone: Phone) {
  render(<Root services={phone.services} />);
  await act(settle);
}

/** Does something outside the screens, such as `phone.advance`, and lets them catch up. */
export async function meanwhile(event: () => unknown) {
  await act(async () => {
    await event();
    await settle();
  });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

export async function openTab(name: 'Home' | 'Runs' | 'Badges' | 'Shop' | 'Profile') {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await act(settle);
}
