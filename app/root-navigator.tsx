import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';

import type { RootRoutes } from '@/constants/routes';
import { RestoreScreen } from '@/features/account/screens/restore-screen';
import { WelcomeScreen } from '@/features/auth/screens/welcome-screen';
import { WelcomeScene } from '@/features/home/components/welcome-scene';
import { AdoptScreen } from '@/features/pet/screens/adopt-screen';
import { PrivacyScreen } from '@/features/profile/screens/privacy-screen';
import { LiveRunScreen } from '@/features/recording/screens/live-run-screen';
import { PreRunScreen } from '@/features/recording/screens/pre-run-screen';
import { SummaryScreen } from '@/features/recording/screens/summary-screen';
import { RunDetailScreen } from '@/features/runs/screens/run-detail-screen';
import { useDevice } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { navigationTheme } from './library-themes';
import { TabNavigator } from './tab-navigator';
import { useStage, type Stage } from './use-stage';

// Health Connect opens this to show why Kilopaw asks for health data.
const PRIVACY_LINK = 'kilopaw://privacy';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement | null {
  const stage = useStage();
  return stage === 'loading' ? null : <StageNavigator stage={stage} />;
}

function StageNavigator({ stage }: { stage: Stage }): ReactElement {
  const { system } = useDevice();
  const { scheme } = useTheme();
  const navigation = useNavigationContainerRef<RootRoutes>();

  useEffect(() => {
    return system.onLink((url) => {
      if (url === PRIVACY_LINK) navigation.navigate('Privacy');
    });
  }, [system, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme(scheme)}
      onReady={system.hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          {stage === 'welcome' && <Stack.Screen name="Welcome" component={Welcome} />}
          {stage === 'restore' && <Stack.Screen name="Restore" component={RestoreScreen} />}
          {stage === 'live' && <Stack.Screen name="LiveRun" component={LiveRunScreen} />}
          {stage === 'summary' && <Stack.Screen name="Summary" component={SummaryScreen} />}
          {stage === 'main' && <Stack.Screen name="Tabs" component={TabNavigator} />}
        </Stack.Group>
        {stage === 'main' && <Stack.Screen name="PreRun" component={PreRunScreen} />}
        {stage === 'main' && <Stack.Screen name="RunDetail" component={RunDetailScreen} />}
        {/* In both stages, so that the first pet's reveal plays on after it joins the account. */}
        {(stage === 'first-pet' || stage === 'main') && (
          <Stack.Screen name="Adopt" component={AdoptScreen} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={stage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Welcome(): ReactElement {
  return <WelcomeScreen scene={<WelcomeScene />} />;
}
