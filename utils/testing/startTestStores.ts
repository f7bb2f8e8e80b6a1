import { createMemoryRepository } from '../storage/memoryRepository';
import { startStores } from '../stores/startUp';
import { fixtureContent } from './fixtureContent';

/**
 * Launches the stores as the app does, and waits for the import. Call it again with the repository that it
 * gives, for a relaunch. It needs real timers.
 */
export async function startTestStores({
  repository = createMemoryRepository(),
  content = fixtureContent(),
} = {}) {
  await startStores({
    contentVersion: content.contentVersion,
    loadBundle: async () => content,
    open: async () => repository,
    openAfresh: async (rows) => createMemoryRepository(rows),
  });
  return repository;
}
