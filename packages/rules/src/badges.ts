import { formatMilestone } from './format';
import { FORM_METERS } from './growth';
import type { Units } from './units';

/** What is known at one counted run, with every earlier counted run taken into account. */
export type Milestones = {
  meters: number;
  activeSeconds: number;
  isIndoor: boolean;
  isByWatch: boolean;
  startHour: number;
  runCount: number;
  totalMeters: number;
  daysInARow: number;
  daysSinceLastRun: number;
  completesWeekend: boolean;
  monthMeters: number;
  monthCount: number;
  petMeters: number;
  isWithLaterPet: boolean;
};

type BadgeRule = {
  name: string;
  requirement: (units: Units) => string;
  isMet: (milestones: Milestones) => boolean;
};

const BIG_MONTH_METERS = 100_000;

export const BADGES = {
  'first-run': badge('First run', 'Finish your first run', (at) => at.runCount >= 1),
  '5k': oneRunOf('5K', 5_000),
  '10k': oneRunOf('10K', 10_000),
  '15k': oneRunOf('15K', 15_000),
  'half-marathon': oneRunOf('Half marathon', 21_097),
  '30k': oneRunOf('30K', 30_000),
  marathon: oneRunOf('Marathon', 42_195),
  ultra: oneRunOf('Ultra', 50_000),
  'runs-10': runsInAll(10),
  'runs-50': runsInAll(50),
  'runs-100': runsInAll(100),
  'runs-250': runsInAll(250),
  'total-100': distanceInAll('Wanderer', 100_000),
  'total-500': distanceInAll('Pathfinder', 500_000),
  'total-1000': distanceInAll('Globetrotter', 1_000_000),
  'one-hour': badge('One hour', 'Run for an hour', (at) => at.activeSeconds >= 3600),
  'two-hours': badge('Two hours', 'Run for two hours', (at) => at.activeSeconds >= 7200),
  'three-days': badge('Three days', 'Run on three days in a row', (at) => at.daysInARow >= 3),
  'seven-days': badge('Full week', 'Run on seven days in a row', (at) => at.daysInARow >= 7),
  weekend: badge(
    'Weekender',
    'Run on a Saturday and the Sunday after',
    (at) => at.completesWeekend,
  ),
  'big-month': {
    name: 'Big month',
    requirement: (units) => `Run ${formatMilestone(BIG_MONTH_METERS, units)} in a calendar month`,
    isMet: (at) => at.monthMeters >= BIG_MONTH_METERS,
  },
  'twelve-months': badge(
    'All seasons',
    'Run in twelve different months',
    (at) => at.monthCount >= 12,
  ),
  'welcome-back': badge(
    'Welcome back',
    'Run again after 30 days away',
    (at) => at.daysSinceLastRun >= 30,
  ),
  'early-bird': badge(
    'Early bird',
    'Start a run from 04:00 to 05:59',
    (at) => at.startHour >= 4 && at.startHour < 6,
  ),
  'night-owl': badge(
    'Night owl',
    'Start a run from 21:00 to 03:59',
    (at) => at.startHour >= 21 || at.startHour < 4,
  ),
  'first-indoor': badge('Treadmill', 'Finish an indoor run', (at) => at.isIndoor),
  'first-watch': badge('On the wrist', 'Record a run on your watch', (at) => at.isByWatch),
  'second-form': distanceWithOnePet('Growing up', FORM_METERS[2]),
  'third-form': distanceWithOnePet('All grown', FORM_METERS[3]),
  'new-friend': badge('New friend', 'Run with a second pet', (at) => at.isWithLaterPet),
} satisfies Record<string, BadgeRule>;

export type BadgeCode = keyof typeof BADGES;

export const BADGE_CODES = Object.keys(BADGES) as BadgeCode[];

function badge(name: string, requirement: string, isMet: BadgeRule['isMet']): BadgeRule {
  return { name, requirement: () => requirement, isMet };
}

function runsInAll(count: number): BadgeRule {
  return badge(`${count} runs`, `Finish ${count} runs`, (at) => at.runCount >= count);
}

function oneRunOf(name: string, meters: number): BadgeRule {
  return {
    name,
    requirement: (units) => `Run ${formatMilestone(meters, units)} in one go`,
    isMet: (at) => at.meters >= meters,
  };
}

function distanceInAll(name: string, meters: number): BadgeRule {
  return {
    name,
    requirement: (units) => `Run ${formatMilestone(meters, units)} in all`,
    isMet: (at) => at.totalMeters >= meters,
  };
}

function distanceWithOnePet(name: string, meters: number): BadgeRule {
  return {
    name,
    requirement: (units) => `Run ${formatMilestone(meters, units)} with one pet`,
    isMet: (at) => at.petMeters >= meters,
  };
}
