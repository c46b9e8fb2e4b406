import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { LiveRun } from '../store/recorder-types';

export function LiveStatus({ live }: { live: LiveRun }): ReactElement {
  useAnnouncement(live.pausedBy ? 'Run paused' : 'Recording');

  return (
    <View style={styles.status}>
      <Text variant="heading" role="heading">
        {live.mode === 'outdoor' ? 'Outdoor run' : 'Indoor run'}
      </Text>
      <StatusTag live={live} />
    </View>
  );
}

function StatusTag({ live }: { live: LiveRun }): ReactElement {
  if (live.pausedBy === 'auto-pause') {
    return <Tag tone="warning" icon={Pause} label="Auto-paused" />;
  }
  if (live.pausedBy) return <Tag tone="warning" icon={Pause} label="Paused" />;
  if (live.sensor === 'blocked') return <Tag tone="danger" label="Not measuring" />;
  if (live.sensor === 'off') {
    const tone = live.watch === 'connected' ? 'success' : 'neutral';
    return <Tag tone={tone} icon={Watch} label="On your watch" />;
  }
  return <Tag tone="success" icon={CircleDot} label="Recording" />;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Space.sm,
    paddingTop: Space.sm,
  },
});
