import type { Daylight } from '@/features/pet/scene/daylight';
import type { WeatherCode } from '@/features/pet/scene/particles';

import type { Palette } from '../../picture';

/** The letters that the grids use for each material, from its lightest shade to its darkest. */
const LETTERS = {
  sky: '123456',
  sunOrMoon: 'oO',
  cloud: 'cC',
  snow: 'nN',
  mountain: 'kmM',
  farWood: 'ifF',
  water: 'zvV',
  grass: 'GghH',
  leaves: 'abde',
  wood: 'wWx',
  path: 'tuU',
  stone: 'sS',
  petals: 'pyqr',
  lamp: 'l',
};

type Material = keyof typeof LETTERS;

const SHADES: Record<Daylight, Record<Material, string>> = {
  dawn: {
    sky: '#ffeab8 #ffd9b0 #fbc5b8 #e6b9cf #c3b4e0 #a3aee6',
    sunOrMoon: '#fffdf0 #fff2c4',
    cloud: '#fff0e0 #f7c3c4',
    snow: '#fffaf3 #dcc4e0',
    mountain: '#e8bfc6 #c9a8cc #a896c6',
    farWood: '#aec2a6 #86a6a4 #6f8c9e',
    water: '#fff3da #ecd0d2 #bcb7cc',
    grass: '#d3dc8e #aec87f #86ad75 #5f8d6c',
    leaves: '#c4d47f #8ab370 #5f9068 #486c66',
    wood: '#e0ac84 #ac7a68 #7a5560',
    path: '#fbe2bc #f0cca6 #d2a690',
    stone: '#e8d8da #ab9db8',
    petals: '#fff5ec #ffd870 #f79cb4 #dd6e70',
    lamp: '#ffe9a3',
  },
  day: {
    sky: '#e0f6f2 #c6eef6 #a9e1f7 #8ed2f6 #77c1f3 #66b0ee',
    sunOrMoon: '#fffbe0 #fff0a3',
    cloud: '#ffffff #d8ecfa',
    snow: '#fbfdff #cbdcf4',
    mountain: '#bcdcee #a3bfe6 #89a3d8',
    farWood: '#9bd3ab #6fb7a4 #589c9d',
    water: '#e6f9fb #9adcf0 #7ac2d8',
    grass: '#c8ea86 #a0d76e #78bd62 #4f9b5b',
    leaves: '#b3e070 #74c25e #489c5a #347458',
    wood: '#e3b27c #b07c56 #7c5348',
    path: '#fbe9b9 #f1d59e #d5ae80',
    stone: '#e4e4ea #a5a8c0',
    petals: '#ffffff #ffd84f #ff93b3 #e8605a',
    lamp: '#d6ecf5',
  },
  dusk: {
    sky: '#ffd98a #ffb877 #f7957c #dc7c92 #ab6ba3 #7b5ca3',
    sunOrMoon: '#fff6cf #ffe291',
    cloud: '#ffc9a1 #e58d98',
    snow: '#ffead9 #c79abc',
    mountain: '#e2969a #b97fa6 #94699f',
    farWood: '#a08f8c #7d738f #655f88',
    water: '#ffe3a8 #f0a791 #b98399',
    grass: '#cfc072 #a2a566 #7a8862 #56675c',
    leaves: '#c9b862 #86955a #5a7358 #434f58',
    wood: '#e09c6c #a06657 #68434f',
    path: '#f7cb98 #e6b088 #bd8779',
    stone: '#e3c0b6 #9a819f',
    petals: '#ffe9d6 #ffc95c #f587a0 #d4585e',
    lamp: '#fff0a0',
  },
  night: {
    sky: '#6573b5 #5562a8 #475299 #3b4386 #313672 #282b5e',
    sunOrMoon: '#fff8d9 #a9aedb',
    cloud: '#6a74b3 #535c9e',
    snow: '#bcc8f0 #8690cc',
    mountain: '#5965a8 #6672b4 #4d5799',
    farWood: '#4a7094 #3f5f8a #354c7a',
    water: '#b4c5f0 #5c78b8 #486099',
    grass: '#6ba3a0 #528a90 #40717f #31566c',
    leaves: '#62a39a #437f86 #326072 #28455e',
    wood: '#9a8fab #6c6389 #463f66',
    path: '#a5a7cc #9091bd #7173a3',
    stone: '#a9b2d9 #6f77a8',
    petals: '#d9e0ff #f5eb8f #bb94d4 #a3628f',
    lamp: '#ffe58a',
  },
};

/** What each weather does to the materials, as seen by day. */
const WEATHERED: Record<WeatherCode, Partial<Record<Material, string>>> = {
  'weather-rain': {
    sky: '#c5d5de #b3c5d6 #9fb3cb #8da1bf #7e90b3 #7282a7',
    cloud: '#b4c1d6 #97a5c2',
    snow: '#e4ebf5 #b3c1dc',
    mountain: '#a9bccf #8fa3c6 #7889b3',
    farWood: '#88b5a2 #66999a #55838f',
    water: '#cfe3ec #89b4cf #719bb8',
    grass: '#a8d189 #86bd74 #64a266 #45825c',
    leaves: '#98c975 #63a962 #42875c #32654f',
    path: '#c9d3d9 #cfb996 #ad957d',
  },
  'weather-snow': {
    farWood: '#eef4fd #c9dbea #6f96a6',
    water: '#f4fbff #9ccbec #82b2dd',
    grass: '#ffffff #eef4fd #d8e4f7 #b3c5e6',
    leaves: '#ffffff #dfeaf8 #5c8f88 #416c70',
    path: '#e3e6f3 #c9bfc9 #a9a0b8',
    petals: '#ffffff #eef4fd #eef4fd #e8605a',
  },
  'weather-leaves': {
    farWood: '#d3cc94 #d9a86c #b5835f',
    grass: '#ece088 #cfc76c #aaa85c #7f8650',
    leaves: '#ffd661 #f5a03f #d4683a #9c463c',
  },
};

const TINTS: Record<Daylight, string> = {
  dawn: '#ffe9e6',
  day: '#ffffff',
  dusk: '#f7cbd3',
  night: '#8a93cf',
};

export function landscapePalette(daylight: Daylight, weather?: WeatherCode): Palette {
  const materials = Object.keys(LETTERS) as Material[];
  const entries = materials.flatMap((material) => {
    const shades = shadesOf(material, daylight, weather);
    return shades.map((color, index) => [LETTERS[material].charAt(index), color]);
  });
  return Object.fromEntries(entries);
}

function shadesOf(material: Material, daylight: Daylight, weather?: WeatherCode): string[] {
  const weathered = weather && WEATHERED[weather][material];
  if (!weathered) return SHADES[daylight][material].split(' ');
  return weathered.split(' ').map((color) => multiply(color, TINTS[daylight]));
}

function multiply(color: string, tint: string): string {
  const channels = Buffer.from(color.slice(1), 'hex');
  const light = Buffer.from(tint.slice(1), 'hex');
  const lit = channels.map((channel, index) => (channel * light.readUInt8(index)) / 255);
  return `#${Buffer.from(lit).toString('hex')}`;
}
