import type { Page } from '@playwright/test';

/** Opens the Mais tab and presses the row whose name starts with `rowName`. */
export async function openMoreItem(page: Page, rowName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: new RegExp(`^${rowName}`) }).click();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
