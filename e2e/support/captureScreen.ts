import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots/output');

/** Saves `<viewport width>/<name>.png` and fails on a serious or critical axe violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A sheet that is closing under a dialog loses its role until its transition ends.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, String(page.viewportSize()?.width), `${name}.png`),
    animations: 'disabled',
  });
  const blockingViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(blockingViolations, `axe violations on ${name}`).toEqual([]);
}
