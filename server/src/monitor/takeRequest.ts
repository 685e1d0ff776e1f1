import { type CollectorMessage, type CollectorRequest, type IngestResult, LIMITS, STALE_AFTER_MS } from '@biogas/core';
import { invalidateSummaries } from '../readings/summariser';
import type { Commit } from './commit';
import { takeEquipment } from './equipmentReports';
import { Intake } from './intake';
import { toSpanRow } from './lateSpans';
import type { PlantState } from './plantState';
import { takeoverSlots } from './retagging';
import { hasStatusLapsed, noteUnusable, updateStatus } from './silence';

// Clients hear of a run of refusals once in this time, not once for each request.
const REFUSAL_NOTICE_MS = 10_000;
const ALL_LATE = 'its readings are older than those already stored: check the collector’s clock';

const refusedFor = (reason: string): string => `its readings are refused (${reason})`;

function noteContact(commit: Commit, { memory, row }: PlantState, refusalReason: string | undefined): void {
  memory.lastContactAt = commit.now;
  if (refusalReason === undefined) return;
  const period = (at: number): number => Math.floor(at / REFUSAL_NOTICE_MS);
  if (!memory.refusal || period(memory.refusal.at) !== period(commit.now)) commit.announceChange(row.id, 'collector');
  memory.refusal = { at: commit.now, reason: refusalReason };
}

export function noteRefusedRequest(commit: Commit, plant: PlantState, reason: string): void {
  noteContact(commit, plant, reason);
  noteUnusable(commit, plant, refusedFor(reason));
}

/** So that readings sent again are recognised. */
async function readStoredRows({ rows }: Commit, { cursor }: PlantState, messages: CollectorMessage[]): Promise<void> {
  // Once the server's clock has gone back, the time that it supplies may have been used.
  const unstamped = messages.filter(({ stamped }) => !stamped);
  const freeTs = unstamped[0] && (await rows.firstFreeTime(cursor, unstamped[0].ts));
  for (const message of unstamped) message.ts = freeTs ?? message.ts;
  await rows.prepare(
    cursor,
    messages.map(({ ts }) => ts),
  );
}

/** Applies one collector request to its plant. */
export async function takeRequest(commit: Commit, plant: PlantState, request: CollectorRequest): Promise<IngestResult> {
  const { messages, rejected, warnings } = request;
  const plantId = plant.row.id;
  if (hasStatusLapsed(plant, commit.now)) updateStatus(commit, plant);
  // Nearly every request is newer than all that is stored, and has nothing to be checked against.
  if ((messages[0]?.ts ?? Infinity) <= plant.cursor.newestTs) await readStoredRows(commit, plant, messages);
  commit.keepReadings(plantId);
  const intake = new Intake(commit, plant, request);
  for (const message of messages) {
    intake.take(message);
    takeEquipment(commit, plant, message, request);
  }

  // From there on a former tag's readings no longer count, also in hours that this request did not touch.
  if (intake.starts.size > 0) {
    const takeovers = takeoverSlots(plant).flatMap((slot) => intake.starts.get(slot) ?? []);
    if (takeovers.length > 0) await invalidateSummaries(commit.trx, plant.row.seq, { from: Math.min(...takeovers) });
  }

  const movedTiles = intake.movedTiles.filter(Boolean);
  commit.announceReadings(plantId, movedTiles);
  if (intake.accepted > movedTiles.length) commit.announceChange(plantId, 'backlog');
  for (const span of intake.late) commit.lateSpans.push(toSpanRow(plantId, span));

  const refused = rejected[0];
  const refusal = refused?.tag ? `${refused.tag}: ${refused.reason}` : refused?.reason;
  // Stragglers with silence between them are no run of late readings.
  const isStraggler =
    !refusal && intake.accepted > 0 && commit.now - (plant.memory.lastContactAt ?? 0) > STALE_AFTER_MS;
  if (movedTiles.length > 0 || isStraggler) plant.memory.unusableSince = null;
  if (movedTiles.length === 0 && (refusal || intake.accepted > 0))
    noteUnusable(commit, plant, refusal ? refusedFor(refusal) : ALL_LATE);
  noteContact(commit, plant, refusal);

  return {
    accepted: intake.accepted,
    duplicates: intake.duplicates,
    unmapped: [...intake.unmapped].slice(0, LIMITS.ingestListEntries),
    rejected,
    warnings: [...warnings].slice(0, LIMITS.ingestListEntries),
  };
}
