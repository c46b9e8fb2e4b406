import type { Account, ItemCode } from '@kilopaw/rules';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';

const DRAWING_MS = 1000;

/** Reopens Home with an edit to the server's account, since a test cannot choose the coat. */
async function sceneWith(page: Page, edit: (account: Account) => void) {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const account: Account = await response.json();
    account.pets[0].coat = 'cocoa';
    edit(account);
    await route.fulfill({ response, json: account });
  });
  await Promise.all([page.waitForResponse('**/me'), page.reload()]);
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(DRAWING_MS);
  return page.getByRole('img', { name: /Biscuit/ }).screenshot();
}

function asItIs() {}

function wearing(itemCode: ItemCode) {
  return ({ pets: [pet], ownedItems }: Account) => {
    const purchase = { id: pet.id, pricePaid: 0, boughtAt: pet.adoptedAt };
    ownedItems.push({ ...purchase, itemCode, petId: pet.id, equipped: true });
  };
}

const CHANGES = {
  'a new form': ({ pets: [pet] }: Account) => Object.assign(pet, { form: 2 }),
  'another coat': ({ pets: [pet] }: Account) => Object.assign(pet, { coat: 'mint' }),
  'an equipped satchel': wearing('satchel-post'),
  'an equipped flower': wearing('flower-daisy'),
};

test('the same look draws the same pixels on Home', async ({ page, runner }) => {
  await runner.openHome();
  const before = await sceneWith(page, asItIs);

  const after = await sceneWith(page, asItIs);

  expect(after.equals(before)).toBe(true);
});

for (const [change, edit] of Object.entries(CHANGES)) {
  test(`${change} changes the pixels drawn on Home`, async ({ page, runner }) => {
    await runner.openHome();
    const before = await sceneWith(page, asItIs);

    const after = await sceneWith(page, edit);

    expect(after.equals(before)).toBe(false);
  });
}
