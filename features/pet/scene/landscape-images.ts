import type { ImageRequireSource } from 'react-native';

import type { Daylight } from './daylight';
import type { WeatherCode } from './particles';

export const LANDSCAPES: Record<WeatherCode | 'clear', Record<Daylight, ImageRequireSource>> = {
  clear: {
    dawn: require('@/assets/world/landscapes/clear-dawn.png'),
    day: require('@/assets/world/landscapes/clear-day.png'),
    dusk: require('@/assets/world/landscapes/clear-dusk.png'),
    night: require('@/assets/world/landscapes/clear-night.png'),
  },
  'weather-rain': {
    dawn: require('@/assets/world/landscapes/weather-rain-dawn.png'),
    day: require('@/assets/world/landscapes/weather-rain-day.png'),
    dusk: require('@/assets/world/landscapes/weather-rain-dusk.png'),
    night: require('@/assets/world/landscapes/weather-rain-night.png'),
  },
  'weather-snow': {
    dawn: require('@/assets/world/landscapes/weather-snow-dawn.png'),
    day: require('@/assets/world/landscapes/weather-snow-day.png'),
    dusk: require('@/assets/world/landscapes/weather-snow-dusk.png'),
    night: require('@/assets/world/landscapes/weather-snow-night.png'),
  },
  'weather-leaves': {
    dawn: require('@/assets/world/landscapes/weather-leaves-dawn.png'),
    day: require('@/assets/world/landscapes/weather-leaves-day.png'),
    dusk: require('@/assets/world/landscapes/weather-leaves-dusk.png'),
    night: require('@/assets/world/landscapes/weather-leaves-night.png'),
  },
};
