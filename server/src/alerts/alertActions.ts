import { type Acknowledgement, LIMITS, MINUTE } from '@biogas/core';
import type { AcknowledgementRow, AlertRow } from '../db/tables';
import { invalid, notFound } from '../http/errors';
import type { AlertedPlant } from './alertedPlant';
import type { Ledger } from './ledger';

// A shorter wait is only the network.
const NOTABLE_WAIT_MS = MINUTE;

interface Actor {
  id: string;
  name: string;
}

interface Found {
  plant: AlertedPlant;
  alert: AlertRow;
  entries: AcknowledgementRow[];
}

/** Those of the alerts that belong to these plants, with their timelines. */
async function find(ledger: Ledger, plantIds: string[], ids: string[]): Promise<Found[]> {
  if (plantIds.length === 0 || ids.length === 0) return [];
  const { trx } = ledger;
  const rows = await trx.selectFrom('alerts').selectAll().where('id', 'in', ids).execute();
  const entries = await trx.selectFrom('acknowledgements').selectAll().where('alertId', 'in', ids).execute();
  const taken = await ledger.take(rows.filter(({ plantId }) => plantIds.includes(plantId)));
  return taken.map((one) => ({ ...one, entries: entries.filter(({ alertId }) => alertId === one.alert.id) }));
}

async function findOne(ledger: Ledger, plantId: string, id: string): Promise<Found> {
  const [found] = await find(ledger, [plantId], [id]);
  if (!found) throw notFound();
  return found;
}

async function coveredBy(ledger: Ledger, ids: string[]): ReturnType<Ledger['take']> {
  if (ids.length === 0) return [];
  return ledger.take(await ledger.trx.selectFrom('alerts').selectAll().where('coveredBy', 'in', ids).execute());
}

function hasAction(entries: AcknowledgementRow[], actionId: string | null): boolean {
  return actionId !== null && entries.some((entry) => entry.actionId === actionId);
}

/** Acknowledges these alerts and the warnings that they cover. It passes over any that is not of these plants. */
export async function acknowledge(
  ledger: Ledger,
  { plantIds, ids }: { plantIds: string[]; ids: string[] },
  by: Actor,
  { note, actionId = null, tappedAt: claimed }: Acknowledgement,
): Promise<void> {
  const answerTo = ({ openedAt }: AlertRow): Parameters<Ledger['acknowledge']>[2] => {
    // The device's time is shown only where it can be true.
    const tap = Date.parse(claimed ?? '');
    const tappedAt = tap >= openedAt && tap <= ledger.now - NOTABLE_WAIT_MS ? tap : null;
    return { byId: by.id, byName: by.name, note, actionId, tappedAt };
  };
  const isRepeat = ({ entries }: Found): boolean =>
    hasAction(entries, actionId) ||
    (note === null && entries.some(({ type, byId }) => type === 'acknowledged' && byId === by.id));

  const found = (await find(ledger, plantIds, ids)).filter((one) => !isRepeat(one));
  for (const { plant, alert } of found) ledger.acknowledge(plant, alert, answerTo(alert));
  const answeredIds = found.map(({ alert }) => alert.id);
  for (const { plant, alert } of await coveredBy(ledger, answeredIds)) {
    if (alert.ackAt === null) ledger.acknowledge(plant, alert, answerTo(alert));
  }
}

export async function addNote(
  ledger: Ledger,
  { plantId, id }: { plantId: string; id: string },
  by: Actor,
  { note, actionId = null }: { note: string; actionId?: string | null },
): Promise<void> {
  const { plant, alert, entries } = await findOne(ledger, plantId, id);
  if (hasAction(entries, actionId)) return;
  if (entries.length >= LIMITS.entriesPerTimeline) {
    throw invalid({ note: `An alert can have at most ${LIMITS.entriesPerTimeline} notes and acknowledgements` });
  }
  const author = { byId: by.id, byName: by.name };
  ledger.addEntry(plant, alert, { ...author, type: 'note', at: ledger.now, tappedAt: null, note, actionId });
}

/** The warnings that it covers end with it. The monitor re-arms each rule when it finds its alert gone. */
export async function resolveByHand(
  ledger: Ledger,
  target: { plantId: string; id: string },
  by: Actor,
  note: string | null,
): Promise<void> {
  const found = await findOne(ledger, target.plantId, target.id);
  if (found.alert.state === 'resolved') {
    // It ended while the note was being typed, unless this request has come before.
    const isKept = note === found.alert.resolveNote || found.entries.some((entry) => entry.note === note);
    if (note !== null && !isKept) await addNote(ledger, target, by, { note });
    return;
  }
  for (const { plant, alert } of [found, ...(await coveredBy(ledger, [target.id]))]) {
    if (alert.state === 'resolved') continue;
    const resolver = { resolvedBy: by.id, resolvedByName: by.name, resolveNote: note };
    ledger.amend(plant, alert, { ...resolver, resolvedAt: ledger.now, resolution: 'by_hand' });
  }
}
