import {
  formatDistanceLeft,
  metersForGems,
  priceOf,
  type ItemCode,
  type User,
} from '@kilopaw/rules';

type Wallet = { user: Pick<User, 'gems' | 'gemsOwed' | 'units'>; settledGems: number };

/** What stands between the runner's gems and the item, or null if they can pay for it now. */
export function describeShortfall(code: ItemCode, { user, settledGems }: Wallet): string | null {
  const price = priceOf(code);
  if (settledGems >= price) return null;
  if (user.gems >= price) return 'Ready once your runs sync';

  const metersLeft = metersForGems(price - user.gems + user.gemsOwed);
  return `Run ${formatDistanceLeft(metersLeft, user.units)} more`;
}
