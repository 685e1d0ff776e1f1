import { DAY, HOUR } from '@biogas/core';
import { screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { describeEfficiency, describeVolume, volumeTitles } from '../../lib/utils/figures';
import { happen, pass, renderApp, server } from '../support';
import { tap } from './controls';

const tile = (name) => within(screen.getByLabelText(name));

async function openDashboard() {
  server.postReading(server.addParameter(server.addPlant()), 97.4);
  await renderApp('viewer');
  await tap(/^Northfield/);
  await tap('Dashboard', 'tab');
}

test('offline, a period that was never viewed takes only its own figures away, and yesterday is not today', async () => {
  await openDashboard();
  await happen(() => server.setLink('cut'));
  await tap('30 d', 'radio');
  expect(tile('Conversion efficiency').getByText('This period is not saved on this device')).toBeOnTheScreen();
  expect(tile('Mean purity').getByText('—')).toBeOnTheScreen();
  expect(tile('Produced today').getByText('5 600')).toBeOnTheScreen();

  await tap('24 h', 'radio');
  jest.setSystemTime(Date.now() + DAY - HOUR);
  await pass(2000);
  expect(tile('Produced on 3 Feb').getByText('5 600')).toBeOnTheScreen();
  expect(tile('Produced this month').getByText('32 480')).toBeOnTheScreen();
  expect(screen.getByText(/^Methane out over methane in, 24 h to 3 Feb/)).toBeOnTheScreen();
});

test('a volume too long for half the width, as with large text, gets all of it', async () => {
  const window = Dimensions.get('window');
  const widthOf = (name) => {
    let view = screen.getByLabelText(name);
    while (!StyleSheet.flatten(view.props.style)?.width) view = view.parent;
    return StyleSheet.flatten(view.props.style).width;
  };
  server.dashboard.producedMonthNm3 = 1_234_567;
  Dimensions.set({ window: { ...window, width: 360, fontScale: 1 } });
  await openDashboard();
  expect(widthOf('Produced this month')).toBe('50%');
  await happen(() => Dimensions.set({ window: { ...window, width: 360, fontScale: 2 } }));
  expect(widthOf('Produced this month')).toBe('100%');
  await happen(() => Dimensions.set({ window }));
});

test('a caption claims no more than the figures say', () => {
  expect(describeVolume(null, 100)).toBe('No gaps');
  // A quarter of an hour in 30 days.
  expect(describeVolume(null, 100 - 100 / 2880)).toBe('99.97\u00a0% data coverage');
  expect(describeVolume('too_far_apart', 0)).toBe('Needs flow readings at most 10 minutes apart');

  const efficiency = (efficiencyPct, efficiencyCoveragePct, efficiencyLacks = []) =>
    describeEfficiency({ efficiencyPct, efficiencyCoveragePct, efficiencyLacks }, 'last 24 h');
  expect(efficiency(98, 100 / 48)).toBe('Methane out over methane in, last 24 h\n2.08\u00a0% data coverage');
  expect(efficiency(null, 100)).toBe('No methane went in, last 24 h');
  expect(efficiency(null, 0, ['raw_ch4', 'ch4'])).toBe('Needs readings of raw biogas CH₄ and product CH₄');
  expect(volumeTitles('2026-01-31', '2026-02-01')).toEqual({ day: 'Produced on 31 Jan', month: 'Produced in January' });
});
