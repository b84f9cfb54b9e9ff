import type { Locator, Page } from '@playwright/test';

export function getFreeSlots(page: Page): Locator {
  return page.getByRole('button', { name: /^Horário livre,/ });
}

export function getFreeSlot(page: Page, time: string, courtName = 'Quadra 1'): Locator {
  return page.getByRole('button', { name: `Horário livre, ${courtName}, ${time}`, exact: true });
}

/**
 * A booking on the grid. Its label is "customer, court, 19:00–20:00, status", followed by any of
 * "Mensalista", "Paga", "Aguardando envio" and "Não salva".
 */
export function getBookingCell(page: Page, customerName: string): Locator {
  return page.getByTestId('calendar-grid').getByRole('button', { name: `${customerName},` });
}

export function getBlockCell(page: Page): Locator {
  return page.getByTestId('calendar-grid').getByRole('button', { name: /^Bloqueado,/ });
}

/** Selects a day of the visible week, given as dd/MM/yyyy. */
export async function selectDay(page: Page, date: string): Promise<void> {
  await page.getByRole('radio', { name: date }).click();
}

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: 800 });
}

/** Picks a customer on the booking editor's first step. */
export async function pickCustomer(page: Page, customerName: string): Promise<void> {
  // The lookahead leaves out the customer's bookings on the calendar behind the editor.
  await page.getByRole('button', { name: new RegExp(`${customerName}(?![,”])`) }).click();
}

export async function saveBooking(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Salvar reserva' }).click();
}

/** Books a free slot for a known customer, with the editor's defaults. */
export async function bookSlot(
  page: Page,
  time: string,
  customerName: string,
  courtName?: string,
): Promise<void> {
  await getFreeSlot(page, time, courtName).click();
  await pickCustomer(page, customerName);
  await saveBooking(page);
}
