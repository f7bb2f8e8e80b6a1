import { askToKeepFiles } from '../storage/askToKeepFiles';
import { createMemoryRepository } from '../storage/memoryRepository';
import type { Database, Repository } from '../storage/repository';
import { troubleFrom } from '../storage/trouble';
import { listRows, USER_TABLES, type UserRows } from '../storage/userRows';
import { storageStrings } from '../strings/storage';
import { withdrawContent } from './contentStore';
import { dropExpiredRemovals, endRunOfRemovals } from './removedFavourites';
import { finishWiping } from './resetStore';
import { type Shipped, startContent } from './startContent';
import { useStorage } from './storageStore';
import { adoptRepository, inTurn, useUserRows } from './userData';

type Device = Database & Shipped;

let device: Device;

/** Of the log, only the latest entry, from which the numbering goes on. */
async function readAtLaunch(repository: Repository): Promise<UserRows> {
  const tables = USER_TABLES.map(async (table) => [
    table,
    await (table === 'log' ? repository.readLog({ latest: 1 }) : repository.readRows(table)),
  ]);
  return Object.fromEntries(await Promise.all(tables));
}

async function salvage(): Promise<Partial<UserRows>> {
  try {
    return await device.salvage();
  } catch {
    // Without its first page a file has no tables.
    return {};
  }
}

/** When the database cannot be used, the app runs in memory, on the rows that could still be read. */
async function openUserData(): Promise<Repository> {
  try {
    const repository = await device.open();
    adoptRepository(repository, await readAtLaunch(repository));
    useStorage.setState({ setAside: await repository.countSetAside() });
    askToKeepFiles();
    return repository;
  } catch (error) {
    const trouble = troubleFrom(error);
    const rows = trouble === 'damaged' ? await salvage() : {};
    const repository = createMemoryRepository(rows);
    adoptRepository(repository, rows);
    useStorage.setState({ trouble });
    return repository;
  }
}

/** Pages may mount as soon as `useStorage` is ready; this resolves later, once any import has ended. */
export async function startStores(on: Device): Promise<void> {
  const repository = await inTurn(() => {
    device = on;
    useStorage.setState(useStorage.getInitialState());
    withdrawContent();
    endRunOfRemovals();
    return openUserData();
  });
  await startContent(repository, on);
  await dropExpiredRemovals();
  await finishWiping();
}

/** What the screens show, and the rest of the log, which is only in the file. */
async function rowsToCarry(): Promise<UserRows> {
  const shown = listRows(useUserRows.getState());
  const { log = [] } = await salvage();
  // An earlier reset gave no leave to delete the file that is set aside now.
  const settings = shown.settings.filter(({ key }) => key !== 'wipePending');
  return { ...shown, settings, log: [...log, ...shown.log] };
}

/** Sets a damaged database aside, carries what can be read into a new one, and says how much that was. */
export async function startAfresh(): Promise<boolean> {
  try {
    const fresh = await inTurn(async () => {
      if (useStorage.getState().trouble !== 'damaged') return null;
      const rows = await rowsToCarry();
      const repository = await device.openAfresh(rows);
      adoptRepository(repository, await readAtLaunch(repository));
      const mastered = rows.mastery.filter((row) => row.mastered).length;
      useStorage.setState({
        trouble: null,
        updateFailed: false,
        setAside: await repository.countSetAside(),
        notice: storageStrings.carriedOver(rows.favourites.length, rows.reads.length, mastered),
      });
      return repository;
    });
    if (fresh) await startContent(fresh, device);
    return true;
  } catch {
    return false;
  }
}
