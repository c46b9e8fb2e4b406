import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useAccountIfAny } from '@/features/account/hooks/use-account';
import { useAuthStatus } from '@/features/auth/hooks/use-auth';
import { useRunPhase } from '@/features/recording/hooks/use-run-phase';
import { useServices } from '@/hooks/use-services';

export type Stage = 'loading' | 'welcome' | 'restore' | 'first-pet' | 'main' | 'live' | 'summary';

const FONT_FILES = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_700Bold,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
};

/** Which group of screens the runner belongs in right now. */
export function useStage(): Stage {
  const isLoaded = useIsLoaded();
  const authStatus = useAuthStatus();
  const account = useAccountIfAny();
  const runPhase = useRunPhase();

  if (!isLoaded || runPhase === 'loading') return 'loading';
  // Ahead of the sign-in check, so that an expired sign-in never interrupts a run.
  if (account && runPhase !== 'idle') return runPhase;
  if (authStatus !== 'signed-in') return 'welcome';
  if (!account) return 'restore';
  return account.pets.length === 0 ? 'first-pet' : 'main';
}

function useIsLoaded(): boolean {
  const { account, appearance } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isStorageRead, setIsStorageRead] = useState(false);

  useEffect(() => {
    void Promise.all([account.ready, appearance.ready]).then(() => setIsStorageRead(true));
  }, [account, appearance]);

  return isStorageRead && (areFontsLoaded || fontError !== null);
}
