import {
  BADGES,
  formatCountOf,
  formatDistance,
  sourceTag,
  sumOf,
  type Gains,
  type Run,
  type Units,
} from '@kilopaw/rules';

const MOST_BADGES_NAMED = 3;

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

/** "+100 gems. Biscuit reached form 2! New badges: First run, 5K." */
export function describeGains(gains: Gains): string {
  const sentences = [describeGems(gains)];
  for (const { before, after } of gains.pets) {
    if (after.form > before.form) sentences.push(`${after.name} reached form ${after.form}!`);
  }
  if (gains.belt) sentences.push(`You reached the ${gains.belt.name.toLowerCase()} belt!`);
  if (gains.newBadges.length > 0) sentences.push(describeBadges(gains));
  return sentences.join(' ');
}

export function describeGems({ gems, gemsMadeUp }: Gains): string {
  const earned = `+${formatCountOf(gems, 'gem')}`;
  return gemsMadeUp > 0
    ? `${earned}, of which ${gemsMadeUp} made up for gems already spent.`
    : `${earned}.`;
}

function describeBadges({ newBadges }: Gains): string {
  if (newBadges.length > MOST_BADGES_NAMED) return `${newBadges.length} new badges.`;
  const names = newBadges.map((code) => BADGES[code].name).join(', ');
  return `${newBadges.length === 1 ? 'New badge' : 'New badges'}: ${names}.`;
}
