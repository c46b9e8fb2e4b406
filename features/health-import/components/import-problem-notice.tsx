import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Tone } from '@/constants/theme';
import { useDevice } from '@/hooks/use-services';

import { useHealthImport } from '../hooks/use-health-import';
import type { ImportProblem } from '../store/import-state';

type Wording = {
  title: string;
  message: string;
  /** The label of a button that opens the store's settings. */
  openLabel?: string;
  tone?: Tone;
};

type ImportProblemNoticeProps = { problem: ImportProblem; onDismiss?: () => void };

export function ImportProblemNotice({
  problem,
  onDismiss,
}: ImportProblemNoticeProps): ReactElement {
  const { health } = useDevice();
  const { turnOn } = useHealthImport();
  const openSettings = useMutation({ mutationFn: () => health.openSettings() });
  const { title, message, openLabel, tone = 'warning' } = wordingsFor(health.name)[problem];
  const canAsk = problem === 'not-granted';
  if (!canAsk && !openLabel) return <Notice tone={tone} title={title} message={message} />;

  return (
    <Notice
      tone={tone}
      title={openSettings.isError ? `${health.name} would not open from here` : title}
      message={message}
    >
      {canAsk && <Button compact label="Allow access" onPress={turnOn} />}
      {openLabel !== undefined && (
        <Button compact variant="secondary" label={openLabel} onPress={openSettings.mutate} />
      )}
      {onDismiss && <Button compact variant="quiet" label="Not now" onPress={onDismiss} />}
    </Notice>
  );
}

function wordingsFor(store: string): Record<ImportProblem, Wording> {
  return {
    refused: {
      title: 'Access was not allowed',
      message: `Nothing is imported until Kilopaw may read exercise and distance. Allow both in ${store}, then try again.`,
      openLabel: 'Open Settings',
    },
    'not-granted': {
      title: 'Keep importing on this phone?',
      message: `Runs from your other apps count again once Kilopaw may read ${store}.`,
      tone: 'neutral',
    },
    'nothing-visible': {
      title: 'No runs found',
      message: `If you expected some, open ${store}, tap your picture, then Apps, then Kilopaw, and allow Workouts and Distance.`,
      openLabel: `Open ${store}`,
      tone: 'neutral',
    },
    'store-missing': {
      title: `${store} is not available`,
      message: 'This device cannot import runs. Those that you record in Kilopaw count as always.',
    },
    'store-outdated': {
      title: `${store} needs installing or updating`,
      message: 'Get its newest version, then try again.',
      openLabel: `Get ${store}`,
    },
    'store-locked': {
      title: `${store} is locked`,
      message: 'It can be read only while your phone is unlocked. Try again now.',
    },
    'store-failed': {
      title: `${store} could not be read`,
      message: 'Your workouts are safe there. Try again in a moment.',
    },
    'store-silent': {
      title: `${store} is not answering`,
      message: 'Your workouts are safe there. Try again in a moment.',
    },
    'not-saved': {
      title: 'Could not save to this phone',
      message: 'Its storage may be full. Free some space, then try again.',
    },
  };
}
