import { fireEvent, screen } from '@testing-library/react-native';

import { buildFacility } from '@test/builders';
import { createProblem, renderScreen } from '@test/render';

import { FacilitySettingsScreen } from './FacilitySettingsScreen';

describe('FacilitySettingsScreen', () => {
  it('sends only the changed field', async () => {
    const { server } = await renderScreen(<FacilitySettingsScreen />, {
      handlers: { 'PATCH /facility': () => buildFacility() },
    });

    fireEvent.changeText(screen.getByLabelText('Chave Pix'), ' pix@arena.com.br ');
    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));

    await screen.findByText('Dados do espaço salvos');
    expect(server.getRequests('PATCH /facility').map(({ body }) => body)).toEqual([
      { pixKey: 'pix@arena.com.br' },
    ]);
  });

  it('keeps what was typed when the save fails', async () => {
    const { server } = await renderScreen(<FacilitySettingsScreen />);
    server.on('PATCH /facility', () => {
      throw createProblem(503, 'service_unavailable');
    });

    fireEvent.changeText(screen.getByLabelText('Cidade'), 'Guarujá');
    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));

    expect(await screen.findByText(/servidor está indisponível/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Cidade')).toHaveDisplayValue('Guarujá');
  });
});
