import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { NewCourtScreen } from './NewCourtScreen';

describe('NewCourtScreen', () => {
  it('marks the missing name and the missing sport together', async () => {
    await renderScreen(<NewCourtScreen />);

    fireEvent.press(screen.getByRole('button', { name: 'Salvar quadra' }));

    expect(await screen.findByText('Informe o nome da quadra.')).toBeOnTheScreen();
    expect(screen.getByText('Escolha pelo menos um esporte.')).toBeOnTheScreen();
  });
});
