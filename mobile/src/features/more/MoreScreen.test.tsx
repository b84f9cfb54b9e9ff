import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSubmission } from '@test/builders';
import { renderScreen } from '@test/render';

import { MoreScreen } from './MoreScreen';

describe('MoreScreen', () => {
  it('warns about an unsent booking before signing out', async () => {
    const { runtime } = await renderScreen(<MoreScreen />, { isOffline: true });
    await act(() => runtime.syncEngine.queue.submitBooking(buildSubmission(19)));
    await screen.findByText(/1 reserva na fila/);

    fireEvent.press(screen.getByRole('button', { name: /Sair da conta/ }));

    expect(await screen.findByText('1 reserva ainda não foi enviada')).toBeOnTheScreen();
  });
});
