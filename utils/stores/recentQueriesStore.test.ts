import { startTestStores } from '../testing/startTestStores';
import { rememberQuery, useRecentQueries } from './recentQueriesStore';

test('Only the ten latest queries are kept, also on disk', async () => {
  const repository = await startTestStores();
  for (const query of 'abcdefghijkl') await rememberQuery(query);
  expect(useRecentQueries.getState().queries.join('')).toBe('lkjihgfedc');
  expect(await repository.readRows('queries')).toHaveLength(10);
});

test('A query asked again in another spelling moves to the front, and a blank one is ignored', async () => {
  await startTestStores();
  for (const query of ['sin', '二次', ' ＳＩＮ ', '\u3000']) await rememberQuery(query);
  expect(useRecentQueries.getState().queries).toEqual(['ＳＩＮ', '二次']);
});
