import type { Setting } from '../../Types';
import { USER_TABLES } from '../storage/userRows';
import { useStorage } from './storageStore';
import { currentRepository, inTurn, noteDamage, useUserRows, writeThrough } from './userData';

/** Stored with a reset, so that the next launch finishes a wiping that was cut short. */
const PENDING: Setting = { key: 'wipePending', value: '' };

async function wipe(): Promise<boolean> {
  try {
    await currentRepository().wipeTraces();
  } catch (error) {
    noteDamage(error);
    return false;
  }
  useStorage.setState({ setAside: 0 });
  return writeThrough({ remove: { settings: [PENDING] } });
}

export function finishWiping(): Promise<boolean> {
  return inTurn(async () => !useUserRows.getState().settings.has(PENDING.key) || wipe());
}

/** Gives `cleared` when the rows are gone, but their text may still be found in the files. */
export function resetAllProgress(): Promise<'failed' | 'cleared' | 'wiped'> {
  return inTurn(async () => {
    if (!(await writeThrough({ clear: USER_TABLES, put: { settings: [PENDING] } }))) return 'failed';
    useStorage.setState({ notice: null });
    return (await wipe()) ? 'wiped' : 'cleared';
  });
}
