import { createMemoryRepository } from '../storage/memoryRepository';
import type { Repository } from '../storage/repository';
import { troubleFrom } from '../storage/trouble';
import { listRows, USER_TABLES, type UserRows } from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { showToast } from '../toast';
import { withdrawContent } from './contentStore';
import { forgetRemovals } from './removedFavourites';
import { type Shipped, startContent } from './startContent';
import { useStorage } from './storageStore';
import { adoptRepository, inTurn, useUserRows } from './userData';

export interface Device extends Shipped {
  open: () => Promise<Repository>;
  /** Leaves the current database as it is, and opens a new one, holding `rows`, that later launches will use. */
  openAfresh: (rows: UserRows) => Promise<Repository>;
}

let device: Device;

/** When the database cannot be used, the app runs in memory, on the tables that could still be read. */
async function openUserData(): Promise<Repository> {
  const rows: Partial<UserRows> = {};
  let repository: Repository;
  let trouble = null;
  try {
    const opened = await device.open();
    const reads = USER_TABLES.map(async (table) =>
      Object.assign(rows, { [table]: await opened.readRows(table) }),
    );
    await Promise.allSettled(reads);
    await Promise.all(reads);
    repository = opened;
  } catch (error) {
    trouble = troubleFrom(error);
    repository = createMemoryRepository(rows);
  }
  adoptRepository(repository, rows);
  useStorage.setState({ ready: true, trouble });
  return repository;
}

/** Pages may mount as soon as `useStorage` is ready; this resolves later, once any import has ended. */
export async function startStores(on: Device): Promise<void> {
  const repository = await inTurn(() => {
    device = on;
    useStorage.setState(useStorage.getInitialState());
    withdrawContent();
    forgetRemovals();
    return openUserData();
  });
  await startContent(repository, on);
}

/** Sets a damaged database aside. The rows that the screens show are carried into the new one. */
export async function startAfresh(): Promise<void> {
  const repository = await inTurn(async () => {
    if (useStorage.getState().trouble !== 'damaged') return null;
    try {
      const rows = listRows(useUserRows.getState());
      const fresh = await device.openAfresh(rows);
      adoptRepository(fresh, rows);
      useStorage.setState({ trouble: null, updateFailed: false });
      return fresh;
    } catch {
      showToast(storageStrings.writeFailed);
      return null;
    }
  });
  if (repository) await startContent(repository, device);
}
