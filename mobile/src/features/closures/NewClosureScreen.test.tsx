import { buildBooking } from '@test/builders';
import { type RenderOptions, renderScreen } from '@test/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NewClosureScreen } from './NewClosureScreen';

const CREATE_ROUTE = 'POST /court-closures';

function renderForm(options: RenderOptions = {}) {
  return renderScreen(<NewClosureScreen />, {
    now: '2027-01-13T18:20:00-03:00',
    handlers: {
      'POST /court-closures/preview': () => ({ bookings: [buildBooking({ paidCents: 3000 })] }),
      [CREATE_ROUTE]: ({ body }) => body,
    },
    ...options,
  });
}

async function pressSubmit() {
  await userEvent.press(await screen.findByRole('button', { name: 'Fechar e cancelar 1 reserva' }));
}

describe('NewClosureScreen', () => {
  it('closes every court for the rest of today, with the chosen deposit outcome', async () => {
    const { server } = await renderForm();
    await userEvent.press(await screen.findByRole('radio', { name: 'Vou ficar com o valor' }));

    await pressSubmit();
    await userEvent.press(await screen.findByRole('button', { name: 'Fechar quadras' }));

    await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({
      courtIds: ['court-1'],
      startsAt: '2027-01-13T21:00:00.000Z',
      endsAt: '2027-01-14T01:00:00.000Z',
      reason: 'Chuva',
      depositOutcome: 'kept',
    });
  });

  it('sends no deposit outcome when it showed no deposit', async () => {
    const { server } = await renderForm({
      handlers: {
        'POST /court-closures/preview': () => ({ bookings: [buildBooking()] }),
        [CREATE_ROUTE]: ({ body }) => body,
      },
    });

    await pressSubmit();
    await userEvent.press(await screen.findByRole('button', { name: 'Fechar quadras' }));

    await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(CREATE_ROUTE)[0]?.body).not.toHaveProperty('depositOutcome');
  });

  it('asks for the reason when it is none of the usual ones', async () => {
    await renderForm();
    await userEvent.press(screen.getByRole('radio', { name: 'Outro' }));

    await pressSubmit();

    expect(await screen.findByText('Informe o motivo.')).toBeOnTheScreen();
  });

  it('cannot be confirmed while the affected bookings are unknown', async () => {
    await renderForm({ isOffline: true });

    await screen.findByRole('button', { name: 'Tentar de novo' });

    expect(screen.getByRole('button', { name: 'Fechar quadras' })).toBeDisabled();
  });
});
