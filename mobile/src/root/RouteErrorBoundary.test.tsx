import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { RouteErrorBoundary } from './RouteErrorBoundary';

const error = new Error('Render failed');

it('reports the error', async () => {
  const { services } = await renderScreen(<RouteErrorBoundary error={error} retry={jest.fn()} />);

  expect(services.crashReporter.reportError.mock.calls).toEqual([[error]]);
});

it('offers to render the route again', async () => {
  const retry = jest.fn();
  await renderScreen(<RouteErrorBoundary error={error} retry={retry} />);

  await userEvent.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(retry).toHaveBeenCalled();
});
