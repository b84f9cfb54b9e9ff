import { expect, type Page } from '@playwright/test';

import type { DevServer } from './devServer';

/** Signs in through the e-mail and code screens, and returns once the app has left them. */
export async function signInWithCode(page: Page, server: DevServer, email: string): Promise<void> {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: /e-mail/i }).fill(email);
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
  const codeField = page.getByRole('textbox', { name: /código/i });
  await codeField.waitFor();
  await codeField.fill(await server.getSignInCode(email));
  await expect(page).not.toHaveURL(/sign-in|verify-code/);
}
