import {
  alertDetailSchema,
  alertSchema,
  dashboardSchema,
  equipmentSchema,
  historySchema,
  MINUTE,
  parameterSchema,
  plantSchema,
  reportSchema,
  ruleSchema,
} from '@biogas/core';
import { screen } from '@testing-library/react-native';
import {
  useAlert,
  useAlerts,
  useDashboard,
  useEquipment,
  useHistory,
  useMe,
  useParameters,
  usePlants,
  useReports,
  useRules,
  useWaitingAcknowledgements,
} from '../../lib/hooks/data';
// All that release 0.1.0 left in a browser's storage, after an acknowledgement made offline. The plant is simulated.
import stored from '../fixtures/storedByFirstRelease.json';
import { tap } from '../screens/controls';
import { device, pass, renderApp, renderData, server } from '../support';

const snapshot = JSON.parse(stored['biogas.cache'].split('\n')[1]);
const keyOf = (kind) => snapshot.queries.find(({ key }) => key.includes(kind)).key;
const plantId = keyOf('parameters')[1];

beforeEach(() => {
  const { 'biogas.credentials': credentials, ...rest } = stored;
  device.keychain.set('biogas.credentials', credentials);
  device.storage = new Map(Object.entries(rest));
  jest.setSystemTime(snapshot.clock.phone + MINUTE);
  server.address = stored['biogas.server'];
  server.setLink('cut');
});

function useEverything() {
  return {
    me: useMe(),
    plants: usePlants().data,
    parameters: useParameters(plantId).data,
    equipment: useEquipment(plantId).data,
    rules: useRules(plantId).data,
    dashboard: useDashboard(plantId, '24h').data,
    reports: useReports().data,
    alerts: useAlerts().data,
    detail: useAlert(keyOf('timeline')[2]).data,
    chart: useHistory(keyOf('history')[3]).data,
    waiting: [...useWaitingAcknowledgements().values()],
  };
}

test('what the first release stored opens whole, in today’s shapes', async () => {
  const { current } = (await renderData(useEverything)).result;
  expect(current).toMatchObject({
    me: { member: { name: 'Otto Operator' } },
    detail: { state: 'acknowledged', ackNote: 'Carbon filter ordered', timeline: [{}, { byName: 'Ada Admin' }] },
    waiting: [{ title: 'Northfield: Methane below 94\u00a0%', note: 'Membrane check' }],
  });
  expect(current.alerts.map(({ state, late }) => `${state} ${late}`).sort()).toEqual([
    'acknowledged false',
    'open false',
    'open false',
    'resolved true',
  ]);

  // A field that fails here needs a value in services/addedFields.ts. The live store holds those left out.
  const parameter = parameterSchema.omit({ latest: true });
  const plant = plantSchema.omit({ status: true, lastReadingAt: true, purity: true });
  const schemas = {
    plants: plant.extend({ purityParameter: parameter }).array().length(1),
    parameters: parameter.array().length(3),
    equipment: equipmentSchema.array().length(1),
    rules: ruleSchema.array().min(1),
    dashboard: dashboardSchema.omit({ purity: true, lastReadingAt: true }),
    reports: reportSchema.array().length(1),
    alerts: alertSchema.array(),
    detail: alertDetailSchema,
    chart: historySchema,
  };
  const faults = Object.entries(schemas).flatMap(([name, schema]) =>
    (schema.safeParse(current[name]).error?.issues ?? []).map(({ path }) => [name, ...path].join('.')),
  );
  expect(faults).toEqual([]);
});

test('its screens show offline, and its queued acknowledgement is sent once the server is back', async () => {
  const queued = JSON.parse(Object.entries(stored).find(([key]) => key.includes('acknowledgement'))[1]);
  await renderApp();
  expect(screen.getByText('1 acknowledgement to send')).toBeOnTheScreen();
  await tap(/BM-01/);
  expect(screen.getByRole('button', { name: /^Methane, 93/ })).toBeOnTheScreen();

  server.users.operator.user.id = JSON.parse(stored['biogas.account']).user.id;
  server.users.operator.organisation.id = JSON.parse(stored['biogas.account']).organisation.id;
  server.issueToken('operator');
  const alert = server.openAlert(server.addParameter(server.addPlant({ id: plantId })), { id: queued.alertId });
  server.setLink('up');
  await pass(MINUTE);
  expect(alert).toMatchObject({ ackByName: 'Otto Operator', ackNote: 'Membrane check' });
  expect(server.callsTo('POST /alerts/acknowledge')).toMatchObject([{ body: { actionId: queued.actionId } }]);
  expect([...device.storage.keys()].filter((key) => key.includes('acknowledgement'))).toEqual([]);
});
