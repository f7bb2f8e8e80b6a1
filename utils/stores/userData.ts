import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { ContentBundle } from '../../Types';
import { createQueue } from '../scheduling/queue';
import { countOrphanedNotes } from '../storage/followContent';
import { createMemoryRepository } from '../storage/memoryRepository';
import type { Repository } from '../storage/repository';
import { troubleFrom } from '../storage/trouble';
import {
  applyChange,
  type Change,
  type KeyedRows,
  listRows,
  NO_ROWS,
  type UserRows,
  type UserTable,
} from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { showToast, type ToastAction } from '../screen/toast';
import { useStorage } from './storageStore';

/**
 * What the repository holds, row for row, but of the log only what was written lately: `studyLog.ts` reads the
 * rest. Every store of user data is a view of this one.
 */
export const useUserRows = create<KeyedRows>(() => NO_ROWS);

/** An action decides what to write only when its turn comes, so it sees the result of every earlier tap. */
export const inTurn = createQueue();

let repository = createMemoryRepository();
let lastSequence = 0;

export function currentRepository(): Repository {
  return repository;
}

export function nextSequence(): number {
  return ++lastSequence;
}

/** Makes `next`, which holds `rows`, the repository that the stores show and write to. */
export function adoptRepository(next: Repository, rows: Partial<UserRows>): void {
  lastSequence = Object.values(rows)
    .flat()
    .map((row) => ('lastVisit' in row ? row.lastVisit : 'sequence' in row ? row.sequence : 0))
    .reduce((a, b) => Math.max(a, b), 0);
  repository = next;
  useUserRows.setState(applyChange(NO_ROWS, { put: rows }));
}

/** Once a file shows damage nothing more is written to it, and the app goes on in memory. */
export function noteDamage(error: unknown): void {
  if (troubleFrom(error) !== 'damaged') return;
  repository = createMemoryRepository(listRows(useUserRows.getState()));
  useStorage.setState({ trouble: 'damaged' });
}

function showChange(change: Change): void {
  useUserRows.setState((rows) => applyChange(rows, change));
}

/** Gives the repository that now holds the content. */
export async function importThrough(bundle: ContentBundle): Promise<Repository> {
  const target = repository;
  await target.importContent(bundle, (transact) =>
    inTurn(async () => {
      if (target !== repository) throw new Error('the database was given up during the import');
      const moves = await transact();
      showChange(moves);
      const orphaned = countOrphanedNotes(moves);
      if (orphaned > 0) useStorage.setState({ notice: storageStrings.notesKept(orphaned) });
    }),
  );
  return target;
}

/** Writes, and only then shows the change. For use inside `inTurn`. */
export async function writeThrough(change: Change, retry?: ToastAction): Promise<boolean> {
  try {
    await repository.write(change);
  } catch (error) {
    noteDamage(error);
    showToast(storageStrings.writeFailed, retry);
    return false;
  }
  showChange(change);
  return true;
}

/** `plan` gives null when there is nothing to do. Resolves false if the write failed. */
export function commit(plan: (rows: KeyedRows) => Change | null | Promise<Change | null>): Promise<boolean> {
  return inTurn(async () => {
    const change = await plan(useUserRows.getState());
    return change === null || writeThrough(change);
  });
}

/** A store that is worked out again whenever one of `tables` changes. */
export function viewOfRows<View>(
  tables: UserTable[],
  derive: (rows: KeyedRows) => View,
): UseBoundStore<StoreApi<View>> {
  const view = create(() => derive(useUserRows.getState()));
  useUserRows.subscribe((rows, before) => {
    if (tables.some((table) => rows[table] !== before[table])) view.setState(derive(rows));
  });
  return view;
}
