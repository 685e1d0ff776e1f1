import { toIso } from '@biogas/core';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { happen, newId, refusal, renderApp, server, SERVER_ADDRESS } from '../support';
import { button, tap } from './controls';
import { pick } from './pickers';

const READY = {
  status: 'ready',
  summary: {
    volumeNm3: null,
    efficiencyPct: null,
    aboveThresholdPct: 99.999,
    coveragePct: 98.5,
    gaps: [{ from: '2026-01-09T23:30:00Z', to: '2026-01-10T02:30:00Z' }],
    gapCount: 1,
  },
};
const FILE = 'file:///cache/North-field-compliance-2026-01-01-to-2026-01-31';

let plant;
function addReport(fields) {
  server.reports.unshift({
    ...{ id: newId(), plantId: plant.id, plantName: plant.name, createdBy: newId(), createdAt: toIso(server.now()) },
    ...{ type: 'compliance', periodStart: '2026-01-01', periodEnd: '2026-01-31', csv: true },
    ...{ status: 'generating', fileUrl: null, error: null, summary: null, ...fields },
  });
  return server.reports[0];
}

beforeEach(() => {
  plant = server.addPlant({ name: '../North/field#?' });
  server.on('POST /reports', ({ body }) => addReport(body));
  server.on('GET /reports/:id', ({ id }) => server.reports.find((report) => report.id === id));
});

async function openReports(user = 'operator') {
  await renderApp(user);
  await tap('Reports', 'tab');
}

const asked = () => server.callsTo('POST /reports').at(-1).body;

test('last month’s compliance log takes one tap to make and one to share', async () => {
  await openReports();
  await tap('Generate');
  const month = { periodStart: '2026-01-01', periodEnd: '2026-01-31' };
  expect(asked()).toEqual({ plantId: plant.id, type: 'compliance', csv: false, ...month });
  expect(screen.getByText('Generating')).toBeOnTheScreen();

  const report = Object.assign(server.reports[0], READY);
  await happen(() => server.live.emit({ type: 'changed', topic: 'reports', plantId: plant.id }));
  expect(screen.getByText('99.99')).toBeOnTheScreen();
  expect(screen.getByText('10 Jan 2026, 00:30 to 03:30')).toBeOnTheScreen();
  await tap('Share PDF');
  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    `${SERVER_ADDRESS}/reports/${report.id}/file?format=pdf`,
    { uri: `${FILE}.pdf` },
    { headers: { Authorization: 'Bearer token-operator-0' }, idempotent: true },
  );
  expect(shareAsync).toHaveBeenCalledWith(`${FILE}.pdf`, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('a quarter is chosen from a list, and custom days with the phone’s picker', async () => {
  await openReports();
  await tap('Quarter', 'radio');
  await tap('Quarter: Q4 2025');
  await tap('Q3 2025', 'radio');
  await tap('Custom', 'radio');
  expect((await pick('First day: 1 Jul 2025', '2025-07-15T00:00')).mode).toBe('date');
  await tap('Generate');
  expect(asked()).toMatchObject({ periodStart: '2025-07-15', periodEnd: '2025-09-30' });
});

test('a viewer previews and shares; closing the preview is no failure, and a failed download is', async () => {
  addReport(READY);
  await openReports('viewer');
  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
  await tap(/January 2026/);
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await tap('Preview');
  expect(printAsync).toHaveBeenCalledWith({ uri: `${FILE}.pdf` });
  expect(screen.queryByText(/did not complete/)).toBeNull();

  File.downloadFileAsync.mockRejectedValueOnce(new Error('response has status 503'));
  await tap('Share CSV');
  expect(screen.getByText(/^The report could not be downloaded/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
  await tap('Share CSV');
  expect(shareAsync).toHaveBeenCalledWith(`${FILE}.csv`, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('offline, Generate, Retry and Share are disabled, and a listed report’s summary still opens', async () => {
  addReport(READY);
  addReport({ status: 'failed', error: 'No data in this period' });
  await openReports();
  await happen(() => server.setLink('cut'));
  expect(screen.getByText('No data in this period')).toBeOnTheScreen();
  expect(button('Generate')).toBeDisabled();
  expect(button('Retry')).toBeDisabled();
  await tap(/Ready/);
  expect(screen.getByText('98.50')).toBeOnTheScreen();
  expect(button('Share PDF')).toBeDisabled();
});

test('an alarm log’s page counts its alerts, lists its mutes, and says where the rest of 600 gaps is', async () => {
  const [gap] = READY.summary.gaps;
  const mutes = [{ from: gap.from, to: '2026-01-13T03:29:00Z', parameterName: null, byName: 'Olu', reason: 'Service' }];
  const alarms = { count: 14, critical: 3, muted: 2, unacknowledged: 1, unresolved: 0, mutes, muteCount: 1 };
  addReport({ ...READY, type: 'alarms', summary: { ...READY.summary, alarms, gapCount: 600 } });
  await openReports();
  await tap(/Ready/);
  for (const text of [
    '14',
    '3 critical, 2 muted',
    /^10 Jan 2026, 00:30 to 13 Jan 2026, 04:29\s+Olu: “Service”/,
    'The PDF has the first 500, and the CSV all 600.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Above threshold')).toBeNull();
});

test('a failed report is removed from its page, which closes', async () => {
  addReport({ status: 'failed', error: 'No data in this period' });
  server.on('DELETE /reports/:id', () => void server.reports.pop());
  await openReports();
  await tap(/Failed/);
  await tap('Remove');
  expect(screen.getByText(/^No reports yet/)).toBeOnTheScreen();
});

test('plants that could not be loaded are not taken for having none', async () => {
  server.on('GET /plants', () => Promise.reject(refusal(500, 'Something went wrong')));
  await renderApp('operator');
  await tap('Reports', 'tab');
  expect(button('Retry')).toBeOnTheScreen();
  expect(screen.queryByText('No reports yet')).toBeNull();
});
