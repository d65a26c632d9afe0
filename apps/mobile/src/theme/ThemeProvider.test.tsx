import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

import { ThemeProvider } from './ThemeProvider';

function renderWithLargestText(width, element) {
  const window = { width, height: 800, scale: 2, fontScale: 3.5 };
  Dimensions.set({ window, screen: window });
  render(<ThemeProvider>{element}</ThemeProvider>);
}

test.each([
  [390, 3.5],
  [320, 2.77],
  [200, 2],
])('text in a window %d wide grows to %d times its size', (width, expected) => {
  renderWithLargestText(width, <Text>Completed</Text>);

  expect(screen.getByText('Completed').props.maxFontSizeMultiplier).toBeCloseTo(expected);
});

test('a text field has the same limit as text', () => {
  renderWithLargestText(320, <TextField label="Name" />);

  expect(screen.getByLabelText('Name').props.maxFontSizeMultiplier).toBeCloseTo(2.77);
});
