import { createMemoryRepository } from '../storage/memoryRepository';
import type { Database, Repository } from '../storage/repository';
import { troubleFrom } from '../storage/trouble';
import { listRows, USER_TABLES, type UserRows } from '../storage/userRows';
import { withdrawContent } from './contentStore';
import { forgetRemovals } from './removedFavourites';
import { type Shipped, startContent } from './startContent';
import { useStorage } from './storageStore';
import { adoptRepository, inTurn, useUserRows } from './userData';

type Device = Database & Shipped;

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
  useStorage.setState({ trouble });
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

/** Sets a damaged database aside, and carries the rows that the screens show into a new one. */
export async function startAfresh(): Promise<boolean> {
  try {
    const fresh = await inTurn(async () => {
      if (useStorage.getState().trouble !== 'damaged') return null;
      const rows = listRows(useUserRows.getState());
      const repository = await device.openAfresh(rows);
      adoptRepository(repository, rows);
      useStorage.setState({ trouble: null, updateFailed: false });
      return repository;
    });
    if (fresh) await startContent(fresh, device);
    return true;
  } catch {
    return false;
  }
}
