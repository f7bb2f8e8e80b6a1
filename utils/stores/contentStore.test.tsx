import { act, renderHook, waitFor } from '@testing-library/react-native';

import { fixtureContent, fixturePoint } from '../testing/fixtureContent';
import { startTestStores } from '../testing/startTestStores';
import { useContentItem, useFormulasIn } from './contentStore';

const settle = () => act(() => new Promise((resume) => setTimeout(resume)));

test('An item is undefined while it loads, is read once for all who show it, and is null if unknown', async () => {
  const readItem = jest.spyOn(await startTestStores(), 'readItem');
  const { result } = renderHook(() => ['p1', 'p1', 'nowhere'].map((id) => useContentItem('point', id)));
  expect(result.current).toEqual([undefined, undefined, undefined]);
  await settle();
  expect(result.current.map((loaded) => loaded && loaded.item.id)).toEqual(['p1', 'p1', null]);
  expect(renderHook(() => useContentItem('point', 'p1')).result.current).toBe(result.current[0]);
  expect(readItem).toHaveBeenCalledTimes(2);
});

test('A page that is open when the content changes shows the new content', async () => {
  const repository = await startTestStores();
  const { result } = renderHook(() => [useContentItem('point', 'p1'), useFormulasIn('algebra')]);
  await waitFor(() => expect(result.current[1].formulas).toHaveLength(1));
  const content = fixtureContent({
    contentVersion: '2',
    points: [fixturePoint('p1', { title: '新' })],
    formulas: [],
  });
  await act(() => startTestStores({ repository, content }));
  await waitFor(() => expect(result.current).toMatchObject([{ item: { title: '新' } }, { formulas: [] }]));
});

test('Old readings are dropped, but never one that is on screen', async () => {
  const points = Array.from({ length: 250 }, (_, n) => fixturePoint(`p${n}`));
  const readItem = jest.spyOn(await startTestStores({ content: fixtureContent({ points }) }), 'readItem');
  renderHook(() => useContentItem('point', 'p0'));
  const { rerender } = renderHook((id) => useContentItem('point', id), { initialProps: 'p1' });
  for (const { id } of [...points.slice(1), points[1]]) {
    rerender(id);
    await settle();
  }
  const timesRead = (id) => readItem.mock.calls.filter((call) => call[1] === id).length;
  expect([timesRead('p0'), timesRead('p1')]).toEqual([1, 2]);
});
