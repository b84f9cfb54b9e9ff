import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { DateSheet } from './DateSheet';

async function renderSheet(limits = {}) {
  const onSelect = jest.fn();
  await renderScreen(
    <DateSheet
      isOpen
      onClose={jest.fn()}
      title="Data"
      value="2027-01-31"
      today="2027-01-13"
      onSelect={onSelect}
      {...limits}
    />,
  );
  return onSelect;
}

describe('DateSheet', () => {
  it('selects a date in the next month', async () => {
    const onSelect = await renderSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Próximo mês' }));
    fireEvent.press(screen.getByRole('button', { name: 'Domingo, 28/02/2027' }));

    expect(onSelect).toHaveBeenCalledWith('2027-02-28');
  });

  it('disables the dates and months before minDate', async () => {
    await renderSheet({ minDate: '2027-01-13' });

    expect(screen.getByRole('button', { name: 'Terça, 12/01/2027' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Quarta, 13/01/2027' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Mês anterior' })).toBeDisabled();
  });
});
