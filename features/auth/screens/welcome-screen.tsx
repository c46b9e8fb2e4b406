import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';

import { useAuth, useAuthStatus } from '../hooks/use-auth';

const EXPIRED = {
  title: 'Your sign-in has expired',
  message: 'Runs that have not synced are safe on this phone, and upload when you sign in again.',
};

export function WelcomeScreen({ scene }: { scene: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const signIn = useMutation({ mutationFn: useAuth().signIn });
  const expiry = useAuthStatus() === 'expired' ? EXPIRED : null;
  const problem = signIn.error
    ? { title: 'Couldn’t sign you in', message: signIn.error.message }
    : expiry;

  return (
    <Screen
      footer={
        <>
          {problem && <Notice tone="danger" {...problem} />}
          <Button
            label={problem ? 'Retry' : 'Sign in'}
            loading={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
          <Button
            compact
            variant="quiet"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </>
      }
    >
      {scene}
      <View style={styles.pitch}>
        <Text variant="heading" color="accent">
          Kilopaw
        </Text>
        <Text variant="display" role="heading">
          {'A friend who grows\nas you run.'}
        </Text>
        <Text color="textMuted">
          It keeps your pace and grows only from distance you really cover. No ads, no chores and no
          streak to lose.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: Space.sm },
});
