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

import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Size, Space, type Tone } from '@/constants/theme';
import type { RunView } from '@/features/account/store/account-view';

type RunTag = { label: string; icon?: LucideIcon; tone?: Tone };

const SOURCE_ICONS: Record<RunSource, LucideIcon> = {
  phone: Smartphone,
  watch: Watch,
  import: HeartPulse,
};

const SYNC_TAGS: Record<RunView['syncState'], RunTag> = {
  synced: { label: 'Synced' },
  pending: { label: 'Pending', icon: CloudUpload, tone: 'warning' },
  failed: { label: 'Failed', icon: CloudAlert, tone: 'danger' },
};

export function RunTags({ run }: { run: RunView }): ReactElement {
  return (
    <View style={styles.tags}>
      {tagsOf(run).map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
      <View style={styles.syncState}>
        {run.syncState === 'synced' ? <SyncedMark /> : <Tag {...SYNC_TAGS[run.syncState]} />}
      </View>
    </View>
  );
}

export function tagLabelsOf(run: RunView): string[] {
  return [...tagsOf(run), SYNC_TAGS[run.syncState]].map((tag) => tag.label);
}

/** Nearly every run is synced, so that state is quieter than a tag. */
function SyncedMark(): ReactElement {
  return (
    <>
      <Icon icon={CloudCheck} size={Size.iconSmall} color="faint" />
      <Text variant="caption" color="textMuted">
        {SYNC_TAGS.synced.label}
      </Text>
    </>
  );
}

function tagsOf(run: RunView): RunTag[] {
  const tags: RunTag[] = [{ label: sourceTag(run), icon: SOURCE_ICONS[run.source] }];
  if (run.mode === 'indoor') tags.push({ label: 'Indoor' });
  if (!run.counted) tags.push({ label: run.hidden ? 'Hidden' : 'Not counted' });
  return tags;
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.xs },
  syncState: { flexDirection: 'row', alignItems: 'center', gap: Space.xs, marginLeft: 'auto' },
});
