import { buildBooking, buildSubmission } from '@test/builders';
import { renderScreen } from '@test/render';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AvailabilityScreen } from './AvailabilityScreen';

const EVENING = '2027-01-13T18:20:00-03:00';

const querySlot = (time: string) =>
  screen.queryByRole('button', { name: new RegExp(`^Reservar Quadra 1, ${time}`) });

describe('AvailabilityScreen', () => {
  it('opens the editor on the tapped slot', async () => {
    await renderScreen(<AvailabilityScreen />, { now: EVENING });

    await userEvent.press(screen.getByRole('button', { name: /^Reservar Quadra 1, 20:00/ }));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/bookings/new',
      params: {
        date: '2027-01-13',
        courtId: 'court-1',
        sport: 'beach_tennis',
        durationMinutes: 60,
        startsAt: '2027-01-13T23:00:00.000Z',
      },
    });
  });

  it('does not offer the slot of a booking that is still queued', async () => {
    const { runtime } = await renderScreen(<AvailabilityScreen />, {
      now: EVENING,
      isOffline: true,
    });

    await act(() => runtime.syncEngine.queue.submitBooking(buildSubmission(19)));

    await waitFor(() => expect(querySlot('19:00')).toBeNull());
    expect(querySlot('20:00')).toBeOnTheScreen();
  });

  it('states the last sync time in the text shared offline', async () => {
    const { services } = await renderScreen(<AvailabilityScreen />, {
      now: EVENING,
      bookings: [buildBooking()],
      isOffline: true,
    });

    await userEvent.press(screen.getByRole('button', { name: 'Enviar 2 horários' }));

    expect(services.textSharer.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Informações atualizadas em 13/01/2027 às 18:20.'),
    );
  });

  it('offers nothing offline on a day that is not cached', async () => {
    await renderScreen(<AvailabilityScreen />, { isOffline: true, params: { date: '2027-06-16' } });

    expect(await screen.findByText('Este dia não está no aparelho')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Reservar|Enviar)/ })).toBeNull();
  });
});
