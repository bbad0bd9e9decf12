import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

function renderRow(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(<ListRow title="Colby Renner" button={<Button label="Approve" onPress={jest.fn()} />} />);
}

it('shows its button beside the text', () => {
  renderRow(1);

  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

it('shows its button below the text at twice the text size', () => {
  renderRow(2);

  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});
