import { syncApp } from '@test/syncState';
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildBooking, buildCustomer, TODAY } from '@test/builders';
import { renderScreen } from '@test/render';

import { TasksScreen } from './TasksScreen';

const counts = { confirm: 1, complete: 3, collect: 0 };

describe('TasksScreen', () => {
  it('marks a flagged customer among the bookings to confirm', async () => {
    const bookings = [buildBooking({ status: 'pending' })];

    await renderScreen(<TasksScreen />, {
      customers: [buildCustomer({ recentIncidentDates: [TODAY, TODAY] })],
      handlers: { 'GET /booking-tasks': () => ({ bookings, nextCursor: null, counts }) },
    });

    expect(await screen.findByText(/faltas ou cancelamentos tardios/)).toBeOnTheScreen();
  });

  it('includes later pages when completing a whole day', async () => {
    const [first, second, third] = ['a', 'b', 'c'].map((id) => buildBooking({ id }));
    const otherDay = buildBooking({ id: 'd', businessDate: '2027-01-12' });
    const { server } = await renderScreen(<TasksScreen />, {
      params: { type: 'complete' },
      handlers: {
        'GET /booking-tasks': ({ query }) =>
          query.cursor
            ? { bookings: [third, otherDay], nextCursor: null, counts }
            : { bookings: [first, second], nextCursor: 'next', counts },
        'POST /booking-tasks/complete': () => ({ bookings: [] }),
      },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Concluir todas' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Sim, concluir' }));

    expect(server.getRequests('POST /booking-tasks/complete')).toMatchObject([
      { body: { bookingIds: ['a', 'b', 'c'] } },
    ]);
  });

  describe('before the user picks a list', () => {
    function respondWithCounts(taskCounts: typeof counts) {
      return () => ({ bookings: [], nextCursor: null, counts: taskCounts });
    }

    function renderWithTasksToComplete() {
      const handlers = {
        'GET /booking-tasks': respondWithCounts({ confirm: 0, complete: 2, collect: 1 }),
      };
      return renderScreen(<TasksScreen />, { handlers });
    }

    it('opens the first one that has tasks', async () => {
      await renderWithTasksToComplete();

      expect(await screen.findByRole('tab', { name: 'Concluir · 2' })).toBeSelected();
    });

    it('stays on it once it is empty', async () => {
      const app = await renderWithTasksToComplete();
      await screen.findByRole('tab', { name: 'Concluir · 2' });
      app.server.on(
        'GET /booking-tasks',
        respondWithCounts({ confirm: 0, complete: 0, collect: 3 }),
      );
      app.backend.putRow('booking', buildBooking());

      await act(() => syncApp(app));

      expect(await screen.findByRole('tab', { name: 'Concluir' })).toBeSelected();
    });
  });

  it('does not look empty while offline', async () => {
    await renderScreen(<TasksScreen />, { isOffline: true });

    expect(await screen.findByText(/Esta tela precisa de internet/)).toBeOnTheScreen();
    expect(screen.queryByText('Tudo confirmado')).toBeNull();
  });
});
