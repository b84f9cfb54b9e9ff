import { buildBooking } from '@test/builders';
import { createProblem, type RenderOptions, renderScreen } from '@test/render';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { ApiSchema } from '@/api/types';

import { SeriesDetailScreen } from './SeriesDetailScreen';

const PRICE_NOTICE = /A tabela de preços mudou/;

function renderDetail(
  seriesFields: Partial<ApiSchema<'BookingSeries'>>,
  options: RenderOptions = {},
) {
  const game = buildBooking({ seriesId: 'series-1', priceCents: 8000 });
  const { courtId, customerId, sport, businessDate, startsAt, endsAt, priceCents } = game;
  const detail: ApiSchema<'SeriesDetail'> = {
    series: {
      ...{ id: 'series-1', courtId, customerId, sport, businessDate, startsAt, endsAt, priceCents },
      ...{ intervalWeeks: 1, endDate: null, priceOverridden: false, note: '', skippedDates: [] },
      ...{ createdAt: startsAt, endedAt: null },
      ...seriesFields,
    },
    nextBooking: game,
    gameCount: 1,
    totalCents: priceCents,
    balanceCents: priceCents,
    bookings: [game],
    retainedBookings: [],
  };
  return renderScreen(<SeriesDetailScreen />, {
    params: { id: 'series-1' },
    handlers: { 'GET /booking-series/{id}': () => detail },
    ...options,
  });
}

describe('SeriesDetailScreen', () => {
  it('tells the owner when the price rules charge another price', async () => {
    await renderDetail({});

    expect(await screen.findByText(PRICE_NOTICE)).toBeOnTheScreen();
  });

  it('does not question an agreed price', async () => {
    await renderDetail({ priceOverridden: true });

    await screen.findByText('Toda quarta');

    expect(screen.queryByText(PRICE_NOTICE)).toBeNull();
  });

  it('offers a manager no repricing', async () => {
    await renderDetail({}, { role: 'manager' });

    await screen.findByText('Toda quarta');

    expect(screen.queryByText(/Reajustar/)).toBeNull();
  });

  it('lists only the skipped dates of the month shown', async () => {
    await renderDetail({ skippedDates: ['2027-01-20', '2027-02-03'] });

    expect(await screen.findByText('Qua, 20/01/2027')).toBeOnTheScreen();
    expect(screen.queryByText('Qua, 03/02/2027')).toBeNull();
  });

  it('states the age of a statement that is sent offline', async () => {
    const { services } = await renderDetail({});
    const button = await screen.findByRole('button', { name: 'Enviar o resumo do mês' });
    await act(async () => services.network.emit(false));

    await userEvent.press(button);

    expect(services.urlOpener.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent('Informações atualizadas em')),
    );
  });

  it('says that the month is paid when an earlier request received it', async () => {
    const { server } = await renderDetail({});
    server.on('POST /booking-series/{id}/payments', () => {
      throw createProblem(409, 'price_changed', { priceCents: 0 });
    });

    await userEvent.press(await screen.findByRole('button', { name: /^Receber o mês/ }));
    await userEvent.press(await screen.findByRole('button', { name: 'Pix' }));

    expect(await screen.findByText(/Este mês já está pago/)).toBeOnTheScreen();
  });

  it('says that the balance changed when another device received part of it', async () => {
    const { server } = await renderDetail({});
    server.on('POST /booking-series/{id}/payments', () => {
      throw createProblem(409, 'price_changed');
    });

    await userEvent.press(await screen.findByRole('button', { name: /^Receber o mês/ }));
    await userEvent.press(await screen.findByRole('button', { name: 'Pix' }));

    expect(await screen.findByText(/O saldo do mês mudou/)).toBeOnTheScreen();
  });
});
