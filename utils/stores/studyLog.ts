import type { Deed, ItemRef, LogEntry } from '../../Types';
import type { LogQuery } from '../storage/repository';
import { currentRepository, nextSequence, noteDamage } from './userData';

export function newEntry({ itemType, itemId }: ItemRef, deed: Deed): LogEntry {
  return { itemType, itemId, deed, at: new Date().toISOString(), sequence: nextSequence() };
}

/** The latest first. A log that cannot be read must not stop the pupil from studying. */
export async function readLog(query: LogQuery): Promise<LogEntry[]> {
  try {
    return await currentRepository().readLog(query);
  } catch (error) {
    noteDamage(error);
    return [];
  }
}
