import type { Account, ItemCode } from '@kilopaw/rules';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { FLOWERS } from '@/art/items/flowers';
import { SATCHELS } from '@/art/items/satchels';
import { coatPalette } from '@/art/pet/coats';

import { expect, test, type Runner } from '../support/browser';

const COCOA = coatPalette('cocoa');

const CHANGES = [
  {
    title: 'the third form draws more markings than the cub',
    edit: ({ pets: [pet] }: Account) => Object.assign(pet, { form: 3 }),
    color: COCOA.X,
  },
  {
    title: 'a coat draws the pet in its own colour',
    edit: ({ pets: [pet] }: Account) => Object.assign(pet, { coat: 'mint' }),
    color: coatPalette('mint').o,
  },
  {
    title: 'an equipped satchel is drawn',
    edit: wearing('satchel-post'),
    color: SATCHELS['satchel-post'].palette.o,
  },
  {
    title: 'an equipped flower is drawn',
    edit: wearing('flower-poppy'),
    color: FLOWERS['flower-poppy'].palette.o,
  },
];

function wearing(itemCode: ItemCode) {
  return ({ pets: [pet], ownedItems }: Account) => {
    const purchase = { id: pet.id, pricePaid: 0, boughtAt: pet.adoptedAt };
    ownedItems.push({ ...purchase, itemCode, petId: pet.id, equipped: true });
  };
}

/** Edits the server's reply, since a test cannot choose the coat that it rolls. */
async function reopenWithCocoaCub(page: Page, runner: Runner, edit?: (account: Account) => void) {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const account: Account = await response.json();
    account.pets[0].coat = 'cocoa';
    edit?.(account);
    await route.fulfill({ response, json: account });
  });
  await runner.open();
}

async function countInScene(page: Page, color: string) {
  const { data } = PNG.sync.read(await page.getByRole('img', { name: /Biscuit/ }).screenshot());
  let count = 0;
  for (let start = 0; start < data.length; start += 4) {
    if (`#${data.toString('hex', start, start + 3)}` === color) count += 1;
  }
  return count;
}

for (const { title, edit, color } of CHANGES) {
  test(`on Home, ${title}`, async ({ page, runner }) => {
    await runner.openHome();
    await reopenWithCocoaCub(page, runner);
    await expect.poll(() => countInScene(page, COCOA.o)).toBeGreaterThan(0);
    const countBefore = await countInScene(page, color);

    await reopenWithCocoaCub(page, runner, edit);

    await expect.poll(() => countInScene(page, color)).toBeGreaterThan(countBefore);
  });
}
