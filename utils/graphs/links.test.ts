import { plain } from '../maths/notation/notation';
import { presetById } from './graphSetup';
import { equationsIn } from './graphWords';
import { addressOf, linkedOpening } from './links';

const sine = presetById('sine');
const summary = ({ graph, camera }) => [...equationsIn(graph).map(plain), camera?.width ?? 'framed'];

test('A link’s values are read like typed ones, and the rest keep their defaults', () => {
  const opening = linkedOpening(sine, { presetId: 'sine', A: '２', OMEGA: '3/2', phi: '-π/3', width: '500' });
  expect([summary(opening), opening.complaints]).toEqual([['y = 2sin((3/2)x − π/3)', 200], []]);
  expect(linkedOpening(sine, { presetId: 'sine', from: 'book' })).toBeNull();
});

test('A link’s ω and φ are read like omega and phi', () => {
  expect(summary(linkedOpening(sine, { ω: '2', φ: 'π/6' }))).toEqual(['y = sin(2x + π/6)', 'framed']);
});

test('A link’s bad values are each named, and its good ones are used', () => {
  const opening = linkedOpening(sine, { A: '9', k: '1', omega: '', width: '-3' });
  expect(summary(opening)).toEqual(['y = sin x + 1', 'framed']);
  expect(opening.complaints).toEqual(
    [/A must be between/, /ω was not used/, /above 0/].map((cause) => expect.stringMatching(cause)),
  );
});

test('A link’s entries are kept but for the refused one, which is named', () => {
  const opening = linkedOpening(null, { q: 'y=2x(x≥0);y=x/0;x=3' });
  expect([summary(opening), opening.complaints.length]).toEqual([['y = 2x (x ≥ 0)', 'x = 3', 'framed'], 1]);
});

test('A link to a family’s default curve opens that curve, and not the stored one', () => {
  expect(summary(linkedOpening(sine, addressOf({ presetId: 'sine', paramValues: {} })))).toEqual([
    'y = sin x',
    'framed',
  ]);
});
