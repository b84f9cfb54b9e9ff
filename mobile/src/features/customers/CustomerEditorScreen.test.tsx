import { screen, userEvent } from '@testing-library/react-native';

import { buildCustomer } from '@test/builders';
import { NetworkFailure, renderScreen } from '@test/render';

import { EditCustomerScreen, NewCustomerScreen } from './CustomerEditorScreen';

function pressSave() {
  return userEvent.press(screen.getByRole('button', { name: 'Salvar cliente' }));
}

describe('customer editor', () => {
  it('sends only the changed field', async () => {
    const { server } = await renderScreen(<EditCustomerScreen />, {
      params: { id: 'customer-1' },
      handlers: { 'PATCH /customers/{id}': () => buildCustomer() },
    });

    await userEvent.paste(screen.getByLabelText('E-mail'), ' Marina@Example.com ');
    await pressSave();

    expect(server.getRequests('PATCH /customers/{id}')[0]?.body).toEqual({
      email: 'marina@example.com',
    });
  });

  it('keeps the typed text when the save fails offline', async () => {
    await renderScreen(<EditCustomerScreen />, { params: { id: 'customer-1' }, isOffline: true });

    await userEvent.paste(screen.getByLabelText('Observações'), 'Traz a própria raquete');
    await pressSave();

    expect(await screen.findByText(/Esta ação precisa de conexão/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Observações')).toHaveDisplayValue('Traz a própria raquete');
  });

  it('saves a correction made after a lost create response', async () => {
    const { server } = await renderScreen(<NewCustomerScreen />, { params: { query: 'Rui' } });
    server.on('POST /customers', () => {
      throw new NetworkFailure();
    });
    await userEvent.paste(screen.getByLabelText('Telefone'), '21999990000');
    await pressSave();
    server.on('POST /customers', () => buildCustomer({ name: 'Rui' }));
    server.on('PATCH /customers/{id}', () => buildCustomer({ name: 'Rui Matos' }));

    await userEvent.paste(screen.getByLabelText('Nome'), 'Rui Matos');
    await pressSave();

    expect(server.getRequests('PATCH /customers/{id}')[0]?.body).toMatchObject({
      name: 'Rui Matos',
    });
  });
});
