/** `failed` is still owed. `skipped` was not wanted at the time, and is not sent later either. */
export type Outcome = 'sent' | 'failed' | 'skipped';

/** What became of a plant's alerts for one phone or address. An alert stands in one entry at most. It is stored. */
export type SentLog = readonly { at: number; outcome: Outcome; alerts: readonly string[] }[];

/** An alert that is raised anew, as when its mute ends, is news again. */
export function logKey({ id, raisedAt }: { id: string; raisedAt: number | null }): string {
  return `${id} ${raisedAt}`;
}

/** Gives the same log where nothing has to go. */
export function keepInLog(log: SentLog, isKept: (key: string) => boolean): SentLog {
  if (log.every(({ alerts }) => alerts.every(isKept))) return log;
  return log
    .map((entry) => ({ ...entry, alerts: entry.alerts.filter(isKept) }))
    .filter(({ alerts }) => alerts.length > 0);
}

/** A failure changes nothing for an alert that is already in the log, so the first failure keeps its time. */
export function addToLog(log: SentLog, keys: readonly string[], outcome: Outcome, at: number): SentLog {
  const known = new Set(outcome === 'failed' ? log.flatMap(({ alerts }) => alerts) : []);
  const added = new Set(keys.filter((key) => !known.has(key)));
  if (added.size === 0) return log;
  // Times from before the clock was set back would hold up later waits.
  const rest = keepInLog(log, (key) => !added.has(key)).map((entry) => (entry.at > at ? { ...entry, at } : entry));
  return [...rest, { at, outcome, alerts: [...added] }];
}
