import type { PetLook } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PetScene } from '@/features/pet/scene/pet-scene';

const SHARE_OF_WINDOW = 0.24;

export function Preview({ name, look }: { name: string; look: PetLook }): ReactElement {
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  return (
    <PetScene
      showWeather
      name={name}
      look={look}
      place="outdoor"
      secondsPerKm={null}
      style={{ height }}
    />
  );
}
