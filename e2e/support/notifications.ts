import type { Page } from '@playwright/test';

/** Sets what the preview's stand-in for the notification permission reports on each load. */
export async function setNotificationPermission(
  page: Page,
  permission: 'undetermined' | 'denied',
): Promise<void> {
  await page.addInitScript(
    (value) => localStorage.setItem('quadrario.dev.notificationPermission', value),
    permission,
  );
}
