import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Figure } from './figure';

it('sets no line height on its number, which iOS could then shrink out of sight', () => {
  render(<Figure label="Distance" value="5.20" size="hero" scale={1.2} />);

  expect(StyleSheet.flatten(screen.getByText('5.20').props.style).lineHeight).toBeUndefined();
});
