import {
  formatCountOf,
  formatDistance,
  sourceTag,
  sumOf,
  type Gains,
  type Run,
  type Units,
} from '@kilopaw/rules';

import { formChangesIn } from '@/features/runs/utils/form-changes';

/** "10.00 km from Garmin Connect", "25.00 km in 3 runs from 2 apps" */
export function arrivalHeadline(runs: Run[], units: Units): string {
  const distance = formatDistance(
    sumOf(runs, (run) => run.meters),
    units,
  );
  const sources = [...new Set(runs.map(sourceTag))];
  const from = sources.length === 1 ? sources[0] : formatCountOf(sources.length, 'app');
  if (runs.length === 1) return `${distance} from ${from}`;
  return `${distance} in ${formatCountOf(runs.length, 'run')} from ${from}`;
}

/** "Form 2", "Yellow belt", "2 new badges" */
export function milestonesIn(gains: Gains): string[] {
  const { belt, newBadges } = gains;
  const milestones = formChangesIn(gains).map(({ after }) => `Form ${after.form}`);
  if (belt) milestones.push(`${belt.name} belt`);
  if (newBadges.length > 0) milestones.push(formatCountOf(newBadges.length, 'new badge'));
  return milestones;
}
