import { AppState } from 'react-native';

import { createLifecycle } from './adapter';

function reportsFor(states) {
  const reports = [];
  AppState.currentState = 'active';
  createLifecycle().onChange((isForeground) => reports.push(isForeground));
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => onAppState(state));
  return reports;
}

it('reports leaving and coming back once each', () => {
  expect(reportsFor(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('does not take a prompt over the app for leaving it', () => {
  expect(reportsFor(['inactive', 'active'])).toEqual([]);
});
