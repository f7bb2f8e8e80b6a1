import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createQueue } from '../queue';
import { createMemoryRepository } from '../storage/memoryRepository';
import type { Repository } from '../storage/repository';
import { troubleFrom } from '../storage/trouble';
import {
  applyChange,
  type Change,
  type KeyedRows,
  NO_ROWS,
  type UserRows,
  type UserTable,
} from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { showToast, type ToastAction } from '../toast';
import { useStorage } from './storageStore';

/** What the repository holds, row for row. Every store of user data is a view of this one. */
export const useUserRows = create<KeyedRows>(() => NO_ROWS);

/** An action decides what to write only when its turn comes, so it sees the result of every earlier tap. */
export const inTurn = createQueue();

let repository = createMemoryRepository();
let lastSequence = 0;

export function nextSequence(): number {
  return ++lastSequence;
}

/** Makes `next`, which holds `rows`, the repository that the stores show and write to. */
export function adoptRepository(next: Repository, rows: Partial<UserRows>): void {
  const { favourites = [], reads = [], mastery = [], queries = [] } = rows;
  for (const { sequence } of [...favourites, ...mastery, ...queries])
    lastSequence = Math.max(lastSequence, sequence);
  for (const { lastVisit } of reads) lastSequence = Math.max(lastSequence, lastVisit);
  repository = next;
  useUserRows.setState(applyChange(NO_ROWS, { put: rows }));
}

export function noteDamage(error: unknown): void {
  if (troubleFrom(error) === 'damaged') useStorage.setState({ trouble: 'damaged' });
}

/** For a change that the repository has already made. */
export function showChange(change: Change): void {
  useUserRows.setState((rows) => applyChange(rows, change));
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
export function commit(plan: (rows: KeyedRows) => Change | null): Promise<boolean> {
  return inTurn(async () => {
    const change = plan(useUserRows.getState());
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
