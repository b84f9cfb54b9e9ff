import { buildBlock } from '@test/builders';
import { createProblem, renderScreen } from '@test/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { moveBlockStart } from './blockForm';
import { EditBlockScreen } from './EditBlockScreen';
import { NewBlockScreen } from './NewBlockScreen';

const params = { courtId: 'court-1', startsAt: '2027-01-13T13:00:00.000Z' };

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('blocks until closing time with a reason', async () => {
  const { server } = await renderScreen(<NewBlockScreen />, {
    params,
    handlers: { 'POST /blocks': ({ body }) => buildBlock(body) },
  });

  await pressButton('Até fechar');
  await userEvent.press(screen.getByRole('radio', { name: 'Torneio' }));
  await pressButton('Salvar bloqueio');

  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(server.getRequests('POST /blocks')[0]?.body).toMatchObject({
    ...params,
    endsAt: '2027-01-14T01:00:00.000Z',
    reason: 'Torneio',
  });
});

it('refuses an end before the start', async () => {
  await renderScreen(<NewBlockScreen />, { params });

  await pressButton(/^Hora de fim/);
  await userEvent.press(screen.getByRole('radio', { name: '09:00' }));

  expect(await screen.findByText('O fim precisa ser depois do início.')).toBeOnTheScreen();
});

it('keeps the input when the period has a booking', async () => {
  await renderScreen(<EditBlockScreen />, {
    params: { id: 'block-1' },
    blocks: [buildBlock({ reason: 'Pintura' })],
    handlers: {
      'PATCH /blocks/{id}': () => {
        throw createProblem(409, 'slot_conflict');
      },
    },
  });

  await pressButton('Dia inteiro');
  await pressButton('Salvar bloqueio');

  expect(await screen.findByText(/já tem reserva ou bloqueio/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hora de fim: 22:00' })).toBeOnTheScreen();
});

it('keeps the length of a block whose start moves past its end', () => {
  const period = {
    startDate: '2027-01-13',
    startTime: '10:00',
    endDate: '2027-01-13',
    endTime: '12:00',
  };

  expect(moveBlockStart(period, { startTime: '23:00' }, 'America/Sao_Paulo')).toEqual({
    startDate: '2027-01-13',
    startTime: '23:00',
    endDate: '2027-01-14',
    endTime: '01:00',
  });
});
