import type { Locator, Page } from '@playwright/test';

import type { ApiUser } from './apiUser';

/** Creates a facility with Quadra 1 at R$ 100 an hour, and the customer Ana Lima. */
export async function createPricedArena(owner: ApiUser, facilityFields = {}) {
  await owner.createFacility(facilityFields);
  const court = await owner.createCourt();
  await owner.createPriceRule();
  return { court, customer: await owner.createCustomer() };
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the navigation stack stay in the document, so this ignores hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Opens Pendências on the list whose tab starts with `listName`. */
export async function openTasks(page: Page, listName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Pendências' }).click();
  await page.getByRole('tab', { name: new RegExp(`^${listName}`) }).click();
}

export async function openCustomer(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(name)).first().click();
}

/** Returns what the browser stand-ins recorded: opened URLs or shared texts. */
export function getHandoffs(page: Page, kind: 'openedUrls' | 'sharedTexts'): Promise<string[]> {
  return page.evaluate((key) => Reflect.get(globalThis, 'quadrarioDev')[key], kind);
}
