import { screen, userEvent } from '@testing-library/react-native';

import { buildCustomer } from '@test/builders';
import { renderScreen } from '@test/render';

import { CustomerQuickAdd } from './CustomerQuickAdd';

const onAdd = jest.fn();
const onSelectExisting = jest.fn();

function renderQuickAdd(query: string) {
  return renderScreen(
    <CustomerQuickAdd query={query} onAdd={onAdd} onSelectExisting={onSelectExisting} />,
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('CustomerQuickAdd', () => {
  it('returns the searched name with the phone in E.164', async () => {
    await renderQuickAdd(' Rui  Matos ');

    await userEvent.paste(screen.getByLabelText('Telefone'), '(31) 8765-4321');
    await pressButton('Adicionar cliente');

    expect(onAdd).toHaveBeenCalledWith({ name: 'Rui Matos', phone: '+5531987654321' });
  });

  it.each([
    ['98765-4321', /Falta o DDD/],
    ['(39) 98765-4321', /Esse DDD não existe/],
  ])('says what is wrong with the phone %s', async (phone, expectedMessage) => {
    await renderQuickAdd('Rui Matos');

    await userEvent.paste(screen.getByLabelText('Telefone'), phone);
    await pressButton('Adicionar cliente');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(onAdd).not.toHaveBeenCalled();
  });

  it('offers the customer who already has the phone', async () => {
    await renderQuickAdd('11987654321');

    await pressButton('Usar');

    expect(onSelectExisting).toHaveBeenCalledWith(buildCustomer());
  });

  it('fills the form from a picked contact', async () => {
    const { services } = await renderQuickAdd('');
    services.contactPicker.pickContact.mockResolvedValue({
      name: 'Lia Prado',
      phones: ['11 3123-4567', '+55 21 99999-0000'],
      email: null,
    });

    await pressButton('Escolher dos contatos');

    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Lia Prado');
    expect(screen.getByLabelText('Telefone')).toHaveDisplayValue('(21) 99999-0000');
  });
});
