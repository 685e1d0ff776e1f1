import { screen } from '@testing-library/react-native';
import { happen, pass, renderApp, server } from '../support';
import { button, tap } from './controls';

let mockIsBroken;
jest.mock('../../lib/components/history/PlantHistory', () => ({
  PlantHistory() {
    if (mockIsBroken) throw new RangeError('Invalid time zone specified: Europe/Kyiv');
    return null;
  },
}));

test('a page that cannot be drawn says so, and alerts go on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  mockIsBroken = true;
  const methane = server.addParameter(server.addPlant());
  await renderApp('operator');
  await tap(/Northfield/);
  await tap('History', 'tab');
  expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();
  expect(screen.getByText(/Europe\/Kyiv/)).toBeOnTheScreen();
  expect(button('Back')).toBeOnTheScreen();

  const alert = await happen(() => server.openAlert(methane, { severity: 'critical' }));
  await pass(3000);
  await tap('Acknowledge the new alert');
  expect(alert.state).toBe('acknowledged');

  await tap('Try again');
  expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();
  mockIsBroken = false;
  await tap('Try again');
  expect(screen.getByRole('tab', { name: 'History' })).toBeOnTheScreen();
  logged.mockRestore();
});
