import { runCyclesPerSecond, type Form, type PetLook, type RunMode } from '@kilopaw/rules';
import { Group } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Canvas } from '@/components/ui/canvas';
import { Radius } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { PetSprite } from '../components/pet-sprite';
import { useCycles } from '../hooks/use-cycles';
import { usePetMotion } from '../hooks/use-pet-motion';
import { Landscape, Room } from './backdrops';
import { describeScene } from './describe-scene';
import { frameScene, type Box } from './framing';
import { PetShadow } from './pet-shadow';
import { useCheer } from './use-cheer';
import { useDaylight } from './use-daylight';
import { Weather } from './weather';

/** How far the ground moves in one run cycle, so that the paws do not slide. */
const STRIDE_ART_PIXELS: Record<Form, number> = { 1: 24, 2: 32, 3: 40 };

type PetSceneProps = {
  name: string;
  look: PetLook;
  place: RunMode;
  /** The runner's pace, or null at a stop. */
  secondsPerKm: number | null;
  showWeather?: boolean;
  /** Must give the scene a size. */
  style?: StyleProp<ViewStyle>;
};

export function PetScene({
  name,
  look,
  place,
  secondsPerKm,
  showWeather = false,
  style,
}: PetSceneProps): ReactElement {
  const { colors } = useTheme();
  const [box, setBox] = useState<Box | null>(null);
  const daylight = useDaylight();
  const gait = usePetMotion(secondsPerKm);
  const { cheering, cheer } = useCheer();

  const isIndoor = place === 'indoor';
  const groundSpeed = runCyclesPerSecond(secondsPerKm) * STRIDE_ART_PIXELS[look.form];
  const pathTravel = useCycles(isIndoor ? 0 : groundSpeed);
  const beltTravel = useCycles(isIndoor ? groundSpeed : 0);
  const seconds = useCycles(1);

  const isRunning = gait.motion === 'run';
  const weather = showWeather ? look.weather : undefined;
  const framing = box && frameScene(box, place);

  return (
    <Pressable
      role="img"
      aria-label={describeScene({ name, look, place, daylight, isRunning, weather })}
      onPress={cheer}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
      style={[styles.scene, { backgroundColor: colors.surfaceRaised }, style]}
    >
      {framing && (
        <Canvas style={StyleSheet.absoluteFill}>
          <Group
            transform={[
              { scale: framing.scale },
              { translateX: -framing.bounds.left },
              { translateY: -framing.bounds.top },
            ]}
          >
            <Landscape
              daylight={daylight}
              weather={weather}
              framing={framing}
              travel={pathTravel}
              seconds={seconds}
            />
            {isIndoor && <Room framing={framing} travel={beltTravel} />}
            {!isIndoor && <PetShadow form={look.form} />}
            {weather && (
              <Weather key={weather} code={weather} bounds={framing.bounds} seconds={seconds} />
            )}
            <PetSprite look={look} {...(cheering ?? gait)} />
          </Group>
        </Canvas>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: Radius.scene, overflow: 'hidden' },
});
