import { sourceTag, type RunSource } from '@kilopaw/rules';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { Space, type Tone } from '@/constants/theme';
import type { RunView } from '@/features/account/store/account-view';

type RunTag = { label: string; icon?: LucideIcon; tone?: Tone };

const SOURCE_ICONS: Record<RunSource, LucideIcon> = {
  phone: Smartphone,
  watch: Watch,
  import: HeartPulse,
};

const SYNC_TAGS: Record<RunView['syncState'], RunTag> = {
  synced: { label: 'Synced', icon: CloudCheck },
  pending: { label: 'Pending', icon: CloudUpload, tone: 'warning' },
  failed: { label: 'Failed', icon: CloudAlert, tone: 'danger' },
};

export function RunTags({ run }: { run: RunView }): ReactElement {
  return (
    <View style={styles.tags}>
      {tagsOf(run).map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </View>
  );
}

export function tagsOf(run: RunView): RunTag[] {
  const tags: RunTag[] = [{ label: sourceTag(run), icon: SOURCE_ICONS[run.source] }];
  if (run.mode === 'indoor') tags.push({ label: 'Indoor' });
  if (!run.counted) tags.push({ label: run.hidden ? 'Hidden' : 'Not counted' });
  return [...tags, SYNC_TAGS[run.syncState]];
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.xs },
});
