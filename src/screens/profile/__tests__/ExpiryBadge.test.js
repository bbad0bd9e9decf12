import { render, screen } from '@testing-library/react-native';
import { addDaysToDate, getToday } from '../../../utils/dates';
import { ExpiryBadge } from '../components/ExpiryBadge';

it.each([
  [31, 'success', 'Valid'],
  [30, 'warning', '30 days left'],
  [0, 'warning', 'Last day'],
  [-1, 'danger', 'Expired'],
])('shows an expiry in %i days with the %s tone', (dayCount, tone, label) => {
  render(<ExpiryBadge expiresOn={addDaysToDate(getToday(), dayCount)} />);

  expect(screen.getByTestId(`expiry-badge-${tone}`)).toHaveTextContent(label);
});

it('shows a certification without an expiry as valid', () => {
  render(<ExpiryBadge expiresOn={null} />);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});
