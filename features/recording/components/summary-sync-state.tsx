import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Size, Space } from '@/constants/theme';
import type { RunView } from '@/features/account/store/account-view';
import { useSyncStatus } from '@/features/sync/hooks/use-sync-status';

import { useRecorderState } from '../hooks/use-recorder';

const SYNCED = { icon: CloudCheck, words: 'Synced to your account.' };
const OFFLINE = { icon: CloudOff, words: 'Saved. It syncs once you are online.' };
const HELD = { icon: CloudUpload, words: 'Saved on this phone.' };

export function SummarySyncState({ run }: { run: RunView }): ReactElement | null {
  const { isOffline } = useSyncStatus();
  const isStorageFailing = useRecorderState((state) => state.isStorageFailing);
  if (isStorageFailing) return null;

  const pending = isOffline ? OFFLINE : HELD;
  const { icon, words } = run.syncState === 'synced' ? SYNCED : pending;
  return (
    <View style={styles.state}>
      <Icon icon={icon} size={Size.iconSmall} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  words: { flexShrink: 1 },
});
