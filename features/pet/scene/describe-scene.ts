import type { PetLook, RunMode } from '@kilopaw/rules';

import { describePet } from '../sprite/describe-pet';
import type { Daylight } from './daylight';
import type { WeatherCode } from './particles';

const TIMES: Record<Daylight, string> = {
  dawn: 'at dawn',
  day: 'in daylight',
  dusk: 'at dusk',
  night: 'at night',
};

const WEATHERS: Record<WeatherCode, string> = {
  'weather-rain': 'Rain is falling.',
  'weather-snow': 'Snow is falling.',
  'weather-leaves': 'Leaves are falling.',
};

type Scene = {
  name: string;
  look: PetLook;
  place: RunMode;
  daylight: Daylight;
  isRunning: boolean;
  weather?: WeatherCode;
};

export function describeScene({ name, look, place, daylight, isRunning, weather }: Scene): string {
  const activity = isRunning ? 'Running' : 'Standing';
  const setting = place === 'indoor' ? 'on a treadmill' : `by a lake ${TIMES[daylight]}`;
  const description = `${describePet(name, look)}. ${activity} ${setting}.`;
  return weather ? `${description} ${WEATHERS[weather]}` : description;
}
