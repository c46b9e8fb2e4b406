import type { PetLook } from '@kilopaw/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PetScene } from '@/features/pet/scene/pet-scene';

const MASCOT: PetLook = { form: 2, coat: 'ember' };
const EASY_SECONDS_PER_KM = 420;

export function WelcomeScene(): ReactElement {
  return (
    <PetScene
      name="A Kilopaw"
      look={MASCOT}
      place="outdoor"
      secondsPerKm={EASY_SECONDS_PER_KM}
      style={styles.scene}
    />
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, minHeight: 200 },
});
