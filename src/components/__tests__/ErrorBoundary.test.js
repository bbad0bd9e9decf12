import { render, screen, userEvent } from '@testing-library/react-native';
import { ErrorBoundary, Text } from '..';

it('renders its children again on Retry after they threw', async () => {
  // React reports every caught render error on the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderText = jest.fn(() => {
    throw new Error('render failed');
  });
  const Child = () => <Text>{renderText()}</Text>;
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );

  renderText.mockImplementation(() => 'Recovered');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
