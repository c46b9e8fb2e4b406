import { formatCountOf } from '@kilopaw/rules';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { useSync } from '../hooks/use-sync';
import { useSyncStatus, type SyncStatus } from '../hooks/use-sync-status';

export function ConnectionBanner(): ReactElement | null {
  const sync = useSync();
  const status = useSyncStatus();
  const retry = useMutation({ mutationFn: sync.refresh });

  if (status.notice) {
    return (
      <Banner icon={CircleAlert} message={status.notice}>
        <Button compact variant="quiet" label="Dismiss" onPress={sync.dismissNotice} />
      </Banner>
    );
  }
  if (!status.problem) return null;
  return (
    <Banner icon={CloudOff} message={describeProblem(status)}>
      <Button
        compact
        variant="quiet"
        label="Retry"
        loading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </Banner>
  );
}

function describeProblem({ isOffline, unsyncedRunCount }: SyncStatus): string {
  const cause = isOffline ? 'Offline.' : 'The server is busy.';
  if (unsyncedRunCount === 0) return `${cause} You can still run.`;
  return `${cause} ${formatCountOf(unsyncedRunCount, 'run')} will sync later.`;
}

type BannerProps = { icon: LucideIcon; message: string; children: ReactNode };

function Banner({ icon, message, children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors.surfaceRaised }]}>
      <Icon icon={icon} size={Size.iconSmall} color="textMuted" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingLeft: Space.gutter,
    paddingRight: Space.xs,
  },
  message: { flex: 1, paddingVertical: Space.xs },
});
