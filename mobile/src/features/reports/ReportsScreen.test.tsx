import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCourt, buildFacilityConfig } from '@test/builders';
import { createProblem, renderScreen } from '@test/render';

import { ReportsScreen } from './ReportsScreen';
import type { Report } from './reportTypes';

function buildOccupancy(bookedMinutes: number, openMinutes: number) {
  return { bookedMinutes, openMinutes, occupancyRate: bookedMinutes / openMinutes };
}

function buildReport(overrides: Partial<Report> = {}): Report {
  const fullCell = { weekday: 2, hour: 19, ...buildOccupancy(60, 60) };
  const emptyCell = { weekday: 2, hour: 14, ...buildOccupancy(0, 60) };
  const day = { hour: null, ...buildOccupancy(60, 600) };
  return {
    ...buildOccupancy(840, 4200),
    revenueCents: 70_000,
    bookingCount: 20,
    cancellationCount: 2,
    cancellationRate: 0.1,
    noShowCount: 1,
    noShowRate: 0.05,
    lateCancellationCount: 0,
    lateCancellationLossCents: 0,
    unpaidNoShowCount: 0,
    noShowLossCents: 0,
    unmarkedCount: 0,
    unmarkedRevenueCents: 0,
    comparison: null,
    subPeriodUnit: 'day',
    subPeriods: [
      { ...day, from: '2027-01-11', to: '2027-01-11', revenueCents: 20_000 },
      { ...day, from: '2027-01-12', to: '2027-01-12', revenueCents: 50_000 },
    ],
    heatmap: [emptyCell, fullCell],
    topHours: [fullCell],
    emptiestHours: [emptyCell],
    courts: [],
    sports: [],
    topCustomers: [],
    payments: [],
    ...overrides,
  };
}

function buildComparison(previousRevenueCents: number, previousBookedMinutes: number) {
  return {
    isInProgress: true,
    current: {
      from: '2027-01-11',
      to: '2027-01-13',
      revenueCents: 56_000,
      ...buildOccupancy(300, 1200),
    },
    previous: {
      from: '2027-01-04',
      to: '2027-01-06',
      revenueCents: previousRevenueCents,
      ...buildOccupancy(previousBookedMinutes, 1200),
    },
  };
}

async function renderReport(overrides: Partial<Report> = {}, options = {}) {
  const handlers = { 'GET /reports': () => buildReport(overrides) };
  const app = await renderScreen(<ReportsScreen />, { handlers, ...options });
  await screen.findByText('Faturamento');
  return app;
}

describe('ReportsScreen', () => {
  it("opens on the current week's revenue and occupancy", async () => {
    const { server } = await renderReport();

    expect(server.getRequests('GET /reports')[0]?.query).toEqual({
      from: '2027-01-11',
      to: '2027-01-17',
    });
    expect(screen.getByText('R$ 700,00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Ocupação: 20,0%/ })).toBeOnTheScreen();
  });

  it('loads the previous month', async () => {
    const { server } = await renderReport();

    await userEvent.press(screen.getByRole('tab', { name: 'Mês' }));
    await userEvent.press(screen.getByRole('button', { name: 'Período anterior' }));

    expect(await screen.findByText('Dezembro de 2026')).toBeOnTheScreen();
    expect(server.getRequests('GET /reports').at(-1)?.query).toEqual({
      from: '2026-12-01',
      to: '2026-12-31',
    });
  });

  it('compares only the elapsed part of a period in progress', async () => {
    await renderReport({ comparison: buildComparison(50_000, 360) });

    expect(screen.getByRole('img', { name: 'alta de 12%' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /queda de 5,0 p\.p\./ })).toBeOnTheScreen();
  });

  it('shows no change when the previous period was empty', async () => {
    await renderReport({ comparison: buildComparison(0, 0) });

    expect(screen.queryByLabelText(/alta de|queda de/)).toBeNull();
  });

  it('gives each chart a spoken summary', async () => {
    await renderReport();

    const bestDay = /Melhor resultado: Terça, 12\/01\/2027, R\$\s500,00/;
    expect(screen.getByRole('img', { name: bestDay })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /cada dia: Terça, 19:00, 100%/ })).toBeOnTheScreen();
  });

  it('explains a rate when its tile is pressed', async () => {
    await renderReport();

    await userEvent.press(screen.getByRole('button', { name: /^Cancelamentos/ }));

    expect(await screen.findByText(/o próprio cliente cancelou/)).toBeOnTheScreen();
    expect(screen.getByText('2 de 20 reservas')).toBeOnTheScreen();
  });

  it('links the revenue of unmarked games to the tasks tab', async () => {
    await renderReport({ unmarkedCount: 3, unmarkedRevenueCents: 42_000 });

    await userEvent.press(screen.getByRole('button', { name: 'Resolver' }));

    expect(screen.getByText('R$ 420,00 fora do faturamento')).toBeOnTheScreen();
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/tasks',
      params: { type: 'complete' },
    });
  });

  it('prefills a price rule for an empty hour of the filtered court', async () => {
    const courts = [buildCourt(), buildCourt({ id: 'court-2', name: 'Society' })];
    await renderReport({}, { config: buildFacilityConfig({ courts }) });

    await userEvent.press(screen.getByRole('button', { name: 'Quadras: todas' }));
    await userEvent.press(await screen.findByRole('radio', { name: 'Society' }));
    await userEvent.press(
      await screen.findByRole('button', { name: 'Criar preço para Terça, 14:00' }),
    );

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/prices/new',
      params: { weekdays: '2', start: '14:00', end: '15:00', courtIds: 'court-2' },
    });
  });

  it('says when the period has no bookings', async () => {
    const handlers = { 'GET /reports': () => buildReport({ bookingCount: 0 }) };

    await renderScreen(<ReportsScreen />, { handlers });

    expect(await screen.findByText('Período sem reservas')).toBeOnTheScreen();
  });

  it('says that reports need a connection while offline', async () => {
    await renderScreen(<ReportsScreen />, { isOffline: true });

    expect(await screen.findByText(/Os relatórios precisam de conexão/)).toBeOnTheScreen();
  });

  it('loads the report on retry after a failure', async () => {
    const failRequest = () => {
      throw createProblem(500, 'internal_error');
    };
    const { server } = await renderScreen(<ReportsScreen />, {
      handlers: { 'GET /reports': failRequest },
    });
    const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
    server.on('GET /reports', () => buildReport());

    await userEvent.press(retryButton);

    expect(await screen.findByText('R$ 700,00')).toBeOnTheScreen();
  });
});
