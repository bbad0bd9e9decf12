import { render, screen } from '@testing-library/react-native';
import { SelectableRow } from '../SelectableRow';

it('is announced as disabled without onPress', () => {
  render(<SelectableRow title="Marisol Reyes" isDisabled />);

  expect(screen.getByRole('checkbox', { name: 'Marisol Reyes' })).toBeDisabled();
});
