import { formatCountOf, formatDistance, formatDuration } from '@kilopaw/rules';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import type { StandIns } from '../stand-ins';
import type { StandInWatchLink } from '../stand-ins/watch-link';
import type { WatchAppState } from '../stand-ins/watch/watch-app';
import { figuresOf } from '../stand-ins/watch/workout';
import { ActionButtons, type Actions } from './action-buttons';

export function WatchLinkControls({ standIns }: { standIns: StandIns }): ReactElement {
  const watch = standIns.watchLink;
  const state = useStore(watch.store);
  const actions = { ...runActions(watch, state), ...pairingActions(watch, state) };

  return (
    <Section icon={WatchIcon} title="Watch">
      <Card padded>
        <Text variant="caption">{describeFace(state)}</Text>
        <ActionButtons actions={actions} />
      </Card>
    </Section>
  );
}

function pairingActions(watch: StandInWatchLink, { pairing }: WatchAppState): Actions {
  if (pairing === 'unpaired') return { 'Pair watch': watch.connect };
  if (pairing === 'connected') return { 'Disconnect watch': watch.disconnect };
  return { 'Reconnect watch': watch.connect, 'Unpair watch': watch.unpair };
}

function runActions(watch: StandInWatchLink, { runner, workout }: WatchAppState): Actions {
  if (workout?.run.status === 'running') {
    return { 'Pause on watch': watch.pause, 'Stop on watch': watch.stop };
  }
  if (workout) return { 'Resume on watch': watch.resume, 'Stop on watch': watch.stop };
  if (!runner) return {};
  return {
    'Start outdoor on watch': () => watch.start('outdoor'),
    'Start indoor on watch': () => watch.start('indoor'),
  };
}

function describeFace({ pairing, runner, workout, outbox }: WatchAppState): string {
  if (pairing === 'unpaired') return 'Not paired. Once paired, it joins every run.';
  if (workout) {
    const { meters, activeSeconds, heartRate } = figuresOf(workout);
    const distance = formatDistance(meters, runner?.units ?? 'km');
    return `${formatDuration(activeSeconds)} · ${distance} · ${heartRate} bpm · ${workout.run.status}`;
  }
  if (outbox.length > 0) return `${formatCountOf(outbox.length, 'run')} waiting for the phone.`;
  return runner ? `Showing ${runner.petName}. Nothing to send.` : 'Not set up. Adopt a pet first.';
}
