import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStandInLifecycle } from '@/dev/stand-ins/lifecycle';
import { ServicesContext } from '@/hooks/use-services';

import { CLIPS } from '../sprite/sheet-layout';
import { usePetMotion } from './use-pet-motion';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const WATCHED_SECONDS = 10;

beforeAll(async () => {
  // Reanimated finishes starting up on the first frame after it is imported.
  await new Promise(requestAnimationFrame);
  jest.useFakeTimers();
});

beforeEach(() => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterAll(() => jest.useRealTimers());

function aPetAt(secondsPerKm: number | null) {
  const lifecycle = createStandInLifecycle();
  const services = { device: { lifecycle } };
  const render = jest.fn(usePetMotion);
  const { result, rerender } = renderHook(render, {
    initialProps: secondsPerKm,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  function framesPerSecond() {
    const { cycles, motion } = result.current;
    const before = cycles.get();
    act(() => jest.advanceTimersByTime(WATCHED_SECONDS * 1000));
    return Math.round(((cycles.get() - before) * CLIPS[motion].frameCount) / WATCHED_SECONDS);
  }

  return { result, lifecycle, render, setPace: rerender, framesPerSecond };
}

describe('usePetMotion', () => {
  it.each([
    { secondsPerKm: 600, frames: 8 },
    { secondsPerKm: 390, frames: 16 },
    { secondsPerKm: 180, frames: 24 },
    { secondsPerKm: 150, frames: 24 },
  ])('runs $frames frames a second at $secondsPerKm s/km', ({ secondsPerKm, frames }) => {
    expect(aPetAt(secondsPerKm).framesPerSecond()).toBe(frames);
  });

  it.each([null, 601])('idles at a pace of %s', (secondsPerKm) => {
    expect(aPetAt(secondsPerKm).result.current.motion).toBe('idle');
  });

  it('follows a change of pace', () => {
    const pet = aPetAt(600);

    pet.setPace(180);

    expect(pet.framesPerSecond()).toBe(24);
  });

  it('moves without rendering again', () => {
    const pet = aPetAt(300);

    pet.framesPerSecond();

    expect(pet.render).toHaveBeenCalledTimes(1);
  });

  it('stops while the app is in the background', () => {
    const pet = aPetAt(300);

    act(() => pet.lifecycle.setForeground(false));

    expect(pet.framesPerSecond()).toBe(0);
  });

  it('stops while its screen is hidden', () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    expect(aPetAt(300).framesPerSecond()).toBe(0);
  });

  it('holds still when motion is reduced', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    expect(aPetAt(300).framesPerSecond()).toBe(0);
  });
});
