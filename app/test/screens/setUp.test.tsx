import { toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { happen, PASSWORD, renderApp, server, SERVER_ADDRESS } from '../support';
import { button, tap, type } from './controls';

test('a newcomer signs in, creates an organisation and is offered a first plant', async () => {
  await renderApp();
  await type('Server address', SERVER_ADDRESS);
  await type('E-mail', 'newcomer@example.test');
  await type('Password', 'not the password');
  await tap('Sign in');
  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();

  await type('Password', PASSWORD);
  await tap('Sign in');
  await type('Organisation name', 'Nordgas');
  await tap('Create organisation');
  expect(screen.getByText('No plants yet')).toBeOnTheScreen();
  expect(button('Add plant')).toBeEnabled();
});

test('others are told to ask an administrator', async () => {
  await renderApp('operator');
  expect(screen.getByText(/^Ask an administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add plant' })).toBeNull();
});

test('a new plant shows its key once, with a line that posts to its first parameter', async () => {
  await renderApp('admin');
  await tap('Add plant');
  await type('Name', 'Northfield');
  await type('Site code', 'BM-02');
  await type('Nominal capacity', '700,5');
  await tap('Save');
  expect(server.plants).toMatchObject([{ siteCode: 'BM-02', capacityNm3h: 700.5 }]);
  expect(screen.getByText('test-ingest-key')).toBeOnTheScreen();

  await type('Methane tag', 'AT101');
  await tap('Add methane parameter');
  expect(screen.getByText(/^curl .*test-ingest-key.*"tag":"AT101","value":97/)).toBeOnTheScreen();
  await tap('Done');
  expect(screen.queryByText(/test-ingest-key/, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('This plant has not reported yet')).toBeOnTheScreen();
});

test('the line for a plant in service posts no made-up reading', async () => {
  server.postReading(server.addParameter(server.addPlant()), 97);
  await renderApp('admin');
  await tap(/^Northfield/);
  await tap('Plant set-up');
  await tap(/^Replace key/);
  await tap('Replace');
  expect(screen.getByText(/^curl .*"readings":\[\]/)).toBeOnTheScreen();
});

describe('the parameter editor', () => {
  beforeEach(async () => {
    server.addPlant();
    server.unmappedTags = [{ tag: 'AT105_DP', lastValue: -31, lastSeenAt: toIso(server.now()) }];
    await renderApp('admin');
    await tap(/^Northfield/);
    await tap('Add parameter');
  });

  test('blocks crossed ranges with an error on the field, until either limit is mended', async () => {
    await type('Tag', 'CH4');
    await type('Optimal min', '93');
    await tap('Save');
    expect(screen.getByText('Must be at least the alarm min (94)')).toBeOnTheScreen();
    expect(server.parameters).toEqual([]);
    await type('Alarm min', '92');
    expect(screen.queryByText(/^Must be at least/)).toBeNull();
  });

  test('fills in an unmapped tag and a kind’s suggestions, and takes a minus with a comma', async () => {
    await tap(/^AT105_DP/);
    await tap(/^Kind/);
    await tap('Water dew point', 'radio');
    await type('Optimal max', '-17,5');
    await tap('Save');
    expect(server.parameters).toMatchObject([
      { tag: 'AT105_DP', unit: '°C', optMin: null, optMax: -17.5, alarmMax: -8 },
    ]);
  });

  test('cannot save offline, and asks before typed text is lost', async () => {
    await type('Tag', 'CH4');
    await happen(() => server.setLink('cut'));
    expect(button('Save')).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('CH4');
    await tap('Back');
    await tap('Discard');
    expect(screen.getByText('No parameters yet')).toBeOnTheScreen();
  });
});

test('an operator adds a rule of their own, and hears when one covers the same limit', async () => {
  server.addParameter(server.addPlant());
  await renderApp('operator');
  await tap(/^Northfield/);
  await tap('Rules', 'tab');
  await tap('Add rule');
  await type('Lower limit', '96,5');
  await type('Delay', '5');
  await tap('Save');
  expect(screen.getByText('Below 96.5 %')).toBeOnTheScreen();
  expect(screen.getByText('My rule · after 5 min')).toBeOnTheScreen();

  await tap('Add rule');
  await type('Lower limit', '96.5');
  expect(screen.getByText('A rule already covers this limit')).toBeOnTheScreen();
});

test('a new rule starts on the side where its parameter has limits, until a limit is typed', async () => {
  const plant = server.addPlant();
  server.addParameter(plant);
  server.addParameter(plant, { kind: 'h2s', name: 'H2S', optMin: null, alarmMin: null, optMax: 2, alarmMax: 3 });
  await renderApp('operator');
  await tap(/^Northfield/);
  await tap('Rules', 'tab');
  await tap('Add rule');
  await tap(/^Parameter/);
  await tap(/^H2S/, 'radio');
  await type('Upper limit', '2.5');
  await tap(/^Parameter/);
  await tap(/^Methane/, 'radio');
  expect(screen.getByLabelText('Upper limit')).toHaveDisplayValue('2.5');
});
