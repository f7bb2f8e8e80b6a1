import { openDatabaseAsync } from 'expo-sqlite';

import { connectWithExpo } from './expoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('The database is opened without the sweep at closing that breaks FTS5', async () => {
  await connectWithExpo('study-1.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('study-1.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test("A failed statement is finalized, and rejects with SQLite's own reason", async () => {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('database disk image is malformed')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  const db = await connectWithExpo('study-1.db');
  await expect(db.all('SELECT 1')).rejects.toThrow('malformed');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
