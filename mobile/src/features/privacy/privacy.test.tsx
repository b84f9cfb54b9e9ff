import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LegalDocumentScreen } from './LegalDocumentScreen';

describe('DeleteAccountScreen', () => {
  it("sends nothing while the typed name is not the facility's", async () => {
    const { server } = await renderScreen(<DeleteAccountScreen />);

    fireEvent.changeText(screen.getByLabelText('Nome do espaço'), 'Arena');
    fireEvent.press(screen.getByRole('button', { name: 'Excluir conta e espaço' }));

    expect(await screen.findByText('O nome não confere. Digite “Arena Teste”.')).toBeOnTheScreen();
    expect(server.getRequests('POST /me/deletion')).toEqual([]);
  });
});

describe('LegalDocumentScreen', () => {
  const params = { documentId: 'privacy-policy' };

  it('names the operator that the server reports', async () => {
    const operator = { name: 'Quadras Ltda.', contactEmail: 'dpo@example.com' };
    await renderScreen(<LegalDocumentScreen />, {
      params,
      isSignedOut: true,
      handlers: { 'GET /operator': () => operator },
    });

    expect(await screen.findByText(/operado por Quadras Ltda\./)).toBeOnTheScreen();
    expect(screen.getByText(/escreva para dpo@example\.com/)).toBeOnTheScreen();
  });

  it('points to the store listing while the operator is unknown', async () => {
    await renderScreen(<LegalDocumentScreen />, { params, isSignedOut: true, isOffline: true });

    expect(
      await screen.findByText(/escreva para o e-mail de suporte indicado na loja/),
    ).toBeOnTheScreen();
  });
});
