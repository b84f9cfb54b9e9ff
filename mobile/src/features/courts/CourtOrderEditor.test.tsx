import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { buildCourt } from '@test/builders';
import { renderScreen } from '@test/render';

import { CourtOrderEditor } from './CourtOrderEditor';

const courts = [
  buildCourt({ id: 'court-1', name: 'Areia' }),
  buildCourt({ id: 'court-2', name: 'Saibro' }),
];

function pressButton(name: string) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

it('closes at once when the order is unchanged', async () => {
  const onClose = jest.fn();
  await renderScreen(<CourtOrderEditor courts={courts} onClose={onClose} />);

  await pressButton('Fechar');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before discarding a changed order', async () => {
  const onClose = jest.fn();
  await renderScreen(<CourtOrderEditor courts={courts} onClose={onClose} />);
  await pressButton('Subir Saibro');

  fireEvent.press(screen.getByRole('button', { name: 'Fechar' }));

  expect(await screen.findByRole('button', { name: 'Descartar' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
