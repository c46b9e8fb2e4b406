import {
  BADGES,
  formatCountOf,
  formatDistance,
  gainsBetween,
  settleAccount,
  sourceTag,
  type Account,
  type Gains,
  type Run,
  type RunTotals,
  type Units,
} from '@kilopaw/rules';

// Each function here gives sentences for a confirmation, found by settling the changed account.

export function consequencesOfDeleting(account: Account, runId: string): string[] {
  const runs = account.runs.filter((run) => run.id !== runId);
  return consequences(account, runs);
}

export function consequencesOfTrimming(
  account: Account,
  runId: string,
  trimmed: RunTotals,
): string[] {
  const runs = account.runs.map((run) => (run.id === runId ? { ...run, ...trimmed } : run));
  return consequences(account, runs);
}

function consequences(before: Account, runs: Run[]): string[] {
  const after = settleAccount({ ...before, runs });
  const gains = gainsBetween(before, after);
  const { units } = before.user;
  const sentences = [
    ...aboutCounting(before.runs, after.runs, units),
    ...gains.pets.map((pet) => aboutPet(pet, units)),
    ...aboutGems(gains),
    ...aboutBadges(gains),
    ...(gains.belt ? [`Your belt changes to ${gains.belt.name.toLowerCase()}.`] : []),
  ];
  return sentences.length > 0 ? sentences : ['Your distance, gems and badges stay the same.'];
}

function aboutCounting(before: Run[], after: Run[], units: Units): string[] {
  const countedBefore = new Set(before.filter((run) => run.counted).map((run) => run.id));
  return after
    .filter((run) => run.counted !== countedBefore.has(run.id))
    .map((run) => {
      const recording = `The ${sourceTag(run)} recording of ${formatDistance(run.meters, units)}`;
      return run.counted ? `${recording} counts in its place.` : `${recording} will not count.`;
    });
}

function aboutPet({ before, after }: Gains['pets'][number], units: Units): string {
  const distance = formatDistance(Math.abs(after.meters - before.meters), units);
  if (after.meters > before.meters) return `${after.name} gains ${distance}.`;
  return `${after.name} loses ${distance} and keeps its form.`;
}

function aboutGems({ gems, gemsMadeUp }: Gains): string[] {
  if (gems === 0) return [];
  if (gems > 0) return [`You gain ${formatCountOf(gems, 'gem')}.`];

  const loss = `You lose ${formatCountOf(-gems, 'gem')}.`;
  if (gemsMadeUp === 0) return [loss];
  const spent = formatCountOf(-gemsMadeUp, 'gem');
  return [`${loss} Your items stay, and your next runs first make up the ${spent} already spent.`];
}

function aboutBadges({ lostBadges }: Gains): string[] {
  if (lostBadges.length === 0) return [];

  const names = lostBadges.map((code) => BADGES[code].name).join(', ');
  return [`${lostBadges.length === 1 ? 'A badge locks' : 'These badges lock'} again: ${names}.`];
}
