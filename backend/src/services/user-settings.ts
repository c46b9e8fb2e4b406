import type { SettingsEdit, User } from '@kilopaw/rules';
import { eq } from 'drizzle-orm';

import { users } from '../db/tables';
import { changeAccount } from './accounts';
import type { Context } from './context';
import { activatePet } from './pets';

export async function updateUserSettings(
  context: Context,
  userId: string,
  { activePetId, ...preferences }: SettingsEdit,
): Promise<User> {
  const account = await changeAccount(context, userId, async (tx, facts) => {
    const edited = { ...facts, user: { ...facts.user, ...preferences } };
    const { units, healthImport, strideMeters } = edited.user;
    await tx.update(users).set({ units, healthImport, strideMeters }).where(eq(users.id, userId));

    if (activePetId === undefined) return edited;
    return activatePet(tx, edited, activePetId, context.now().toISOString());
  });
  return account.user;
}
