import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('announces an error to the screen reader when it appears', () => {
  const { rerender } = render(<TextField label="Nome" />);

  rerender(<TextField label="Nome" error="Informe o nome" />);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Informe o nome'],
  ]);
});
