import { NOW } from '@test/builders';

import { describeChange, type HistoryEntry } from './historyText';

const slot = {
  courtId: '1',
  sport: 'padel',
  startsAt: '2027-01-13T22:00:00Z',
  endsAt: '2027-01-13T23:00:00Z',
};

const creation = {
  type: 'created',
  status: 'pending',
  priceCents: 8000,
  isManualPrice: false,
  calculatedPriceCents: 10000,
  clientCreatedAt: null,
} as const;

function getLines(change: HistoryEntry['change']) {
  const context = {
    timezone: 'America/Sao_Paulo',
    getCourtName: (id: string) => `Quadra ${id}`,
    getCustomerName: (id: string) => `Cliente ${id}`,
  };
  return describeChange({ change, createdAt: NOW }, context).map((line) =>
    line.replace(/\s/g, ' '),
  );
}

describe('describeChange', () => {
  it('names only the times of a move within a day', () => {
    const to = { ...slot, startsAt: '2027-01-13T23:00:00Z', endsAt: '2027-01-14T00:00:00Z' };

    expect(getLines({ type: 'rescheduled', from: slot, to })).toEqual([
      'Horário alterado de 19:00–20:00 para 20:00–21:00',
    ]);
  });

  it('names the dates of a move to another day', () => {
    const to = { ...slot, startsAt: '2027-01-14T22:00:00Z', endsAt: '2027-01-14T23:00:00Z' };

    expect(getLines({ type: 'rescheduled', from: slot, to })).toEqual([
      'Horário alterado de 13/01/2027 19:00–20:00 para 14/01/2027 19:00–20:00',
    ]);
  });

  it('names a changed court and sport', () => {
    const to = { ...slot, courtId: '2', sport: 'tennis' };

    expect(getLines({ type: 'rescheduled', from: slot, to })).toEqual([
      'Quadra alterada de Quadra 1 para Quadra 2',
      'Esporte alterado de Padel para Tênis',
    ]);
  });

  it('shows both prices of an override', () => {
    expect(getLines({ ...creation, isManualPrice: true })).toContain(
      'Preço manual de R$ 80,00 (tabela: R$ 100,00)',
    );
  });

  it('shows when a queued booking was entered on the phone', () => {
    expect(getLines({ ...creation, clientCreatedAt: '2027-01-12T21:30:00Z' })).toContain(
      'Anotada sem internet em 12/01/2027 às 18:30',
    );
  });

  it('omits the phone time of a booking sent at once', () => {
    expect(getLines({ ...creation, clientCreatedAt: '2027-01-13T09:59:58Z' })).toEqual([
      'Reserva criada',
    ]);
  });
});
