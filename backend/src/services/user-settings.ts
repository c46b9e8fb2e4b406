import type { SettingsEdit, User } from '@kilopaw/rules';
import { min } from 'date-fns';
import { eq } from 'drizzle-orm';

import { users } from '../db/tables';
import { changeAccount, settleChange } from './accounts';
import type { Context } from './context';
import { activatePet } from './pets';

export async function updateUserSettings(
  context: Context,
  userId: string,
  { activePetId, activePetSince, ...preferences }: SettingsEdit,
): Promise<User> {
  const totals = await changeAccount(context, userId, async (tx, facts) => {
    const edited = { ...facts, user: { ...facts.user, ...preferences } };
    const { units, healthImport, strideMeters } = edited.user;
    await tx.update(users).set({ units, healthImport, strideMeters }).where(eq(users.id, userId));

    if (activePetId === undefined) return settleChange(tx, edited);

    const now = context.now();
    const chosenAt = min([activePetSince ?? now, now]);
    return settleChange(tx, await activatePet(tx, edited, activePetId, chosenAt));
  });
  return totals.user;
}
