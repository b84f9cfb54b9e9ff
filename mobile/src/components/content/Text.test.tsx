import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

it('has no fixed line height when it shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>Agenda</Text>);

  expect(StyleSheet.flatten(screen.getByText('Agenda').props.style).lineHeight).toBeUndefined();
});
