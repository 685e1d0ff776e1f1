import { screen } from '@testing-library/react-native';
import { happen, newId, renderApp, server } from '../support';
import { tap, type } from './controls';
import { pick } from './pickers';

const CLASH = /^Someone else changed this meanwhile/;
const patches = () => server.calls.filter(({ route }) => route.startsWith('PATCH')).map(({ body }) => body);

async function choose(field, option) {
  await tap(field);
  await tap(option, 'radio');
}

async function open(...steps) {
  await renderApp('admin');
  for (const step of steps) await (Array.isArray(step) ? tap(...step) : tap(step));
}

let plant, methane, rule, compressor;
beforeEach(() => {
  plant = server.addPlant();
  methane = server.addParameter(plant);
  const ofPlant = () => ({ id: newId(), plantId: plant.id });
  const limits = { condition: 'below', low: 95, high: null, delayMin: 0, severity: 'warning', enabled: true };
  rule = { ...ofPlant(), ...limits, parameterId: methane.id, ownerId: null, plantWide: true, fromRange: null };
  server.rules.push(rule);
  const status = {
    status: 'running',
    statusSource: 'collector',
    collectorStatus: 'running',
    reportedAt: null,
    note: null,
  };
  compressor = { ...ofPlant(), ...status, name: 'Compressor 1', type: 'compressor' };
  server.equipment.push(compressor);
  server.on('PATCH /members/:id', ({ body }) => Object.assign(server.users.operator.member, body));
});

const SET_UP = [/^Northfield/, 'Plant set-up'];
const SETTINGS = [/^Settings/, 'tab'];
const LOCKED_OUT = { status: 'maintenance', statusSource: 'manual', note: 'Locked out' };

// The colleague changes two fields, and this app hears of neither. Only one of them is also changed here.
test.each([
  {
    editor: 'plant',
    path: [...SET_UP, /^Edit plant/],
    colleague: () => Object.assign(plant, { purityThresholdPct: 97, capacityNm3h: 800 }),
    edit: () => type('Nominal capacity', '900'),
    theirs: '800',
    sent: { capacityNm3h: 900 },
  },
  {
    editor: 'parameter',
    path: [...SET_UP, /^Methane/],
    colleague: () => Object.assign(methane, { alarmMin: 95, optMin: 96.5 }),
    edit: () => type('Optimal min', '97'),
    theirs: '96.5',
    sent: { optMin: 97 },
  },
  {
    editor: 'rule',
    path: [/^Northfield/, ['Rules', 'tab'], /^Below 95/],
    colleague: () => Object.assign(rule, { severity: 'critical', delayMin: 10 }),
    edit: () => type('Delay', '5'),
    theirs: '10',
    sent: { delayMin: 5 },
  },
  {
    editor: 'equipment',
    path: [...SET_UP, /Compressor 1/],
    colleague: () => Object.assign(compressor, LOCKED_OUT, { type: 'dryer' }),
    edit: () => choose(/^Type/, 'Flare'),
    theirs: 'Dryer',
    sent: { type: 'flare' },
  },
  {
    editor: 'member',
    path: [SETTINGS, /^Members/, /^Otto Operator/],
    colleague: () => Object.assign(server.users.operator.member, { plantIds: [plant.id], role: 'admin' }),
    edit: () => tap('Viewer', 'radio'),
    theirs: 'Admin',
    sent: { role: 'viewer' },
  },
  {
    editor: 'organisation',
    path: [SETTINGS, /^Name and time zone/],
    before: () => server.on('PATCH /orgs/:id', ({ me, body }) => Object.assign(me.organisation, body)),
    colleague: () => Object.assign(server.users.admin.organisation, { name: 'Moor Gas', timeZone: 'Europe/London' }),
    edit: () => type('Organisation name', 'Fen Gas'),
    theirs: 'Moor Gas',
    sent: { name: 'Fen Gas' },
  },
  {
    editor: 'profile',
    path: [SETTINGS, 'Edit profile'],
    colleague: () => Object.assign(server.users.admin.user, { name: 'Ada Lovelace' }),
    edit: () => type('Your name', 'Ada King'),
    theirs: 'Ada Lovelace',
    sent: { name: 'Ada King' },
  },
  {
    editor: 'quiet hours',
    before: () => Object.assign(server.users.admin.member, { quietStart: '22:00', quietEnd: '07:00' }),
    path: [SETTINGS, /^Quiet hours/],
    colleague: () => Object.assign(server.users.admin.member, { quietStart: '21:00', quietEnd: '08:00' }),
    edit: () => pick(/^Until/, '2026-02-03T06:30'),
    theirs: '08:00',
    sent: { quietEnd: '06:30' },
  },
])('the $editor editor speaks of a clash, then sends only its own change', async (row) => {
  row.before?.();
  await open(...row.path);
  row.colleague();
  await row.edit();
  await tap('Save');
  expect(screen.getByText(CLASH)).toBeOnTheScreen();
  expect(screen.getByText(/^Changed meanwhile to/)).toHaveTextContent(`“${row.theirs}`, { exact: false });
  expect(patches()).toEqual([]);
  await tap('Save');
  expect(patches()).toEqual([row.sent]);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('an untouched field follows a colleague’s change, which neither stops the save nor is sent', async () => {
  await open(...SET_UP, /Compressor 1/);
  await type('Name', 'Compressor A');
  Object.assign(compressor, LOCKED_OUT);
  await happen(() => server.live.emit({ type: 'changed', topic: 'plant', plantId: plant.id }));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Locked out');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Compressor A');
  await tap('Save');
  expect(patches()).toEqual([{ name: 'Compressor A' }]);
});

test('an override is not cleared over a note that nobody here has seen, and a new status keeps its note', async () => {
  Object.assign(compressor, LOCKED_OUT, { note: 'Oil change' });
  await open(...SET_UP, /Compressor 1/);
  compressor.note = 'Locked out';
  await tap('Clear override');
  expect(screen.getByText(CLASH)).toBeOnTheScreen();
  await choose(/^Status/, 'Fault');
  await type('Note', 'Locked out');
  await tap('Save');
  expect(patches()).toEqual([{ status: 'fault', note: 'Locked out' }]);
});

test('a limit is not saved in silence into a rule whose condition was turned round', async () => {
  await open(/^Northfield/, ['Rules', 'tab'], /^Below 95/);
  Object.assign(rule, { condition: 'outside', high: 99 });
  await type('Lower limit', '94');
  await tap('Save');
  expect(screen.getByText('Changed meanwhile to “Outside range”')).toBeOnTheScreen();
  expect(patches()).toEqual([]);
});
