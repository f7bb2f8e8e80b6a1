// Seeded inputs for each kind of work in outputs.ts.
import fc from 'fast-check';

import { functions } from '../../../utils/maths/answers/testing/functions';
import { expressions, mashed, waves } from '../../../utils/maths/entries/testing/texts';
import { problems } from '../../../utils/maths/testing/scenes';
import { shipped } from '../../search/testing/shippedSearch';

const equations = fc.oneof(expressions, waves).map(({ text }) => `y=${text}`);
const fullWidth = (text) => text.replace(/[!-~]/g, (key) => String.fromCharCode(key.charCodeAt(0) + 0xfee0));
const pairs = fc
  .array(functions, { minLength: 1, maxLength: 2 })
  .map((all) => all.map(({ text }) => text).join(';'));
const extremes = fc
  .array(fc.constantFrom('999983', '(1/999979)', '0.000123', '(−654321/7)', '√3'), {
    minLength: 5,
    maxLength: 5,
  })
  .map(([a, b, c, k, m]) => `y=${a}x²+${b}x+${c};y=${k}x+${m}`);
const graphs = fc.oneof(problems, pairs, equations, extremes);

const coordinates = fc.oneof(
  fc.integer({ min: -9, max: 9 }),
  fc.constantFrom('1/3', '2.5', '√3', '99999', 'm'),
);
const throughPoints = fc
  .tuple(
    fc.constantFrom(
      ['kx+b', 2],
      ['k/x', 1],
      ['x²+bx+c', 2],
      ['ax²+bx+c', 3],
      ['a(x−1)²+k', 2],
      ['a(x+1)(x−3)', 1],
    ),
    fc.array(fc.tuple(coordinates, coordinates), { minLength: 3, maxLength: 3 }),
  )
  .map(([[form, needed], points]) =>
    [`y=${form}`, ...points.slice(0, needed).map((point) => `(${point})`)].join(';'),
  );

const names = fc.constantFrom(
  ...shipped.points.flatMap(({ title, aliases, englishTitle }) => [title, ...aliases, englishTitle]),
);
const queries = fc.oneof(
  names,
  names.map((name) => `什么是${name.slice(0, 4)}？`),
  mashed,
);
const OTHER_QUERIES =
  "gougudingli ggdl gou'gu 勾gu 勾古定理 二次函數 ＳＩＮ３０ b²-4ac a方加b方等于c方 x=-b/2a 根号75化简 2x+3=7怎么解 △ ① İ 光合作用";

const reviews = fc.array(fc.tuple(fc.integer({ min: -3, max: 400 }), fc.boolean()), {
  minLength: 1,
  maxLength: 12,
});

export const inputs = {
  reading: fc.sample(fc.oneof(graphs, graphs.map(fullWidth), mashed), 600),
  answers: fc.sample(graphs, 200),
  solving: fc.sample(throughPoints, 150),
  framing: fc.sample(graphs, 40),
  search: [...fc.sample(queries, 100), ...OTHER_QUERIES.split(' ')],
  scheduling: fc.sample(reviews, 100),
};
