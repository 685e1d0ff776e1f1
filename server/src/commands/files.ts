import { closeSync, fsyncSync, mkdtempSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Gives `work` a path in a private folder under `parent`, and removes whatever is left there afterwards. */
export async function withDraft<Result>(parent: string, work: (draft: string) => Promise<Result>): Promise<Result> {
  const folder = mkdtempSync(join(parent, '.biogas-draft-'));
  try {
    const draft = join(folder, 'draft.sqlite');
    closeSync(openSync(draft, 'wx', 0o600));
    return await work(draft);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

function sync(path: string): void {
  const descriptor = openSync(path, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Even after a power cut, `target` is the whole file or is not there. */
export function putInPlace(draft: string, target: string): void {
  sync(draft);
  renameSync(draft, target);
  sync(dirname(target));
}
