import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NewBlockScreen } from '@/features/blocks/NewBlockScreen';
import { NewBookingScreen } from '@/features/booking-editor/NewBookingScreen';
import { BookingDetailScreen } from '@/features/bookings/BookingDetailScreen';
import { NewClosureScreen } from '@/features/closures/NewClosureScreen';
import { NewCourtScreen } from '@/features/courts/NewCourtScreen';
import { SetupScreen } from '@/features/facility/SetupScreen';
import { NewPriceRuleScreen } from '@/features/prices/PriceRuleEditorScreen';

import {
  buildBlock,
  buildBooking,
  buildBookingDetail,
  buildCourt,
  buildFacility,
  buildMe,
} from './builders';
import type { RequestHandler } from './fakeServer';
import { NetworkFailure, renderScreen } from './render';

const SAVED_WITHOUT_CHANGES = /A primeira tentativa já tinha sido salva/;

/** Stores the first request and loses its response. Later requests get the stored row. */
function loseFirstResponse(buildRow: (body: never) => object): RequestHandler {
  let storedRow: object | undefined;
  return ({ body }) => {
    if (storedRow) return storedRow;
    storedRow = buildRow(body as never);
    throw new NetworkFailure();
  };
}

async function pressElement(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('saving again after a lost response', () => {
  it('applies a correction to the stored block', async () => {
    const { server } = await renderScreen(<NewBlockScreen />, {
      handlers: {
        'POST /blocks': loseFirstResponse(buildBlock),
        'PATCH /blocks/{id}': ({ body }) => buildBlock(body),
      },
    });
    await pressElement('button', 'Salvar bloqueio');

    await pressElement('radio', 'Torneio');
    await pressElement('button', 'Salvar bloqueio');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(server.getRequests('PATCH /blocks/{id}')).toMatchObject([
      { body: { reason: 'Torneio' } },
    ]);
  });

  it('applies a correction to the stored court', async () => {
    const { server } = await renderScreen(<NewCourtScreen />, {
      handlers: {
        'POST /courts': loseFirstResponse(buildCourt),
        'PATCH /courts/{id}': ({ body }) => buildCourt(body),
      },
    });
    await userEvent.paste(screen.getByLabelText(/^Nome/), 'Areia');
    await pressElement('checkbox', 'Padel');
    await pressElement('button', 'Salvar quadra');

    await userEvent.paste(screen.getByLabelText(/^Nome/), 'Areia 2');
    await pressElement('button', 'Salvar quadra');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(server.getRequests('PATCH /courts/{id}')).toMatchObject([{ body: { name: 'Areia 2' } }]);
  });

  it('applies a correction to the stored facility', async () => {
    const { server } = await renderScreen(<SetupScreen />, {
      me: buildMe({ membership: null }),
      handlers: {
        'PATCH /me': () => buildMe(),
        'POST /facility': loseFirstResponse(buildFacility),
        'PATCH /facility': ({ body }) => buildFacility(body),
      },
    });
    await userEvent.paste(screen.getByLabelText('Nome do espaço'), 'Arena Sol');
    await userEvent.paste(screen.getByLabelText('Cidade'), 'Santo');
    await pressElement('button', 'Criar espaço');

    await userEvent.paste(screen.getByLabelText('Cidade'), 'Santos');
    await pressElement('button', 'Criar espaço');

    await waitFor(() => expect(router.push).toHaveBeenCalled());
    expect(server.getRequests('PATCH /facility')).toMatchObject([{ body: { city: 'Santos' } }]);
  });

  it('deletes the stored price rule of a court that is no longer selected', async () => {
    const { server } = await renderScreen(<NewPriceRuleScreen />, {
      handlers: {
        'POST /price-rules': loseFirstResponse((body) => body),
        'DELETE /price-rules/{id}': () => undefined,
      },
    });
    await userEvent.paste(screen.getByLabelText('Preço por hora'), '90');
    await pressElement('button', 'Salvar preço');

    await pressElement('checkbox', 'Quadra 1');
    await pressElement('button', 'Salvar preço');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(server.getRequests('DELETE /price-rules/{id}')).toMatchObject([
      { path: { id: server.getRequests('POST /price-rules')[0]?.body.id } },
    ]);
  });

  it("repeats the requestId of a booking's change", async () => {
    const { server } = await renderScreen(<BookingDetailScreen />, {
      params: { id: 'booking-1' },
      bookings: [buildBooking({ status: 'pending' })],
      handlers: {
        'GET /bookings/{id}': () => buildBookingDetail({ status: 'pending' }),
        'PATCH /bookings/{id}': loseFirstResponse(() => buildBookingDetail({ version: 2 })),
      },
    });
    await pressElement('button', 'Confirmar reserva');

    await pressElement('button', 'Confirmar reserva');

    const [first, second] = server.getRequests('PATCH /bookings/{id}');
    expect(second?.body.requestId).toBe(first?.body.requestId);
  });

  describe('a closure', () => {
    async function loseClosureResponse() {
      await renderScreen(<NewClosureScreen />, {
        handlers: {
          'POST /court-closures/preview': () => ({ bookings: [] }),
          'POST /court-closures': loseFirstResponse((body) => body),
        },
      });
      await submitClosure();
    }

    async function submitClosure() {
      await waitFor(() =>
        expect(screen.getByRole('button', { name: 'Fechar quadras' })).toBeEnabled(),
      );
      await pressElement('button', 'Fechar quadras');
    }

    it('succeeds when nothing changed', async () => {
      await loseClosureResponse();

      await submitClosure();

      await waitFor(() => expect(router.replace).toHaveBeenCalled());
    });

    it('says that the stored one lacks the changes', async () => {
      await loseClosureResponse();

      await pressElement('radio', 'Amanhã');
      await submitClosure();

      expect(await screen.findByText(SAVED_WITHOUT_CHANGES)).toBeOnTheScreen();
    });
  });

  describe('a series', () => {
    async function loseSeriesResponse() {
      await renderScreen(<NewBookingScreen />, {
        params: { customerId: 'customer-1', intervalWeeks: '1' },
        handlers: {
          'POST /booking-series/preview': () => ({ dates: [], skippedDates: [] }),
          'POST /booking-series': loseFirstResponse((body: object) => ({
            ...body,
            priceCents: 10_000,
            skippedDates: [],
          })),
        },
      });
      await pressElement('button', 'Salvar reserva');
    }

    it('succeeds when nothing changed', async () => {
      await loseSeriesResponse();

      await pressElement('button', 'Salvar reserva');

      await waitFor(() => expect(router.back).toHaveBeenCalled());
    });

    it('says that the stored one lacks the changed price', async () => {
      await loseSeriesResponse();

      await pressElement('button', 'Alterar valor');
      await userEvent.paste(screen.getByLabelText('Valor da reserva'), '80');
      await pressElement('button', 'Salvar reserva');

      expect(await screen.findByText(SAVED_WITHOUT_CHANGES)).toBeOnTheScreen();
    });
  });
});
